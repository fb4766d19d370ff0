import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createBluetoothNetwork } from '../../../test/support/bluetoothNetwork';

const IPHONE = { platform: 'ios' } as const;
const ANDROID = { platform: 'android' } as const;

async function createLinkedPair(firstInputs = {}, secondInputs = firstInputs) {
  const network = createBluetoothNetwork();
  const [first, second] = await network.addPair(firstInputs, secondInputs);
  await network.setInRange(first, second);
  return { network, first, second };
}

describe('discovery', () => {
  it.each([
    ['ios', 'active', 'ios', 'active', 1],
    ['ios', 'active', 'ios', 'background', 1],
    ['ios', 'active', 'android', 'background', 1],
    ['android', 'active', 'android', 'background', 1],
    ['android', 'background', 'android', 'background', 1],
    ['android', 'background', 'ios', 'background', 1],
    ['ios', 'background', 'ios', 'background', 0],
  ])(
    'gives %s (%s) and %s (%s) %i peer',
    async (firstPlatform, firstStatus, secondPlatform, secondStatus, peerCount) => {
      const network = createBluetoothNetwork();
      const [first, second] = await network.addPair(
        { platform: firstPlatform },
        { platform: secondPlatform },
      );
      first.device.setState({ appStatus: firstStatus });
      second.device.setState({ appStatus: secondStatus });
      await advanceSeconds(60);

      await network.setInRange(first, second);

      expect([first.getPeerIds().length, second.getPeerIds().length]).toEqual([peerCount, peerCount]);
    },
  );

  it('finds a locked iPhone through the overflow filter alone', async () => {
    const network = createBluetoothNetwork();
    const [android, iphone] = await network.addPair(ANDROID, IPHONE);
    iphone.faults.add('silent-scan-stop');
    iphone.lockScreen();

    await network.setInRange(android, iphone);

    expect(android.getPeerIds()).toEqual([iphone.phoneId]);
  });

  it('reconnects two locked iPhones that were linked before', async () => {
    const { network, first, second } = await createLinkedPair(IPHONE);
    first.lockScreen();
    second.lockScreen();
    await network.setInRange(first, second, false);
    await advanceSeconds(600);

    await network.setInRange(first, second);

    expect(first.getPeerIds()).toEqual([second.phoneId]);
  });
});

describe('frames', () => {
  it('arrive whole and in order at the minimum MTU', async () => {
    const network = createBluetoothNetwork();
    const [first, second] = await network.addPair();
    [first, second].forEach(({ faults }) => faults.add('minimum-mtu'));
    await network.setInRange(first, second);
    const frames = [8192, 1, 19].map((length) => Uint8Array.from({ length }, (_, index) => index));

    frames.forEach((frame) => void first.transport.sendFrame(second.phoneId, frame));
    await advanceSeconds(5);

    expect(second.getEvents('payloadReceived').map(({ bytes }) => bytes)).toEqual(frames);
  });

  it('resolve sendFrame only after the last chunk', async () => {
    const { first, second } = await createLinkedPair();

    const receivedCount = first.transport
      .sendFrame(second.phoneId, new Uint8Array(1000))
      .then(() => second.getEvents('payloadReceived').length);
    await advanceSeconds(1);

    expect(await receivedCount).toBe(1);
  });

  it('resolve sendFrame when the link is lost', async () => {
    const { network, first, second } = await createLinkedPair();

    const result = first.transport.sendFrame(second.phoneId, new Uint8Array(1000));
    await network.setInRange(first, second, false);

    await expect(result).resolves.toBeUndefined();
  });

  it('close a link whose chunk is unacknowledged after 10 s', async () => {
    const { first, second } = await createLinkedPair();
    first.faults.add('missing-chunk-callback');

    void first.transport.sendFrame(second.phoneId, new Uint8Array(1));
    await advanceSeconds(9);
    const lostCountBefore = first.getEvents('peerLost').length;
    await advanceSeconds(1.5);

    expect([lostCountBefore, first.getEvents('peerLost').length]).toEqual([0, 1]);
  });
});

describe('duplicate links', () => {
  it('leave one link and one peerFound after both phones connect at once', async () => {
    const { first, second } = await createLinkedPair(IPHONE);

    await advanceSeconds(10);

    for (const phone of [first, second]) {
      expect([phone.radio.getLinkIds().length, phone.getEvents('peerFound').length]).toEqual([1, 1]);
    }
  });

  it('keep the peer while addresses rotate', async () => {
    const { first } = await createLinkedPair(ANDROID, IPHONE);

    await advanceSeconds(31 * 60);

    expect([first.radio.getLinkIds().length, first.getEvents('peerLost').length]).toEqual([1, 0]);
  });

  it('replace a link that ended without a callback', async () => {
    const { network, first, second } = await createLinkedPair(ANDROID);
    first.faults.add('missing-disconnection-callback');
    await network.setInRange(first, second, false);
    await network.setInRange(first, second);
    await advanceSeconds(20);

    void first.transport.sendFrame(second.phoneId, Uint8Array.of(1));
    await advanceSeconds(1);

    expect(second.getEvents('payloadReceived')).toHaveLength(1);
  });

  it('ignore a repeated linkOpened event', async () => {
    const network = createBluetoothNetwork();
    const [first, second] = await network.addPair();
    [first, second].forEach(({ faults }) => faults.add('duplicate-mtu-callback'));

    await network.setInRange(first, second);
    await advanceSeconds(15);

    expect([first.getPeerIds(), first.getEvents('peerLost')]).toEqual([[second.phoneId], []]);
  });
});

