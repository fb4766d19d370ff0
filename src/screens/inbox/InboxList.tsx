import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxEntry } from '../../core/message/message';
import { Section } from '../../ui/Section';
import { sizes, spacing } from '../../ui/tokens';
import { useServices } from '../shared/useServices';
import { InboxRow } from './InboxRow';

type SectionId = 'help' | 'earlier';
type ListItem = SectionId | InboxEntry;

/** Keeps a scrolled list still when a message arrives, but shows the message if the list is at its top. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.rescueTarget };

function createSection(id: SectionId, entries: InboxEntry[]): ListItem[] {
  return entries.length === 0 ? [] : [id, ...entries];
}

function SectionTitle({ id, isFirst }: { id: SectionId; isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.sectionTitle, !isFirst && styles.laterSectionTitle]}>
      <Section title={t(`inbox.sections.${id}`)} />
    </View>
  );
}

function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
  return typeof item === 'string' ? (
    <SectionTitle id={item} isFirst={index === 0} />
  ) : (
    <InboxRow entry={item} />
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? `section:${item}` : item.id;
}

function getItemType(item: ListItem): string {
  return typeof item === 'string' ? 'section' : 'entry';
}

export function InboxList({ entries }: { entries: readonly InboxEntry[] }): ReactNode {
  const { inbox } = useServices();
  const items = useMemo(
    () => [
      ...createSection(
        'help',
        entries.filter(({ isSafe }) => !isSafe),
      ),
      ...createSection(
        'earlier',
        entries.filter(({ isSafe }) => isSafe),
      ),
    ],
    [entries],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={inbox.loadNextPage}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  laterSectionTitle: { paddingTop: spacing.xl },
});
