import {
  createLoadPacket,
  createLoadPackets,
  sendMessage,
  storePackets,
} from '../../../dev/meshSimulation/simulatedMessages';
import { createPacket } from '../../../test/support/meshPackets';
import { createRelayNetwork } from '../../../test/support/relayNetwork';

const SOS = createLoadPacket('sos');
const REPORTED_REPLY = createPacket({ id: 'reported', v: 2, replyTo: SOS.id, replyKind: 'reported' });

/** Phone 0 stores `packets`. */
async function createRelay(packets, options = {}) {
  const network = await createRelayNetwork(options);
  const phone = network.launchPhone(0);
  storePackets(phone, packets);
  return { ...network, phone };
}

describe('the order of transmission', () => {
  it('is own packets, distress messages, their replies and "Safe" revisions, then the rest', async () => {
    const { phone, addScriptedPeer, advanceSeconds, getPackets } = await createRelay([SOS]);
    phone.replies.sendReply('unknown-1', 'coming');
    for (const packet of [
      createPacket({ id: 'reply', text: 'Known target', replyTo: SOS.id }),
      createLoadPacket('closing', { tag: 'Closing', text: 'Safe', sequence: 2 }),
      createLoadPacket('standalone', { tag: 'Standalone', text: 'Safe' }),
      createPacket({ id: 'orphan', text: 'Unknown target', replyTo: 'unknown-2' }),
    ]) {
      await advanceSeconds(1);
      storePackets(phone, [packet]);
    }

    addScriptedPeer(1, 0);
    await advanceSeconds(2);

    expect(getPackets(0, 1).map(({ text, tag }) => (text === 'Safe' ? tag : text))).toEqual([
      "I'm coming",
      'SOS – need help',
      'Closing',
      'Known target',
      'Unknown target',
      'Standalone',
    ]);
  });

  it('puts a distress message that arrives during a backlog of "Safe" messages first', async () => {
    const network = await createRelay(createLoadPackets(100, { text: 'Safe' }));
    const rescuer = network.launchPhone(1);
    network.openLink(0, 1);
    await network.advanceSeconds(2);

    network.addScriptedPeer(2, 0).sendPackets([SOS]);
    await network.advanceSeconds(1);

    expect(rescuer.inbox.getEntry(SOS.id)).toBeDefined();
  });
});

describe('flow control', () => {
  it('pauses at 64 unacknowledged packets', async () => {
    const { addScriptedPeer, advanceSeconds, getPackets } = await createRelay(createLoadPackets(100));

    addScriptedPeer(1, 0);
    await advanceSeconds(9);

    expect(getPackets(0, 1)).toHaveLength(64);
  });

  it('sends no packet twice over a link of 300 bytes a second', async () => {
    const network = await createRelay(createLoadPackets(100), { bytesPerSecond: 300 });
    network.launchPhone(1);

    network.openLink(0, 1);
    await network.advanceSeconds(120);

    expect(network.getPackets(0, 1)).toHaveLength(100);
  });

  it('starts the timeout of a retry when the frame has left', async () => {
    const { addScriptedPeer, advanceSeconds, getFrames } = await createRelay([SOS], { bytesPerSecond: 10 });

    addScriptedPeer(1, 0);
    await advanceSeconds(40);

    const [first, second] = getFrames(0, 1, 'packet');
    expect(second.sentAtSeconds - first.sentAtSeconds).toBeCloseTo(first.bytes.length / 10 + 10, 1);
  });

  it('does not queue the repeats that a stalled link could not send', async () => {
    const { phone, addScriptedPeer, advanceSeconds, getPackets } = await createRelay([], {
      bytesPerSecond: 2,
    });
    addScriptedPeer(1, 0);

    sendMessage(phone, 'Lost', 'Trail2');
    await advanceSeconds(60);

    expect(getPackets(0, 1)).toHaveLength(1);
  });
});

describe('retries', () => {
  it('continue once a minute for a distress message', async () => {
    const { addScriptedPeer, advanceSeconds, getFrames } = await createRelay([SOS]);

    addScriptedPeer(1, 0);
    await advanceSeconds(3600);

    const [previous, last] = getFrames(0, 1, 'packet').slice(-2);
    expect([Math.round(last.sentAtSeconds - previous.sentAtSeconds), last.sentAtSeconds > 3540]).toEqual([
      60,
      true,
    ]);
  });

  it('end after eight attempts for a reply to an unknown id', async () => {
    const { addScriptedPeer, advanceSeconds, getPackets } = await createRelay([
      createPacket({ replyTo: 'unknown' }),
    ]);

    addScriptedPeer(1, 0);
    await advanceSeconds(3600);

    expect(getPackets(0, 1)).toHaveLength(8);
  });
});

