import { createPacket } from '../../../test/support/meshPackets';
import {
  decideTransmission,
  getRepeatRoute,
  getRetryDelayMs,
  inferSenderVersion,
  mergePackets,
} from './relayRules';

function createStored(packetFields = {}, fields = {}) {
  return {
    packet: createPacket(packetFields),
    createdAtSteadyMs: 0,
    isOwn: false,
    isOffered: true,
    ...fields,
  };
}

describe('decideTransmission', () => {
  it.each([
    ['sends the packet to a peer that lacks it', 3, undefined, { type: 'packet', ttl: 2, hops: 3 }],
    ['sends nothing at ttl 1 to a peer that lacks the packet', 1, undefined, null],
    [
      'sends an update to a peer that would gain ttl',
      3,
      { revision: 2, ttl: 1 },
      { type: 'ttl-update', ttl: 2, hops: 3 },
    ],
    ['sends nothing to a peer that would gain nothing', 3, { revision: 2, ttl: 2 }, null],
    ['sends a newer revision even at ttl 1', 1, { revision: 1, ttl: 5 }, { type: 'packet', ttl: 1, hops: 3 }],
    ['sends nothing to a peer with a newer revision', 3, { revision: 3, ttl: 1 }, null],
  ])('%s', (_description, ttl, peerVersion, expected) => {
    expect(decideTransmission(createStored({ sequence: 2, ttl, hops: 2 }), peerVersion)).toEqual(expected);
  });

  it('sends nothing of a packet that is not offered', () => {
    expect(
      decideTransmission(createStored({ sequence: 2 }, { isOffered: false }), { revision: 1, ttl: 1 }),
    ).toBeNull();
  });

  it('sends an own packet with ttl 5 and hops 0', () => {
    expect(decideTransmission(createStored({}, { isOwn: true }), undefined)).toEqual({
      type: 'packet',
      ttl: 5,
      hops: 0,
    });
  });
});

describe('getRepeatRoute', () => {
  it.each([
    ['an own packet', { sequence: 1, hops: 0 }, true, 0],
    ["another person's signed packet", { sequence: 1, hops: 0 }, false, 1],
    ['an unsigned copy', { hops: 2 }, false, 2],
  ])('gives %s ttl 5 and the right hops', (_description, fields, isOwn, hops) => {
    expect(getRepeatRoute(createStored({ ttl: 2, ...fields }, { isOwn }))).toEqual({ ttl: 5, hops });
  });
});

describe('mergePackets', () => {
  it('keeps the higher ttl and its hops when a newer revision has a lower ttl', () => {
    const { packet } = mergePackets(
      createStored({ sequence: 2, ttl: 1, hops: 4 }),
      createStored({ sequence: 1, ttl: 4, hops: 1 }),
    );

    expect(packet).toMatchObject({ sequence: 2, ttl: 4, hops: 1 });
  });

  it('keeps the newer content when an older revision has a higher ttl', () => {
    const stored = createStored({ sequence: 2, text: 'Safe', ttl: 1, hops: 4 });

    const { packet } = mergePackets(createStored({ sequence: 1, ttl: 4, hops: 1 }), stored);

    expect(packet).toMatchObject({ sequence: 2, text: 'Safe', ttl: 4, hops: 1 });
  });

  it('does not renew the age for another copy of the same revision', () => {
    const received = createStored({ ttl: 5 }, { createdAtSteadyMs: 1000 });

    expect(mergePackets(received, createStored({ ttl: 1 })).createdAtSteadyMs).toBe(0);
  });

  it('keeps a signed revision over an unsigned copy with any ts', () => {
    expect(mergePackets(createStored({ ts: 2 ** 50 }), createStored({ sequence: 1 })).packet.sequence).toBe(
      1,
    );
  });

  it('does not offer an own distress message that a peer returns', () => {
    const stored = createStored({ sequence: 1 }, { isOwn: true, isOffered: false });

    expect(mergePackets(createStored({ sequence: 2 }), stored)).toMatchObject({
      isOwn: true,
      isOffered: false,
    });
  });
});

it.each([
  ['the original sender', { hops: 0, ttl: 5 }, 6],
  ['a phone that forwards', { hops: 1, ttl: 5 }, 5],
  ['a relay', { hops: 2, ttl: 3 }, 4],
  ['a relay at the last link', { hops: 4, ttl: 1 }, 1],
])('infers the ttl that %s stores', (_description, fields, expectedTtl) => {
  expect(inferSenderVersion(createPacket({ sequence: 1, ...fields })).ttl).toBe(expectedTtl);
});

it('limits the retry delay to a minute', () => {
  expect([1, 2, 3, 4, 2000].map(getRetryDelayMs)).toEqual([10_000, 20_000, 40_000, 60_000, 60_000]);
});
