import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createIncomingMessage } from '../../../test/support/createIncomingMessage';
import { createMeshNetwork, restartPhone } from '../../../test/support/meshNetwork';
import { createSignedPacket } from '../../../test/support/meshPackets';
import { readSentMessage } from '../../storage/sentMessageRepository';

async function createPair() {
  const network = createMeshNetwork();
  const [phoneA, phoneB] = await network.addChain('A', 'B');
  return { network, phoneA, phoneB };
}

describe('a running broadcast', () => {
  it('repeats every 10 s with ttl 5 and hops 0', async () => {
    const { network, phoneA } = await createPair();

    phoneA.sendMessage();
    await advanceSeconds(25);

    expect(network.getPackets('A', 'B')).toMatchObject(
      [0, 10, 20].map((ageSeconds) => ({ ageSeconds, ttl: 5, hops: 0 })),
    );
  });

  it('goes to a new peer at once', async () => {
    const { network, phoneA } = await createPair();
    phoneA.sendMessage();

    network.addScriptedPeer('C', 'A');

    expect(network.getPackets('A', 'C')).toHaveLength(1);
  });

  it('counts each acknowledging phone once, and no phone that is only in range', async () => {
    const { network, phoneA } = await createPair();
    network.addScriptedPeer('silent', 'A');

    phoneA.sendMessage();
    await advanceSeconds(60);

    expect(phoneA.getBroadcastState().activeBroadcast?.acknowledgedPeerCount).toBe(1);
  });

  it('keeps the screen awake', async () => {
    const { phoneA } = await createPair();

    phoneA.sendMessage();
    await advanceSeconds(0);

    expect(phoneA.hardware.device.getState().isKeptAwake).toBe(true);
  });

  it('is replaced by a new one', async () => {
    const { network, phoneA } = await createPair();
    phoneA.sendMessage();

    phoneA.sendMessage({ text: 'Lost' });
    await advanceSeconds(15);

    expect(network.getPackets('A', 'B').map(({ text }) => text)).toEqual(['Injured', 'Lost', 'Lost']);
  });

  it('sends from memory when the database write fails', async () => {
    const { phoneA, phoneB } = await createPair();
    phoneA.hardware.device.setState({ isDiskFull: true });

    phoneA.sendMessage();
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toHaveLength(1);
  });

  it('reports a failed database write', async () => {
    const { phoneA } = await createPair();
    phoneA.hardware.device.setState({ isDiskFull: true });

    phoneA.sendMessage();

    expect(phoneA.hardware.loggedErrors).toMatchObject([{ operation: 'saveOutgoingPacket' }]);
  });

  it('refuses a text that peers would drop', async () => {
    const { phoneA } = await createPair();

    expect(() => phoneA.sendMessage({ text: 'a'.repeat(141) })).toThrow(/text is invalid.*too-long/);
  });
});

describe('stopBroadcast', () => {
  it('sends the message to no further peer', async () => {
    const { network, phoneA } = await createPair();
    phoneA.sendMessage();

    phoneA.broadcast.stopBroadcast();
    network.addScriptedPeer('C', 'A').sendSummary([]);
    await advanceSeconds(60);

    expect(network.getPackets('A', 'C')).toEqual([]);
  });

  it('releases the screen', async () => {
    const { phoneA } = await createPair();
    phoneA.sendMessage();

    phoneA.broadcast.stopBroadcast();
    await advanceSeconds(0);

    expect(phoneA.hardware.device.getState().isKeptAwake).toBe(false);
  });

  it.each([
    ['stopped', 0],
    ['sent', 2],
  ])('leaves the status %s after %d s', async (expectedStatus, seconds) => {
    const { phoneA } = await createPair();
    const id = phoneA.sendMessage();
    await advanceSeconds(seconds);

    phoneA.broadcast.stopBroadcast();

    expect(readSentMessage(phoneA.database, id)?.status).toBe(expectedStatus);
  });
});

describe('a broadcast that a crash interrupted', () => {
  async function createInterruptedPhone() {
    const network = createMeshNetwork();
    const crashedPhone = await network.addPhone('A');
    const id = crashedPhone.sendMessage();
    const phone = await restartPhone(crashedPhone);
    network.addScriptedPeer('B', 'A').sendSummary([]);
    return { network, phone, id };
  }

  it('is offered at launch, and not running', async () => {
    const { phone, id } = await createInterruptedPhone();

    expect(phone.getBroadcastState()).toMatchObject({ activeBroadcast: null, interruptedBroadcast: { id } });
  });

  it('resumes with the same id', async () => {
    const { network, phone, id } = await createInterruptedPhone();

    phone.broadcast.resumeBroadcast();

    expect(network.getPackets('A', 'B')).toMatchObject([{ id }]);
  });

  it('stays open but is not offered again once dismissed', async () => {
    const { phone, id } = await createInterruptedPhone();

    phone.broadcast.dismissInterruptedBroadcast();

    expect((await restartPhone(phone)).getBroadcastState()).toMatchObject({
      interruptedBroadcast: null,
      openMessages: [{ id }],
    });
  });
});

describe('forwardMessage', () => {
  const LOCATION = { lat: 46.56037, lon: 7.83851, accuracyMeters: null, locatedAtSteadyMs: null };
  const SOS = createSignedPacket();

  async function createScanner(fields = {}) {
    const pair = await createPair();
    pair.phoneA.inbox.receiveMessage(
      createIncomingMessage({ id: SOS.id, channel: 'qr', location: LOCATION, ...fields }),
    );
    return { ...pair, forwardEntry: () => pair.phoneA.broadcast.forwardMessage(pair.phoneA.getEntries()[0]) };
  }

  it("keeps the sender's id, tag and location", async () => {
    const { phoneB, forwardEntry } = await createScanner();

    forwardEntry();
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([
      { id: SOS.id, senderTag: 'Trail2', location: LOCATION, sequence: 0 },
    ]);
  });

  it('counts acknowledgements', async () => {
    const { phoneA, forwardEntry } = await createScanner();

    forwardEntry();
    await advanceSeconds(2);

    expect(phoneA.getBroadcastState().activeBroadcast).toMatchObject({
      isForwarded: true,
      acknowledgedPeerCount: 1,
    });
  });

  it("runs alongside the user's own broadcast", async () => {
    const { phoneA, forwardEntry } = await createScanner();
    const ownId = phoneA.sendMessage();

    forwardEntry();

    expect(phoneA.getBroadcastState()).toMatchObject({
      activeBroadcast: { id: ownId },
      forwardedBroadcast: { id: SOS.id },
    });
  });

  it('refuses a safe entry', async () => {
    const { forwardEntry } = await createScanner({ text: 'Safe' });

    expect(forwardEntry()).toBe(false);
  });

  it('delivers an entry that is older than 6 h', async () => {
    const { phoneB, forwardEntry } = await createScanner();
    await advanceSeconds(8 * 3600);

    forwardEntry();
    await advanceSeconds(1);

    expect(phoneB.getMeshState().relayedMessageCount).toBe(1);
  });

  it('gives way to a signed "Safe" from the sender', async () => {
    const { network, phoneA, phoneB, forwardEntry } = await createScanner();
    forwardEntry();
    await advanceSeconds(2);

    network.addScriptedPeer('C', 'A').sendPacket(createSignedPacket({ text: 'Safe', sequence: 2, ttl: 1 }));
    await advanceSeconds(1);

    expect([phoneA.getBroadcastState().activeBroadcast, phoneB.getEntries()[0].kind]).toEqual([null, 'safe']);
  });
});