describe('failed attempts', () => {
  async function recordAttemptSeconds(fault, durationSeconds) {
    const network = createBluetoothNetwork();
    const [first, second] = await network.addPair(ANDROID);
    [first, second].forEach(({ faults }) => faults.add(fault));
    const startUnixMs = Date.now();
    const attemptSeconds = [];
    const { openLink } = first.radio;
    first.radio.openLink = (deviceId) => {
      attemptSeconds.push(Math.floor((Date.now() - startUnixMs) / 1000));
      return openLink(deviceId);
    };
    await network.setInRange(first, second);
    await advanceSeconds(durationSeconds);
    return attemptSeconds;
  }

  it('back off from 2 s to 30 s', async () => {
    expect(await recordAttemptSeconds('status-133', 95)).toEqual([0, 2, 6, 14, 30, 60, 90]);
  });

  it('time out after 8 s without a callback', async () => {
    expect(await recordAttemptSeconds('missing-connection-callback', 25)).toEqual([0, 10, 22]);
  });
});

describe('a reset of the Bluetooth stack', () => {
  it('reports the peers as lost', async () => {
    const { first } = await createLinkedPair();

    first.device.setState({ isBluetoothOn: false });
    await advanceSeconds(0);

    expect(first.getPeerIds()).toEqual([]);
  });

  it('cancels the pending attempt', async () => {
    const network = createBluetoothNetwork();
    const [first, second] = await network.addPair(ANDROID);
    [first, second].forEach(({ faults }) => faults.add('missing-connection-callback'));
    await network.setInRange(first, second);
    const attemptIds = first.radio.getLinkIds();
    const closeLink = jest.spyOn(first.radio, 'closeLink');

    first.device.setState({ isBluetoothOn: false });
    await advanceSeconds(0);

    expect(closeLink.mock.calls).toEqual([attemptIds]);
  });

  it('is followed by a new link', async () => {
    const { first, second } = await createLinkedPair(ANDROID);

    first.device.setState({ isBluetoothOn: false });
    first.device.setState({ isBluetoothOn: true });
    await advanceSeconds(5);

    expect([first.getEvents('peerFound').length, second.getPeerIds()]).toEqual([2, [first.phoneId]]);
  });
});

describe('a phone with six peers', () => {
  async function createFullHub() {
    const network = createBluetoothNetwork();
    const hub = network.addPhone(ANDROID);
    hub.faults.add('silent-scan-stop');
    const leaves = Array.from({ length: 7 }, () => network.addPhone(ANDROID));
    for (const leaf of leaves.slice(0, 6)) await network.setInRange(hub, leaf);
    await advanceSeconds(5);
    return { network, hub, leaves };
  }

  it('evicts its oldest link for a seventh, and the evicted peer does not reconnect', async () => {
    const { network, hub, leaves } = await createFullHub();

    await network.setInRange(hub, leaves[6]);
    await advanceSeconds(290);

    expect(hub.getPeerIds()).toEqual(leaves.slice(1).map(({ phoneId }) => phoneId));
  });

  it('is connected again by the evicted peer once that has a new packet', async () => {
    const { network, hub, leaves } = await createFullHub();
    await network.setInRange(hub, leaves[6]);

    leaves[0].transport.handleNewPacket();
    await advanceSeconds(1);

    expect(leaves[0].getPeerIds()).toEqual([hub.phoneId]);
  });

  it('refuses a seventh while every link is busy', async () => {
    const { network, hub, leaves } = await createFullHub();
    leaves.forEach(({ phoneId }) => hub.busyPeerIds.add(phoneId));

    await network.setInRange(hub, leaves[6]);

    expect([hub.getEvents('peerLost'), leaves[6].getPeerIds()]).toEqual([[], []]);
  });
});

it.each([
  ['while idle', 4, () => undefined],
  ['while sending', 7, (transport) => transport.setSending(true)],
  ['after a new packet', 7, (transport) => transport.handleNewPacket()],
])('%s, connects to %i of 10 phones in 35 s', async (_, expectedCount, prepareTransport) => {
  const network = createBluetoothNetwork();
  const hub = network.addPhone(IPHONE);
  await advanceSeconds(0);
  prepareTransport(hub.transport);
  for (let index = 0; index < 10; index += 1) {
    const leaf = network.addPhone(ANDROID);
    leaf.faults.add('silent-scan-stop');
    network.medium.setInRange(hub.phoneId, leaf.phoneId, true);
  }

  await advanceSeconds(35);

  expect(hub.getEvents('peerFound')).toHaveLength(expectedCount);
});
