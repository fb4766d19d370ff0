import fc from 'fast-check';
import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createMeshNetwork } from '../../../test/support/meshNetwork';
import { createPacket, createSignedPacket, encodeJson } from '../../../test/support/meshPackets';
import { createRelayNetwork } from '../../../test/support/relayNetwork';

const SOS = createSignedPacket();

/** Phone B, linked to the scripted peer A. */
async function createReceiver() {
  const network = createMeshNetwork();
  const phone = await network.addPhone('B');
  const peer = network.addScriptedPeer('A', 'B');
  return {
    network,
    phone,
    peer,
    getAcknowledgedIds: () => network.getSummaries('B', 'A').flatMap((entries) => entries.map(([id]) => id)),
    deliverPackets: async (...packets) => {
      packets.forEach(peer.sendPacket);
      await advanceSeconds(2);
    },
  };
}

describe('the inbox copy', () => {
  it('keeps an SOS whose coordinates are invalid', async () => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets(createPacket({ lat: 91, lon: 7 }));

    expect(phone.getEntries()).toMatchObject([{ text: 'Injured', location: null }]);
  });

  it("dates the message and its fix by their ages, not by the sender's clock", async () => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets(createPacket({ ts: 0, ageSeconds: 600, lat: 46, lon: 7, fixAgeSeconds: 30 }));

    const [{ receivedAtSteadyMs, sentAtSteadyMs, location }] = phone.getEntries();
    expect([receivedAtSteadyMs - sentAtSteadyMs, receivedAtSteadyMs - location.locatedAtSteadyMs]).toEqual([
      600_000, 630_000,
    ]);
  });

  it("is not made for the sender's own packet", async () => {
    const { network, phone, deliverPackets } = await createReceiver();
    phone.sendMessage();

    await deliverPackets({ ...network.getPackets('B', 'A')[0], ttl: 4, hops: 1 });

    expect(phone.getEntries()).toEqual([]);
  });

  it('stays deleted through repeats and revisions', async () => {
    const { phone, deliverPackets } = await createReceiver();
    await deliverPackets(SOS);
    phone.inbox.deleteEntry(SOS.id);
    await advanceSeconds(60);

    await deliverPackets(SOS, createSignedPacket({ sequence: 2 }));

    expect(phone.getEntries()).toEqual([]);
  });

  it('stays deleted for as long as peers carry the packet', async () => {
    const { addScriptedPeer, advanceSeconds: advanceSimulation, launchPhone } = await createRelayNetwork();
    const phone = launchPhone(0);
    const peer = addScriptedPeer(1, 0);
    peer.sendPackets([SOS]);
    await advanceSimulation(1);
    phone.inbox.deleteEntry(SOS.id);
    await advanceSimulation(71 * 3600);

    peer.sendPackets([createSignedPacket({ sequence: 2 })]);
    await advanceSimulation(1);

    expect(phone.inbox.getEntry(SOS.id)).toBeUndefined();
  });

  it('does not end relaying when it is deleted', async () => {
    const { network, phone, deliverPackets } = await createReceiver();
    await deliverPackets(SOS);
    phone.inbox.deleteEntry(SOS.id);
    await advanceSeconds(60);

    network.addScriptedPeer('C', 'B').sendSummary([]);
    await advanceSeconds(1);

    expect(network.getPackets('B', 'C')).toMatchObject([{ id: SOS.id }]);
  });

  it('does not keep the mesh copy from being relayed when it came from a scan', async () => {
    const { network, phone, deliverPackets } = await createReceiver();
    phone.inbox.receiveMessage(createIncomingMessage({ id: SOS.id, channel: 'qr' }));
    network.addScriptedPeer('C', 'B').sendSummary([]);

    await deliverPackets(SOS);

    expect(network.getPackets('B', 'C')).toMatchObject([{ id: SOS.id, sequence: 1 }]);
  });
});

describe('a forged "Safe"', () => {
  it.each([
    ['reuses the signature', { ...SOS, text: 'Safe', sequence: 2 }],
    ['is signed with another key', { ...createSignedPacket({ text: 'Safe', sequence: 2 }, 2), id: SOS.id }],
    ['is unsigned', createPacket({ id: SOS.id, text: 'Safe' })],
  ])('changes no entry when it %s', async (_description, forgery) => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets({ ...SOS, ttl: 2 }, forgery);

    expect(phone.getEntries()).toMatchObject([{ text: 'Injured', kind: 'distress' }]);
  });

  it('does not block the real message when it arrives first', async () => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets({ ...SOS, text: 'Safe', sequence: 2 }, SOS);

    expect(phone.getEntries()).toMatchObject([{ text: 'Injured', kind: 'distress' }]);
  });

  it('is refused from a scan', async () => {
    const { phone } = await createReceiver();

    expect(phone.relay.receiveScannedPacket({ ...SOS, text: 'Safe', sequence: 2 })).toBeNull();
  });

  it('is not acknowledged', async () => {
    const { deliverPackets, getAcknowledgedIds } = await createReceiver();

    await deliverPackets({ ...SOS, text: 'Safe', sequence: 2 });

    expect(getAcknowledgedIds()).toEqual([]);
  });
});

