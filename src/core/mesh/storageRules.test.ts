import { createPacket } from '../../../test/support/meshPackets';
import { getExpirySteadyMs, selectEviction } from './storageRules';

const HOUR_MS = 3_600_000;
const DISTRESS = { sequence: 1 };
const UNSIGNED_DISTRESS = {};
const CLOSING_SAFE = { text: 'Safe', sequence: 2 };
const STANDALONE_SAFE = { text: 'Safe', sequence: 1 };
const REPLY = { replyTo: 'stored' };
const ORPHANED_REPLY = { replyTo: 'unknown' };

function createStored(fields, sourcePeerId = 'A', createdAtSteadyMs = 0) {
  return { packet: createPacket(fields), createdAtSteadyMs, isOwn: false, isOffered: true, sourcePeerId };
}

/** Fills the store to 6,000 with signed distress messages from 100 other links. */
function selectInFullStore(received, packets = []) {
  const otherPackets = Array.from({ length: 6000 - packets.length }, (_, index) =>
    createStored(DISTRESS, `peer-${index % 100}`),
  );
  return selectEviction(received, [...otherPackets, ...packets], (id) => id === 'stored');
}

it.each([
  ['a distress message', DISTRESS, 72],
  ['a "Safe" revision', CLOSING_SAFE, 72],
  ['an unsigned "Safe" that states the age of its incident', { text: 'Safe', incidentAgeSeconds: 60 }, 72],
  ['a reply', REPLY, 72],
  ['a "Safe" that closes nothing', STANDALONE_SAFE, 6],
  ['an unsigned "Safe" that closes nothing', { text: 'Safe' }, 6],
])('sets the lifetime of %s', (_description, fields, expectedHours) => {
  expect(getExpirySteadyMs(createStored(fields))).toBe(expectedHours * HOUR_MS);
});

describe('selectEviction', () => {
  it('selects nothing below the limits', () => {
    expect(
      selectEviction(createStored(DISTRESS), Array(4999).fill(createStored(DISTRESS)), () => false),
    ).toBeUndefined();
  });

  it.each([
    ['a reply to an unknown id', 'a reply to a stored message', ORPHANED_REPLY, REPLY],
    ['a "Safe" that closes nothing', 'a "Safe" revision', STANDALONE_SAFE, CLOSING_SAFE],
    ['a "Safe" revision', 'an unsigned distress message', CLOSING_SAFE, UNSIGNED_DISTRESS],
    ['an unsigned distress message', 'a signed one', UNSIGNED_DISTRESS, DISTRESS],
  ])('selects %s before %s, although it is newer', (_first, _second, expectedFields, otherFields) => {
    const expected = createStored(expectedFields, 'A', 2);

    expect(
      selectInFullStore(createStored(DISTRESS, 'A', 3), [createStored(otherFields, 'A', 1), expected]),
    ).toBe(expected);
  });

  it('selects the oldest packet of a priority', () => {
    const [newer, oldest] = [2, 1].map((timeSteadyMs) => createStored(STANDALONE_SAFE, 'B', timeSteadyMs));

    expect(selectInFullStore(createStored(DISTRESS), [newer, oldest])).toBe(oldest);
  });

  it.each([
    ['"Safe"', STANDALONE_SAFE],
    ['reply', ORPHANED_REPLY],
    ['signed distress message', DISTRESS],
  ])(
    'refuses a new %s rather than evict a signed distress message from another link',
    (_description, fields) => {
      const received = createStored(fields, 'A', 1);

      expect(selectInFullStore(received)).toBe(received);
    },
  );
});
