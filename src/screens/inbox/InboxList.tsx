import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxEntry } from '../../core/message/message';
import { Section } from '../../ui/Section';
import { sizes, spacing } from '../../ui/tokens';
import { InboxRow } from './InboxRow';

interface SectionItem {
  sectionId: 'help' | 'earlier';
  isFirst: boolean;
}

type ListItem = SectionItem | InboxEntry;

/** Keeps a scrolled list still when a message arrives, but shows the message if the list is at its top. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.rescueTarget };

/** About one screenful. FlashList's default of 2 fills the screen in several render and layout passes. */
const FIRST_RENDER = { initialDrawBatchSize: 10 };

function createItems(entries: readonly InboxEntry[]): ListItem[] {
  const helpEntries = entries.filter(({ kind }) => kind === 'distress');
  const safeEntries = entries.filter(({ kind }) => kind === 'safe');
  const createSection = (section: SectionItem, sectionEntries: InboxEntry[]): ListItem[] =>
    sectionEntries.length === 0 ? [] : [section, ...sectionEntries];
  return [
    ...createSection({ sectionId: 'help', isFirst: true }, helpEntries),
    ...createSection({ sectionId: 'earlier', isFirst: helpEntries.length === 0 }, safeEntries),
  ];
}

function SectionTitle({ sectionId, isFirst }: SectionItem): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.sectionTitle, !isFirst && styles.laterSectionTitle]}>
      <Section title={t(`inbox.sections.${sectionId}`)} />
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return 'sectionId' in item ? <SectionTitle {...item} /> : <InboxRow entry={item} />;
}

function getItemKey(item: ListItem): string {
  return 'sectionId' in item ? `section:${item.sectionId}` : item.id;
}

function getItemType(item: ListItem): string {
  return 'sectionId' in item ? 'section' : 'entry';
}

export function InboxList({ entries }: { entries: readonly InboxEntry[] }): ReactNode {
  const items = useMemo(() => createItems(entries), [entries]);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={FIRST_RENDER}
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  laterSectionTitle: { paddingTop: spacing.xl },
});
