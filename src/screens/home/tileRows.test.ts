import { moveTile, TILE_IDS } from '../../core/tileLayout';
import { getWholeRowHeight } from './getWholeRowHeight';
import { createTileRows } from './tileRows';

it('puts the tiles of the default order into rows of one group each', () => {
  expect(createTileRows(TILE_IDS, false)).toMatchObject([
    { group: 'signal', ids: ['strobe', 'morse', 'steady'] },
    { group: 'signal', ids: ['torch', 'marquee', 'sounds'] },
    { group: 'message', ids: ['send', 'receive', 'qr', 'inbox'] },
    { group: 'other', ids: ['cpr', 'settings'] },
  ]);
});

it('keeps a custom order that mixes the groups', () => {
  const [firstRow] = createTileRows(moveTile(TILE_IDS, 'cpr', 0), false);

  expect(firstRow).toMatchObject({ group: null, ids: ['cpr', 'strobe', 'morse'] });
});

it.each([
  [199, 132],
  [200, 200],
  [50, 50],
])('getWholeRowHeight limits %i to %i', (maxHeight, expectedHeight) => {
  expect(getWholeRowHeight([64, 68, 68, 68], maxHeight)).toBe(expectedHeight);
});
