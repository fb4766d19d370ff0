import { advanceSeconds } from '../../../test/support/advanceSeconds';
import { createMeshNetwork, restartPhone } from '../../../test/support/meshNetwork';

const METERS_PER_DEGREE = 111_320;

function createFix({ northMeters = 0, ageSeconds = 0 } = {}) {
  const lat = 46 + northMeters / METERS_PER_DEGREE;
  return {
    lat,
    lon: 7,
    accuracyMeters: 8,
    altitudeMeters: null,
    measuredAtSteadyMs: Date.now() - ageSeconds * 1000,
  };
}

/** A sends to B. `getSequence` returns the revision that B has. */
async function createSender(request = {}) {
  const network = createMeshNetwork();
  const [phoneA, phoneB] = await network.addChain('A', 'B');
  const id = phoneA.sendMessage(request);
  await advanceSeconds(2);
  return { network, phoneA, phoneB, id, getSequence: () => phoneB.getEntries()[0].sequence };
}

describe('revisions', () => {
  it('add a late first fix to the same entry', async () => {
    const { phoneA, phoneB, id } = await createSender();

    phoneA.broadcast.updateLocation(createFix());
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([{ id, location: { lat: 46, lon: 7, accuracyMeters: 8 } }]);
  });

  it('replace a last known location with the first fresh fix', async () => {
    const { phoneA, getSequence } = await createSender({ locationFix: createFix({ ageSeconds: 3600 }) });

    phoneA.broadcast.updateLocation(createFix());
    await advanceSeconds(1);

    expect(getSequence()).toBe(2);
  });

  it('carry no location that the user withheld', async () => {
    const { network, phoneA } = await createSender({ isLocationShared: false, locationFix: createFix() });

    phoneA.broadcast.updateLocation(createFix());
    await advanceSeconds(3700);

    expect(network.getPackets('A', 'B').filter((packet) => 'lat' in packet)).toEqual([]);
  });

  it.each([
    [1, 40, 120],
    [1, 60, 50],
    [2, 60, 70],
  ])(
    'are at sequence %d after moving %d m and waiting %d s',
    async (expectedSequence, northMeters, seconds) => {
      const { phoneA, getSequence } = await createSender({ locationFix: createFix() });

      phoneA.broadcast.updateLocation(createFix({ northMeters }));
      await advanceSeconds(seconds);

      expect(getSequence()).toBe(expectedSequence);
    },
  );

  it('are issued hourly, starting again at age 0', async () => {
    const { network } = await createSender();

    await advanceSeconds(3600);

    expect(network.getPackets('A', 'B').at(-1)).toMatchObject({ sequence: 2, ageSeconds: 0 });
  });

  it('keep the true age of a fix that was not renewed', async () => {
    const { network, phoneA } = await createSender();
    phoneA.broadcast.updateLocation(createFix());

    await advanceSeconds(3610);

    expect(network.getPackets('A', 'B').at(-1)).toMatchObject({
      sequence: 3,
      fixAgeSeconds: expect.closeTo(3600, -2),
    });
  });

  it('end with the key, 6 h after the last one', async () => {
    const { phoneA } = await createSender();

    phoneA.broadcast.stopBroadcast();
    await advanceSeconds(6 * 3600 + 60);

    expect([phoneA.countRows('MessageKey'), phoneA.getBroadcastState().openMessages]).toEqual([0, []]);
  });
});

describe('sendSafe', () => {
  it('marks the entry safe and keeps its text', async () => {
    const { phoneA, phoneB } = await createSender();

    phoneA.broadcast.sendSafe('Trail2');
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([{ text: 'Injured', kind: 'safe' }]);
  });

  it('closes every open message', async () => {
    const { phoneA, phoneB } = await createSender();
    phoneA.sendMessage({ text: 'Lost' });

    phoneA.sendMessage({ text: 'Safe' });
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([{ kind: 'safe' }, { kind: 'safe' }]);
  });

  it('erases the key', async () => {
    const { phoneA } = await createSender();

    phoneA.broadcast.sendSafe(null);

    expect([phoneA.countRows('MessageKey'), phoneA.getBroadcastState().openMessages]).toEqual([0, []]);
  });

  it('carries no location', async () => {
    const { network, phoneA } = await createSender({ locationFix: createFix() });

    phoneA.broadcast.sendSafe(null);
    phoneA.broadcast.updateLocation(createFix());

    expect(network.getPackets('A', 'B').at(-1)).not.toHaveProperty('lat');
  });

  it('counts only the phones that acknowledged "Safe" itself', async () => {
    const { network, phoneA, id } = await createSender();

    phoneA.broadcast.sendSafe(null);
    network.addScriptedPeer('C', 'A').sendSummary([[id, 1, 5]]);
    await advanceSeconds(2);

    expect(phoneA.getBroadcastState().activeBroadcast).toMatchObject({
      text: 'Safe',
      acknowledgedPeerCount: 1,
    });
  });

  it('keeps spreading after a stop and a restart', async () => {
    const { network, phoneA, phoneB } = await createSender();
    network.bus.setInRange('A', 'B', false);
    phoneA.broadcast.sendSafe(null);
    phoneA.broadcast.stopBroadcast();

    await restartPhone(phoneA);
    network.bus.setInRange('A', 'B', true);
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([{ kind: 'safe' }]);
  });

  it('supersedes a revision that was sent but could not be written', async () => {
    const { network, phoneA, phoneB } = await createSender();
    phoneA.hardware.device.setState({ isDiskFull: true });
    phoneA.broadcast.updateLocation(createFix());
    await advanceSeconds(1);
    phoneA.hardware.device.setState({ isDiskFull: false });
    network.bus.setInRange('A', 'B', false);

    (await restartPhone(phoneA)).broadcast.sendSafe(null);
    network.bus.setInRange('A', 'B', true);
    await advanceSeconds(1);

    expect(phoneB.getEntries()).toMatchObject([{ kind: 'safe' }]);
  });

  it('follows the message to a phone that is now beyond five links', async () => {
    const network = createMeshNetwork();
    const [phoneA] = await network.addChain('A', 'B', 'C', 'D', 'E', 'F');
    const phoneG = await network.addPhone('G');
    network.bus.setInRange('B', 'G', true);
    phoneA.sendMessage();
    await advanceSeconds(2);
    network.bus.setInRange('B', 'G', false);

    phoneA.broadcast.sendSafe(null);
    await advanceSeconds(2);
    network.bus.setInRange('F', 'G', true);
    await advanceSeconds(2);

    expect(phoneG.getEntries()).toMatchObject([{ kind: 'safe' }]);
  });

  it('is an ordinary message when none is open', async () => {
    const { phoneB } = await createSender({ text: 'Safe' });

    expect(phoneB.getEntries()).toMatchObject([{ text: 'Safe', kind: 'safe' }]);
  });

  it('stops by itself after 6 h', async () => {
    const phone = await createMeshNetwork().addPhone('A');

    phone.broadcast.sendSafe(null);
    await advanceSeconds(6 * 3600);

    expect(phone.getBroadcastState().activeBroadcast).toBeNull();
  });
});