describe('a higher ttl', () => {
  async function linkPhonesWithDifferentTtl() {
    const network = await createRelay([SOS]);
    const peer = network.launchPhone(1);
    storePackets(peer, [{ ...SOS, ttl: 1, hops: 4 }]);
    network.openLink(0, 1);
    await network.advanceSeconds(60);
    return { ...network, peer };
  }

  it('reaches the peer with its hops', async () => {
    const { peer } = await linkPhonesWithDifferentTtl();

    expect(peer.relay.getPacket(SOS.id).packet).toMatchObject({ ttl: 3, hops: 2 });
  });

  it('is sent once, without the packet', async () => {
    const { sentFrames } = await linkPhonesWithDifferentTtl();

    expect(sentFrames.map(({ kind }) => kind)).toEqual([
      'summary',
      'summary',
      'ttl-updates',
      'acknowledgements',
    ]);
  });
});

describe('a link that is older than a packet', () => {
  it('carries the id again after both copies expired', async () => {
    const packet = createPacket({ text: 'Safe' });
    const network = await createRelay([packet]);
    network.launchPhone(1);
    network.openLink(0, 1);
    await network.advanceSeconds(7 * 3600);

    network.addScriptedPeer(2, 0).sendPackets([packet]);
    await network.advanceSeconds(1);

    expect(network.getPackets(0, 1)).toHaveLength(2);
  });

  it('carries an id that only the peer had stored', async () => {
    const network = await createRelay([]);
    storePackets(network.launchPhone(1), [{ ...SOS, ttl: 1 }]);
    network.openLink(0, 1);
    await network.advanceSeconds(73 * 3600);

    network.addScriptedPeer(2, 0).sendPackets([{ ...SOS, ttl: 2 }]);
    await network.advanceSeconds(1);

    expect(network.getPackets(0, 1)).toMatchObject([{ id: SOS.id }]);
  });
});

it('replaces an unsigned copy on the peer with one that has a higher ts', async () => {
  const network = await createRelay([createPacket({ ts: 2, lat: 47, lon: 8 })]);
  const peer = network.launchPhone(1);
  storePackets(peer, [createPacket({ ts: 1, lat: 46, lon: 7 })]);

  network.openLink(0, 1);
  await network.advanceSeconds(2);

  expect(peer.relay.getPacket('message-1').packet.lat).toBe(47);
});

it('sends a version 2 reply to a compact peer', async () => {
  const { addScriptedPeer, advanceSeconds, getPackets } = await createRelay([REPORTED_REPLY]);

  addScriptedPeer(1, 0);
  await advanceSeconds(1);

  expect(getPackets(0, 1)).toMatchObject([{ v: 2, replyKind: 'reported' }]);
});

describe('a peer of release 0.1', () => {
  it('gets only JSON frames', async () => {
    const { addScriptedPeer, advanceSeconds, sentFrames } = await createRelay([SOS]);

    addScriptedPeer(1, 0, 'json').sendPackets([createPacket()]);
    await advanceSeconds(2);

    const sentBytes = sentFrames.filter(({ senderIndex }) => senderIndex === 0).map(({ bytes }) => bytes);
    expect(sentBytes.map((bytes) => JSON.parse(new TextDecoder().decode(bytes)))).toEqual([
      { v: 1, summary: [[SOS.id, 1, 4]] },
      { ...SOS, ttl: 3, hops: 2, ageSeconds: 0 },
      { v: 1, summary: [['message-1', 0, 5]] },
    ]);
  });

  it('gets no version 2 reply', async () => {
    const { addScriptedPeer, advanceSeconds, getPackets } = await createRelay([REPORTED_REPLY]);

    addScriptedPeer(1, 0, 'json');
    await advanceSeconds(60);

    expect(getPackets(0, 1)).toEqual([]);
  });

  it('gets 94 packets of a backlog in the first minute, below its limit of 100', async () => {
    const network = await createRelay(createLoadPackets(150), { bytesPerSecond: Infinity });
    network.launchPhone(1);

    network.openLink(0, 1, 'json');
    await network.advanceSeconds(60);

    expect(network.getPackets(0, 1)).toHaveLength(94);
  });
});
