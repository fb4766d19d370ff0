import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SORT_ORDERS } from '../../core/inbox/sortEntries';
import type { InboxEntry } from '../../core/message/message';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { sizes, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { FocusEffect } from '../shared/frame/FocusEffect';
import { OwnLocationCallout } from '../shared/location/OwnLocationCallout';
import { useServices } from '../shared/useServices';

/** The sort order. It also runs the GPS receiver while the list has a distance to show. */
export const ListControls = memo(function ListControls({
  openEntries,
}: {
  openEntries: readonly InboxEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const { inbox, location } = useServices();
  const sortOrder = useStore(inbox.store, (state) => state.sortOrder);
  const hasLocatedEntry = openEntries.some((entry) => entry.location !== null);

  const tracking = hasLocatedEntry && <FocusEffect effect={location.startTracking} />;
  if (openEntries.length < 2) return tracking;
  return (
    <View style={styles.controls}>
      {tracking}
      <SegmentedControl
        label={t('inbox.sortBy')}
        segments={SORT_ORDERS.map((value) => ({ value, label: t(`inbox.sortOrders.${value}`) }))}
        value={sortOrder}
        onChange={inbox.setSortOrder}
      />
      {sortOrder === 'distance' && hasLocatedEntry && <OwnLocationCallout />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
