/** The tiles of Home in their default order. */
export const TILE_IDS = [
  'strobe',
  'morse',
  'steady',
  'torch',
  'marquee',
  'sounds',
  'send',
  'receive',
  'qr',
  'inbox',
  'cpr',
  'settings',
] as const;

export type TileId = (typeof TILE_IDS)[number];

export interface StoredLayout {
  homeLayout: readonly string[];
  hiddenTileIds: readonly string[];
}

/** Every other tile is needed in a rescue, or navigates to the layout editor. */
export function isTileHideable(id: TileId): boolean {
  return id === 'steady' || id === 'marquee';
}

function isTileId(id: string): id is TileId {
  return TILE_IDS.some((tileId) => tileId === id);
}

/** Returns every tile once. Unknown ids are dropped, and tiles that the layout lacks come last. */
export function resolveTileLayout({
  homeLayout,
  hiddenTileIds,
}: StoredLayout): { id: TileId; isHidden: boolean }[] {
  const orderedIds = new Set([...homeLayout.filter(isTileId), ...TILE_IDS]);
  return [...orderedIds].map((id) => ({ id, isHidden: isTileHideable(id) && hiddenTileIds.includes(id) }));
}

/** Returns the order with `id` at `targetIndex`, which is clamped to the list. */
export function moveTile(orderedIds: readonly TileId[], id: TileId, targetIndex: number): TileId[] {
  const otherIds = orderedIds.filter((otherId) => otherId !== id);
  otherIds.splice(Math.max(0, targetIndex), 0, id);
  return otherIds;
}
