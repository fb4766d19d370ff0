import { createPacket } from '../../../test/support/meshPackets';
import { decideOffer, decideRelay, mergePacket, selectEviction } from './relayRules';

const HOUR_MS = 3_600_000;

function createStored(fields = {}, { createdAtMs = 0, isOwn = false } = {}) {
  return { packet: createPacket(fields), createdAtMs, isOwn };
}

describe('decideRelay', () => {
  it.each([
    ['relays to a peer that lacks the packet', 3, undefined, { ttl: 2, hops: 3 }],
    ['keeps ttl 1 from a peer that lacks the packet', 1, undefined, null],
    ['relays to a peer that would gain ttl', 3, { sequence: 2, ttl: 1 }, { ttl: 2, hops: 3 }],
    ['skips a peer that would gain nothing', 3, { sequence: 2, ttl: 2 }, null],
    ['sends a newer revision even at ttl 1', 1, { sequence: 1, ttl: 5 }, { ttl: 1, hops: 3 }],
    ['skips a peer with a newer revision', 3, { sequence: 3, ttl: 1 }, null],
  ])('%s', (_description, ttl, peerVersion, expectedRoute) => {
    expect(decideRelay(createPacket({ sequence: 2, ttl, hops: 2 }), peerVersion)).toEqual(expectedRoute);
  });
});

describe('decideOffer', () => {
  it('offers nothing that is 6 h old', () => {
    expect(decideOffer(createStored(), undefined, 6 * HOUR_MS)).toBeNull();
  });

  it("leaves the user's call for help to its broadcast", () => {
    expect(decideOffer(createStored({}, { isOwn: true }), undefined, 0)).toBeNull();
  });

  it('offers the user\'s "Safe" as its origin', () => {
    expect(decideOffer(createStored({ text: 'Safe' }, { isOwn: true }), undefined, 0)).toEqual({
      ttl: 5,
      hops: 0,
    });
  });
});

describe('mergePacket', () => {
  it('keeps the higher ttl and its hops when a newer revision has a lower ttl', () => {
    const held = createStored({ sequence: 1, ttl: 4, hops: 1 });

    const { packet } = mergePacket(createPacket({ sequence: 2, ttl: 1, hops: 4 }), held, 0);

    expect(packet).toMatchObject({ sequence: 2, ttl: 4, hops: 1 });
  });

  it('keeps the newer content when an older revision has a higher ttl', () => {
    const held = createStored({ sequence: 2, text: 'Safe', ttl: 1, hops: 4 });

    const { packet } = mergePacket(createPacket({ sequence: 1, ttl: 4, hops: 1 }), held, 0);

    expect(packet).toMatchObject({ sequence: 2, text: 'Safe', ttl: 4, hops: 1 });
  });

  it('dates a packet back by its age', () => {
    expect(mergePacket(createPacket({ ageSeconds: 60 }), undefined, 100_000).createdAtMs).toBe(40_000);
  });

  it('does not renew the age for another copy of the same revision', () => {
    expect(mergePacket(createPacket({ ttl: 5 }), createStored({ ttl: 1 }), HOUR_MS).createdAtMs).toBe(0);
  });
});

describe('selectEviction', () => {
  it('selects the oldest packet of another person', () => {
    const packets = [
      createStored({ id: 'own' }, { createdAtMs: 1, isOwn: true }),
      createStored({ id: 'newer' }, { createdAtMs: 3 }),
      createStored({ id: 'older' }, { createdAtMs: 2 }),
    ];

    expect(selectEviction(packets)?.packet.id).toBe('older');
  });
});
