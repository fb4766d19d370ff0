import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { resolveTileLayout, TILE_IDS, type TileId } from '../../core/tileLayout';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useAgeText } from '../shared/useAgeText';
import { useProGate } from '../shared/useProGate';
import { useServices } from '../shared/useServices';
import { Tile } from './Tile';

const MAX_BADGE_COUNT = 99;
const COLUMN_COUNT = 3;
/** Below this width a tile has no room for a ten-character detail. */
const MIN_DETAILED_WIDTH = 360;

function useVisibleTileIds(): readonly TileId[] {
  const settings = useStore(useServices().settings.store);
  if (!useProGate().isPro) return TILE_IDS;
  return resolveTileLayout(settings)
    .filter(({ isHidden }) => !isHidden)
    .map(({ id }) => id);
}

function InboxTile({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const unreadCount = useStore(inbox.store, (state) => state.unreadCount);
  const latestAge = useAgeText(
    useStore(inbox.store, ({ entries }) => entries[0]?.receivedAtSteadyMs ?? null),
  );
  const badge = {
    text: unreadCount <= MAX_BADGE_COUNT ? String(unreadCount) : `${MAX_BADGE_COUNT}+`,
    label: t('home.unreadCount', { count: unreadCount }),
  };
  return (
    <Tile id="inbox" detail={latestAge} badge={unreadCount > 0 ? badge : undefined} isCompact={isCompact} />
  );
}

export function TileGrid(): ReactNode {
  const tileIds = useVisibleTileIds();
  const columnCount = useTheme().isTextLarge ? 1 : COLUMN_COUNT;
  const isNarrow = useWindowDimensions().width < MIN_DETAILED_WIDTH;
  const isCompact = useIsCompactHeight() || isNarrow || columnCount === 1;
  const rows = Array.from({ length: Math.ceil(tileIds.length / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => tileIds[rowIndex * columnCount + columnIndex],
    ),
  );

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((id, columnIndex) => (
            <View key={id ?? columnIndex} style={styles.cell}>
              {id === 'inbox' ? (
                <InboxTile isCompact={isCompact} />
              ) : (
                id && <Tile id={id} isCompact={isCompact} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, flexDirection: 'row' },
});
