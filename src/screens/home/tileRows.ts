import type { TileId } from '../../core/tileLayout';

export type TileGroup = 'signal' | 'message' | 'other';

export interface TileRow {
  ids: readonly TileId[];
  /** Null in a custom order, whose rows mix the groups. */
  group: TileGroup | null;
  isFirstOfGroup: boolean;
  /** At least `ids.length`; a short row leaves the remaining columns empty. */
  columnCount: number;
}

export const TILE_GROUPS: Record<TileId, TileGroup> = {
  strobe: 'signal',
  morse: 'signal',
  steady: 'signal',
  torch: 'signal',
  marquee: 'signal',
  sounds: 'signal',
  send: 'message',
  receive: 'message',
  qr: 'message',
  inbox: 'message',
  cpr: 'other',
  settings: 'other',
};

const CUSTOM_COLUMN_COUNT = 3;
const GROUP_COLUMN_COUNTS: [TileGroup, number][] = [
  ['signal', 3],
  ['message', 4],
  ['other', 2],
];

function splitIntoRows(ids: readonly TileId[], group: TileGroup | null, columnCount: number): TileRow[] {
  return Array.from({ length: Math.ceil(ids.length / columnCount) }, (_row, index) => ({
    ids: ids.slice(index * columnCount, (index + 1) * columnCount),
    group,
    isFirstOfGroup: index === 0,
    columnCount,
  }));
}

/** Groups the tiles, unless their order moves a tile out of its group. */
export function createTileRows(ids: readonly TileId[], isSingleColumn: boolean): TileRow[] {
  const rows = GROUP_COLUMN_COUNTS.flatMap(([group, columnCount]) =>
    splitIntoRows(
      ids.filter((id) => TILE_GROUPS[id] === group),
      group,
      isSingleColumn ? 1 : columnCount,
    ),
  );
  const isOrderPreserved = rows.flatMap((row) => row.ids).every((id, index) => id === ids[index]);
  return isOrderPreserved ? rows : splitIntoRows(ids, null, isSingleColumn ? 1 : CUSTOM_COLUMN_COUNT);
}
