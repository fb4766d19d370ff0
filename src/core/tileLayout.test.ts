import fc from 'fast-check';
import { isTileHideable, moveTile, resolveTileLayout, TILE_IDS } from './tileLayout';

const getOrder = (homeLayout) => resolveTileLayout({ homeLayout, hiddenTileIds: [] }).map(({ id }) => id);

describe('resolveTileLayout', () => {
  it('uses the default order for an empty layout', () => {
    expect(getOrder([])).toEqual(TILE_IDS);
  });

  it('appends the tiles that the layout lacks', () => {
    expect(getOrder(['inbox', 'morse']).slice(0, 4)).toEqual(['inbox', 'morse', 'strobe', 'steady']);
  });

  it('returns every tile once for unknown and repeated ids', () => {
    const layouts = fc.array(fc.oneof(fc.constantFrom(...TILE_IDS), fc.string()));
    const property = fc.property(layouts, (homeLayout) => {
      expect(getOrder(homeLayout).sort()).toEqual([...TILE_IDS].sort());
    });

    fc.assert(property, { seed: 1 });
  });

  it('ignores a stored request to hide a rescue tile', () => {
    const tiles = resolveTileLayout({ homeLayout: [], hiddenTileIds: ['strobe', 'marquee', 'settings'] });

    expect(tiles.filter(({ isHidden }) => isHidden)).toEqual([{ id: 'marquee', isHidden: true }]);
  });
});

it('allows hiding Steady and Marquee only', () => {
  expect(TILE_IDS.filter(isTileHideable)).toEqual(['steady', 'marquee']);
});

it.each([
  [0, ['morse', 'strobe', 'torch']],
  [2, ['strobe', 'torch', 'morse']],
  [-1, ['morse', 'strobe', 'torch']],
  [3, ['strobe', 'torch', 'morse']],
])('moves a tile for targetIndex %i', (targetIndex, expectedIds) => {
  expect(moveTile(['strobe', 'morse', 'torch'], 'morse', targetIndex)).toEqual(expectedIds);
});