describe('an expired packet', () => {
  it('is shown with its real age', async () => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets(createPacket({ ageSeconds: 400_000 }));

    const [{ receivedAtSteadyMs, sentAtSteadyMs }] = phone.getEntries();
    expect(receivedAtSteadyMs - sentAtSteadyMs).toBe(400_000_000);
  });

  it('is acknowledged', async () => {
    const { deliverPackets, getAcknowledgedIds } = await createReceiver();

    await deliverPackets(createPacket({ ageSeconds: 259_200 }));

    expect(getAcknowledgedIds()).toEqual(['message-1']);
  });

  it('is not stored', async () => {
    const { phone, deliverPackets } = await createReceiver();

    await deliverPackets(createPacket({ ageSeconds: 259_200 }));

    expect(phone.countRows('StoredPacket')).toBe(0);
  });
});

describe('a faulty peer', () => {
  /** Sends 10 new ids a second from one origin. */
  async function sendFlood(peer, startSecond, endSecond) {
    for (let index = startSecond * 10; index < endSecond * 10; index += 1) {
      peer.sendPacket(createPacket({ id: `flood-${index}`, origin: 'faulty' }));
      await advanceSeconds(0.1);
    }
  }

  it('makes 10 entries with 600 new ids in a minute', async () => {
    const { phone, peer } = await createReceiver();

    await sendFlood(peer, 0, 60);

    expect(phone.countRows('InboxMessage')).toBe(10);
  });

  it('does not delay a real SOS on the same link', async () => {
    const { phone, peer } = await createReceiver();
    await sendFlood(peer, 0, 30);

    peer.sendPacket(SOS);
    await sendFlood(peer, 30, 31);

    expect(phone.inbox.getEntry(SOS.id)).toBeDefined();
  });

  it('gets no acknowledgement for a packet over the limit', async () => {
    const { peer, getAcknowledgedIds } = await createReceiver();

    await sendFlood(peer, 0, 5);

    expect(getAcknowledgedIds()).toHaveLength(10);
  });

  it('leaves no record with arbitrary bytes', async () => {
    const { phone, peer } = await createReceiver();

    fc.sample(fc.uint8Array(), { seed: 1, numRuns: 500 }).forEach(peer.sendBytes);
    await advanceSeconds(2);

    expect(['InboxMessage', 'SeenPacket', 'StoredPacket'].map(phone.countRows)).toEqual([0, 0, 0]);
  });

  it('causes no error with an arbitrary value in any field', async () => {
    const { phone, peer } = await createReceiver();
    const fieldNames = [
      ...Object.keys(SOS),
      'lat',
      'accuracyMeters',
      'fixAgeSeconds',
      'ageSeconds',
      'replyTo',
    ];
    const mutations = fc.tuple(fc.constantFrom(...fieldNames), fc.oneof(fc.double(), fc.jsonValue()));

    for (const [index, [name, value]] of fc.sample(mutations, { seed: 1, numRuns: 300 }).entries()) {
      const packet = createPacket({ id: `id-${index}`, origin: `origin-${index}`, lat: 46, lon: 7 });
      peer.sendBytes(encodeJson({ ...packet, [name]: value }));
      await advanceSeconds(1);
    }

    expect(phone.hardware.loggedErrors).toEqual([]);
  });
});

describe('a packet that arrives while the inbox reads 250 rows', () => {
  async function receiveWhileLoading() {
    const network = await createRelayNetwork();
    const { inbox, node } = network.launchPhone(0);
    for (let index = 0; index < 250; index += 1) {
      inbox.receiveMessage(createIncomingMessage({ id: `entry-${index}` }));
    }
    // It reads the table again, as a launch does.
    inbox.resetState();
    node.handleTransportEvent({ type: 'payloadReceived', peerId: '1', bytes: encodeJson(SOS) });
    return { network, countEntries: () => inbox.store.getState().entries.length };
  }

  it('does not make that turn read the remaining rows', async () => {
    const { countEntries } = await receiveWhileLoading();

    expect(countEntries()).toBe(20);
  });

  it('is shown once the rows are read', async () => {
    const { network, countEntries } = await receiveWhileLoading();

    await network.advanceSeconds(0);

    expect(countEntries()).toBe(251);
  });
});
