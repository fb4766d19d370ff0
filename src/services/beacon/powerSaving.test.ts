import { advanceSeconds, flushPromises } from '../../../test/support/advanceSeconds';
import { createBluetoothChain, createTestPhone } from '../../../test/support/createTestPhone';
import { setFix } from '../../../test/support/incidentPhones';
import { getInboxEntries } from '../../../test/support/phoneQueries';
import { startBeacon } from '../../../test/support/startBeacon';

async function startSaving(options = {}, phoneCount = 1) {
  const app = await startBeacon(options, phoneCount);
  app.beacon.updateConfiguration({ isPowerSavingEnabled: true });
  await flushPromises();
  return app;
}

function getGapsMs(beacon) {
  return [beacon.getLightGapMs(), beacon.getWhistleGapMs()];
}

it.each([
  [{ batteryPercent: 11 }, 'saving'],
  [{ batteryPercent: 10 }, 'sparse'],
  [{ batteryPercent: 10, isCharging: true }, 'saving'],
  [{ batteryPercent: null }, 'saving'],
])('with %j uses the rhythm %s', async (inputs, rhythm) => {
  const { beacon } = await startSaving(inputs);

  expect(beacon.store.getState().plan.rhythm).toBe(rhythm);
});

it.each([
  [{ platform: 'android' }, false],
  [{ platform: 'android', hasTorch: false }, true],
  [{ platform: 'ios' }, true],
])('with %j sets keep-awake to %s', async (inputs, isKeptAwake) => {
  const { getDevice } = await startSaving(inputs);

  expect(getDevice().isKeptAwake).toBe(isKeptAwake);
});

it('switches the GPS receiver off while stationary', async () => {
  const { getDevice } = await startSaving();

  await advanceSeconds(120);

  expect(getDevice().isGpsRunning).toBe(false);
});

it('keeps background timers enabled when the whistle is switched off', async () => {
  const { beacon, getDevice } = await startSaving({ platform: 'android' });

  beacon.updateConfiguration({ isWhistleEnabled: false });
  await flushPromises();

  expect(getDevice().areBackgroundTimersEnabled).toBe(true);
});

it('does not enable an output that the user switched off', async () => {
  const { beacon, getDevice } = await startBeacon();
  beacon.updateConfiguration({ isLightEnabled: false });

  beacon.updateConfiguration({ isPowerSavingEnabled: true });
  await flushPromises();

  expect(getDevice().torchPattern).toBeNull();
});

it('raises the brightness of a screen light only near its flashes', async () => {
  const { getDevice } = await startSaving({ hasTorch: false });
  await advanceSeconds(70);
  const gapBrightness = getDevice().brightness;

  await advanceSeconds(41);

  expect([gapBrightness, getDevice().brightness]).toEqual(['system', 'maximum']);
});

describe('on a low battery', () => {
  it('signals fully when the beacon starts', async () => {
    const { beacon } = await startBeacon({ batteryPercent: 8 });

    expect(beacon.store.getState().plan.rhythm).toBe('normal');
  });

  it('enables power saving when the level drops to 10%', async () => {
    const { phone, beacon } = await startBeacon({ batteryPercent: 11 });

    phone.device.setState({ batteryPercent: 10 });
    await advanceSeconds(60);

    expect(beacon.store.getState().plan).toMatchObject({ isPowerSavingEnabled: true, rhythm: 'sparse' });
  });

  it('does not enable power saving again after the user switched it off', async () => {
    const { phone, beacon } = await startSaving({ batteryPercent: 10 });
    beacon.updateConfiguration({ isPowerSavingEnabled: false });

    phone.device.setState({ batteryPercent: 9 });
    await advanceSeconds(60);

    expect(beacon.store.getState().plan.rhythm).toBe('normal');
  });
});

describe('the sparse rhythm', () => {
  const LOW_BATTERY = { batteryPercent: 9 };

  it('plays silence until 10 minutes after the signal', async () => {
    const { phone, beacon } = await startSaving(LOW_BATTERY);

    await advanceSeconds(100);

    expect(getGapsMs(beacon)).toEqual([500_000, 500_000]);
    expect(phone.hardware.playbackRequests.at(-1).clip.samples.some((sample) => sample !== 0)).toBe(false);
  });

  it('signals again after 10 minutes', async () => {
    const { beacon } = await startSaving(LOW_BATTERY);

    await advanceSeconds(600.1);

    expect(getGapsMs(beacon)).toEqual([0, 0]);
  });

  it.each(['ios', 'android'])('signals again after 10 minutes on a locked %s phone', async (platform) => {
    const [{ services, device }] = createBluetoothChain({ ...LOW_BATTERY, platform });
    services.beacon.startBeacon();
    await advanceSeconds(3);
    services.beacon.updateConfiguration({ isPowerSavingEnabled: true });

    device.setState({ appStatus: 'background' });
    await advanceSeconds(600.1);

    expect(services.beacon.getWhistleGapMs()).toBe(0);
  });

  it('signals at once on restartRhythm', async () => {
    const { beacon } = await startSaving(LOW_BATTERY);
    await advanceSeconds(100);

    beacon.restartRhythm();

    expect(getGapsMs(beacon)).toEqual([0, 0]);
  });

  it('signals when a peer comes into range', async () => {
    const { phone, beacon } = await startSaving(LOW_BATTERY);
    await advanceSeconds(100);

    createTestPhone({ phoneId: 'B', bus: phone.hardware.bus });
    phone.hardware.bus.setInRange('A', 'B', true);
    await advanceSeconds(2);

    expect(Math.max(...getGapsMs(beacon))).toBeLessThan(1500);
  });

  it('signals for a reply after the level fell to 10% on a locked phone', async () => {
    const { phone, peer, beacon } = await startBeacon({ batteryPercent: 11, platform: 'android' }, 2);
    phone.device.setState({ appStatus: 'background', batteryPercent: 10 });
    await advanceSeconds(180);
    const gapBeforeReplyMs = beacon.getWhistleGapMs();

    peer.services.replies.sendReply(getInboxEntries(peer)[0].id, 'coming');
    await advanceSeconds(2);

    expect(gapBeforeReplyMs).toBeGreaterThan(400_000);
    expect(Math.max(...getGapsMs(beacon))).toBeLessThan(1500);
  });

  it('signals when a reply arrives', async () => {
    const { peer, beacon } = await startSaving(LOW_BATTERY, 2);
    await advanceSeconds(60);

    peer.services.replies.sendReply(getInboxEntries(peer)[0].id, 'coming');
    await advanceSeconds(2);

    expect(Math.max(...getGapsMs(beacon))).toBeLessThan(1500);
  });
});

it('does not renew the time of the location of a sender who moves while GPS is paused', async () => {
  const { phone, peer } = await startSaving({}, 2);
  await advanceSeconds(90);

  setFix(phone, { northMeters: 200 });
  await advanceSeconds(180);

  const [{ location }] = getInboxEntries(peer);
  expect(peer.services.steadyClock.getSteadyMs() - location.locatedAtSteadyMs).toBeGreaterThan(180_000);
});
