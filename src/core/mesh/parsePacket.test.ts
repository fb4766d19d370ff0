import { createPacket } from '../../../test/support/meshPackets';
import { parsePacket } from './parsePacket';

it('rejects an unknown field whose nesting overflows JSON.stringify', () => {
  let nested = [];
  for (let depth = 0; depth < 100_000; depth += 1) nested = [nested];

  expect(parsePacket({ ...createPacket(), nested }) === null).toBe(true);
});
