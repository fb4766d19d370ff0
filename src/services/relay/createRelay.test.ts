import {
  createLoadPacket,
  createLoadPackets,
  sendMessage,
  storePackets,
} from '../../../dev/meshSimulation/simulatedMessages';
import { createPacket } from '../../../test/support/meshPackets';
import { createRelayNetwork } from '../../../test/support/relayNetwork';
import { computeShortId } from '../../core/mesh/shortId';

const SOS = createLoadPacket('sos');
const SCANNED_SOS = { ...SOS, ttl: 5, hops: 0 };

async function createPhone(options = {}) {
  const network = await createRelayNetwork(options);
  const phone = network.launchPhone(0);
  await network.advanceSeconds(0);
  return { ...network, phone };
}

function createOrphanedReplies(replyCount: number) {
  return Array.from({ length: replyCount }, (_, index) =>
    createPacket({ id: `reply-${index}`, origin: `origin-${index}`, replyTo: 'unknown' }),
  );
}

describe('a flood from one peer', () => {
  it.each([
    ['"Safe" messages', createLoadPackets(501, { text: 'Safe' })],
    ['replies to an unknown id', createOrphanedReplies(501)],
  ])('of 501 %s does not delay an earlier SOS to a rescuer', async (_description, flood) => {
    const network = await createPhone({ bytesPerSecond: Infinity });
    network.addScriptedPeer(1, 0).sendPackets([SOS, ...flood]);
    await network.advanceSeconds(1);
    const rescuer = network.launchPhone(2);

    network.openLink(0, 2);
    await network.advanceSeconds(0.3);

    expect(rescuer.inbox.getEntry(SOS.id)).toBeDefined();
  });

  it.each([
    ['a relayed SOS', createOrphanedReplies(610), SOS],
    ["the peer's own SOS", createLoadPackets(610), SCANNED_SOS],
  ])('beyond the rate limit does not exclude %s', async (_description, flood, packet) => {
    const { phone, addScriptedPeer, advanceSeconds } = await createPhone({ bytesPerSecond: Infinity });
    const peer = addScriptedPeer(1, 0);
    peer.sendPackets(flood);
    await advanceSeconds(1);

    peer.sendPackets([packet]);
    await advanceSeconds(1);

    expect(phone.inbox.getEntry(SOS.id)).toBeDefined();
  });
});

describe('a link that has delivered 5,000 distress messages', () => {
  const newerPacket = createLoadPacket('newer');
  const orphanedReply = createPacket({ replyTo: 'unknown' });
  const otherLinkPacket = createLoadPacket('other link');
  let network;

  beforeAll(async () => {
    network = await createPhone();
    storePackets(network.phone, [SOS], 'honest');
    await network.advanceSeconds(1);
    storePackets(network.phone, createLoadPackets(5000), '1');
    await network.advanceSeconds(1);
    network.addScriptedPeer(1, 0).sendPackets([newerPacket, orphanedReply]);
    network.addScriptedPeer(2, 0).sendPackets([otherLinkPacket]);
    await network.advanceSeconds(3);
  });

  it('replaces one of its own packets with a newer one', () => {
    const rows = network.phone.database.getRows(`SELECT id FROM StoredPacket WHERE sourcePeerId = '1'`);

    expect([rows.length, rows.some(({ id }) => id === newerPacket.id)]).toEqual([5000, true]);
  });

  it('does not evict an older message from another link', () => {
    expect(network.phone.relay.getPacket(SOS.id)).toBeDefined();
  });

  it('leaves capacity for another link', () => {
    expect(network.phone.relay.getPacket(otherLinkPacket.id)).toBeDefined();
  });

  it('gets no acknowledgement for a reply that is neither stored nor shown', () => {
    expect(network.getAcknowledgements(0, 1)).toMatchObject([{ shortId: computeShortId(newerPacket.id) }]);
  });
});

