import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { resolveTileLayout, TILE_IDS, type TileId } from '../../core/tileLayout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { useAgeText } from '../shared/time/useAgeText';
import { useServices } from '../shared/useServices';
import { Tile, type TileProps, type TileShape } from './Tile';
import { createTileRows, type TileRow } from './tileRows';
import { WholeRowScrollView } from './WholeRowScrollView';

const MAX_BADGE_COUNT = 99;
/** Below this width a ten-character detail does not fit a tile. */
const MIN_DETAILED_WIDTH = 360;
const MIN_DETAILED_HEIGHT = 424;
const MIN_LABELLED_HEIGHT = 316;

/** `labelled` omits the detail lines, and `bare` also the group headings. */
type Density = 'detailed' | 'labelled' | 'bare';

const GROUP_SHAPES = { signal: 'card', message: 'segment', other: 'wide' } as const;

function getDensity(height: number): Density {
  if (height >= MIN_DETAILED_HEIGHT) return 'detailed';
  return height >= MIN_LABELLED_HEIGHT ? 'labelled' : 'bare';
}

function getShape({ group, columnCount }: TileRow): TileShape {
  if (columnCount === 1) return 'wide';
  return group === null ? 'card' : GROUP_SHAPES[group];
}

function useVisibleTileIds(): readonly TileId[] {
  const settings = useStore(useServices().settings.store);
  if (!useProGate().isPro) return TILE_IDS;
  return resolveTileLayout(settings)
    .filter(({ isHidden }) => !isHidden)
    .map(({ id }) => id);
}

function InboxTile(props: TileProps): ReactNode {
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
  return <Tile {...props} detail={latestAge} badge={unreadCount > 0 ? badge : undefined} />;
}

function TileRowView({
  row,
  isCompact,
  hasHeading,
}: {
  row: TileRow;
  isCompact: boolean;
  hasHeading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { ids, group, isFirstOfGroup, columnCount } = row;
  const shape = getShape(row);
  const cellIds = Array.from({ length: columnCount }, (_cell, index) => ids[index]);
  return (
    <>
      {hasHeading && isFirstOfGroup && (group === 'signal' || group === 'message') && (
        <Text variant="label" tone="secondary" isHeading>
          {t(`home.groups.${group}`)}
        </Text>
      )}
      <View style={[styles.row, !hasHeading && styles.denseRow, shape === 'segment' && styles.segmentedRow]}>
        {cellIds.map((id, index) => {
          const TileComponent = id === 'inbox' ? InboxTile : Tile;
          return (
            <View
              key={id ?? index}
              style={[styles.cell, shape === 'segment' && index > 0 && styles.dividedCell]}
            >
              {id && <TileComponent id={id} shape={shape} isCompact={isCompact} />}
            </View>
          );
        })}
      </View>
    </>
  );
}

/** The tiles below `header`, as detailed as the remaining height allows. */
export function TileGrid({ header }: { header: ReactNode }): ReactNode {
  const { isTextLarge } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_DETAILED_WIDTH;
  const isCompactHeight = useIsCompactHeight();
  const [density, setDensity] = useState<Density>(isCompactHeight ? 'bare' : 'detailed');
  const updateDensity = useCallback((height: number) => setDensity(getDensity(height)), []);
  const isCompact = density !== 'detailed' || isNarrow || isTextLarge;
  const hasHeading = density !== 'bare' || isTextLarge;
  const rows = createTileRows(useVisibleTileIds(), isTextLarge).map((row) => ({
    content: <TileRowView row={row} isCompact={isCompact} hasHeading={hasHeading} />,
    isFlexible: row.group !== 'other',
  }));
  return (
    <WholeRowScrollView
      header={header}
      rows={rows}
      rowGap={hasHeading ? spacing.sm : spacing.xs}
      onRowSpaceChange={updateDensity}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  denseRow: { gap: spacing.xs },
  segmentedRow: {
    gap: spacing.none,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  cell: { flex: 1, flexDirection: 'row' },
  dividedCell: { borderStartWidth: 1, borderColor: colors.border },
});
