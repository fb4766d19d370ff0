import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../ui/Section';
import { sizes, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import type { SectionItem } from './useListItems';

export function SectionTitle({
  section,
  isFirst = false,
}: {
  section: SectionItem;
  isFirst?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.title, !isFirst && styles.laterTitle]}>
      <SectionHeading text={`${t(`inbox.sections.${section.sectionId}`)} · ${section.entryCount}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  laterTitle: { paddingTop: spacing.xl },
});