describe('a scanned packet', () => {
  it('makes an inbox entry', async () => {
    const { phone } = await createPhone();

    expect(phone.relay.receiveScannedPacket(SCANNED_SOS)).toMatchObject({
      outcome: 'created',
      entry: { id: SOS.id, channel: 'qr', sequence: 1 },
    });
  });

  it('is neither listed nor sent to a peer', async () => {
    const { phone, addScriptedPeer, advanceSeconds, sentFrames } = await createPhone();
    phone.relay.receiveScannedPacket(SCANNED_SOS);

    addScriptedPeer(1, 0);
    await advanceSeconds(60);

    expect(sentFrames.filter(({ senderIndex }) => senderIndex === 0)).toMatchObject([
      { kind: 'summary', entries: [] },
    ]);
  });

  it('is sent with ttl 5 and one more hop once it is repeated', async () => {
    const { phone, addScriptedPeer, advanceSeconds, getPackets } = await createPhone();
    phone.relay.receiveScannedPacket(SCANNED_SOS);
    addScriptedPeer(1, 0);

    phone.relay.startRepeating(SOS.id);
    await advanceSeconds(1);

    expect(getPackets(0, 1)).toMatchObject([{ ttl: 5, hops: 1 }]);
  });

  it('is relayed with the ttl of a copy that arrives by mesh', async () => {
    const { phone, addScriptedPeer, advanceSeconds, getPackets } = await createPhone();
    phone.relay.receiveScannedPacket(SCANNED_SOS);
    addScriptedPeer(2, 0);

    addScriptedPeer(1, 0).sendPackets([{ ...SOS, ttl: 2, hops: 3 }]);
    await advanceSeconds(1);

    expect(getPackets(0, 2)).toMatchObject([{ ttl: 1, hops: 4 }]);
  });

  it('restores a deleted entry with the stored revision, if that is newer', async () => {
    const { phone, advanceSeconds } = await createPhone();
    phone.relay.receiveScannedPacket(createLoadPacket('sos', { text: 'Safe', sequence: 2 }));
    phone.inbox.deleteEntry(SOS.id);
    await advanceSeconds(60);

    phone.relay.receiveScannedPacket(SCANNED_SOS);

    expect(phone.inbox.getEntry(SOS.id)).toMatchObject({ kind: 'safe' });
  });

  it('is refused if it is a reply', async () => {
    const { phone } = await createPhone();

    expect(phone.relay.receiveScannedPacket(createPacket({ replyTo: SOS.id }))).toBeNull();
  });
});

it("distinguishes the author's acknowledgement from another phone's", async () => {
  const { phone, launchPhone, openLink, advanceSeconds } = await createPhone();
  const author = launchPhone(1);
  launchPhone(2);
  const { id } = author.incident.openIncident();
  phone.relay.receiveScannedPacket(author.relay.getPacket(id).packet);
  const isOriginalSenderByPeerId = {};
  phone.relay.subscribeToAcknowledgements(({ peerId, isOriginalSender }) => {
    isOriginalSenderByPeerId[peerId] = isOriginalSender;
  });
  phone.relay.startRepeating(id);

  openLink(0, 1);
  openLink(0, 2);
  await advanceSeconds(2);

  expect(isOriginalSenderByPeerId).toEqual({ 1: true, 2: false });
});

it('counts neither replies, own packets nor scanned packets as relayed messages', async () => {
  const { phone } = await createPhone();

  storePackets(phone, [SOS, createPacket({ replyTo: SOS.id })]);
  sendMessage(phone, 'Lost', 'Trail2');
  phone.relay.receiveScannedPacket(createLoadPacket('scanned'));

  expect(phone.node.getRelayedMessageCount()).toBe(1);
});

describe('an idle link', () => {
  async function createIdleLink() {
    const network = await createPhone();
    storePackets(network.phone, createLoadPackets(100));
    network.launchPhone(1);
    network.openLink(0, 1);
    await network.advanceSeconds(120);
    return network;
  }

  it('carries no frame', async () => {
    const { advanceSeconds, traffic } = await createIdleLink();
    const { frameCount } = traffic;

    await advanceSeconds(24 * 3600);

    expect(traffic.frameCount).toBe(frameCount);
  });

  it('starts no timeout', async () => {
    const { advanceSeconds, clock } = await createIdleLink();
    const startTimeout = jest.spyOn(clock, 'startTimeout');

    await advanceSeconds(24 * 3600);

    expect(startTimeout).not.toHaveBeenCalled();
  });

  it('is reported as idle', async () => {
    expect((await createIdleLink()).phone.node.isPeerIdle('1')).toBe(true);
  });
});

it('does not report a link with an unacknowledged packet as idle', async () => {
  const { phone, addScriptedPeer, advanceSeconds } = await createPhone();
  storePackets(phone, [SOS]);

  addScriptedPeer(1, 0);
  await advanceSeconds(5);

  expect(phone.node.isPeerIdle('1')).toBe(false);
});
