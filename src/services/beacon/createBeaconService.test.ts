import { advanceSeconds, flushPromises } from '../../../test/support/advanceSeconds';
import { createPhoneChain, createTestPhone } from '../../../test/support/createTestPhone';
import { getInboxEntries, getSystemEvents } from '../../../test/support/phoneQueries';
import { startBeacon } from '../../../test/support/startBeacon';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from '../../core/signal/distressPatterns';

const RUNNING = { playbackTitle: 'Rescue whistle', torchPattern: { durationsMs: MORSE_SOS_PATTERN } };
const LANTERN = { mode: 'torch', isScreenEnabled: false, isTorchEnabled: true };
const CPR = { kind: 'cpr', mode: '30:2' };

describe('startBeacon', () => {
  it('plays Morse on the torch and the whistle at full volume', async () => {
    const { getDevice } = await startBeacon();

    expect(getDevice()).toMatchObject({ ...RUNNING, volume: 1, isKeptAwake: true });
  });

  it('broadcasts an SOS with the location', async () => {
    const { peer } = await startBeacon({}, 2);

    expect(getInboxEntries(peer)).toMatchObject([{ text: 'SOS – need help', location: { lat: 46.55832 } }]);
  });

  it('continues the open incident', async () => {
    const [phone, peer] = createPhoneChain(2);
    phone.services.sender.sendMessage('mesh', 'Injured');

    phone.services.beacon.startBeacon();
    await advanceSeconds(3);

    expect(getInboxEntries(peer)).toMatchObject([{ text: 'Injured' }]);
  });

  it('enables the mesh for a running broadcast', () => {
    const { services } = createTestPhone();
    services.sender.sendMessage('mesh', 'Injured');
    services.settings.updateSettings({ meshEnabled: false });

    services.beacon.startBeacon();

    expect(services.settings.store.getState().meshEnabled).toBe(true);
  });

  it('runs light and whistle when every permission prompt is refused', async () => {
    const { getDevice } = await startBeacon({ permissionAnswer: 'refused' });

    expect(getDevice()).toMatchObject(RUNNING);
  });

  it('broadcasts when neither torch nor audio is available', async () => {
    const { peer } = await startBeacon({ hasTorch: false, isCallActive: true }, 2);

    expect(getInboxEntries(peer)).toHaveLength(1);
  });

  it('broadcasts when the disk is full', async () => {
    const [phone, peer] = createPhoneChain(2);
    phone.device.setState({ isDiskFull: true });

    phone.services.beacon.startBeacon();
    await advanceSeconds(3);

    expect(getInboxEntries(peer)).toHaveLength(1);
  });

  it.each([
    ['torch', 'acquireTorch', [false, true, true]],
    ['audio', 'acquirePlayback', [true, false, true]],
    ['broadcast', 'startBroadcast', [true, true, false]],
  ])('starts the other outputs when %s.%s throws', async (serviceName, methodName, expectedRunning) => {
    const { services, device } = createTestPhone();
    jest.spyOn(services[serviceName], methodName).mockImplementation(() => {
      throw new Error('output failed');
    });

    services.beacon.startBeacon();
    await flushPromises();

    const { torchPattern, playbackTitle } = device.getState();
    const { progress } = services.broadcast.store.getState();
    expect([torchPattern, playbackTitle, progress].map(Boolean)).toEqual(expectedRunning);
  });

  it('replaces a sound other than CPR', async () => {
    const { services, device } = createTestPhone();
    services.sound.startSound({ kind: 'sound', id: 'siren' });

    services.beacon.startBeacon();
    await flushPromises();

    expect(device.getState().playbackTitle).toBe('Rescue whistle');
  });

  it('keeps a running CPR pacer and its count', async () => {
    const { services, device } = createTestPhone();
    services.sound.startSound(CPR);
    await advanceSeconds(5);

    services.beacon.startBeacon();
    await advanceSeconds(2);

    expect([device.getState().playbackTitle, services.sound.getElapsedMs()]).toEqual(['CPR pacer', 7000]);
  });

  it('announces only the outputs that run', async () => {
    const { phone } = await startBeacon({ hasTorch: false, isMeshSupported: false });

    expect(getSystemEvents(phone, 'announcement').at(-1).text).toBe('Running: screen flash, whistle');
  });
});

describe('a running beacon', () => {
  it('moves the light to the screen when the platform withdraws the torch', async () => {
    const { phone, beacon, getDevice } = await startBeacon();

    phone.device.setState({ hasTorch: false });
    await flushPromises();

    expect([beacon.store.getState().lightStatus, getDevice().brightness]).toEqual(['screen', 'maximum']);
  });

  it('resumes the whistle after a call', async () => {
    const { phone, getDevice } = await startBeacon();
    phone.device.setState({ isCallActive: true });
    await advanceSeconds(30);

    phone.device.setState({ isCallActive: false });
    await advanceSeconds(2);

    expect(getDevice()).toMatchObject(RUNNING);
  });

  it('switches off one output and keeps the others', async () => {
    const { beacon, getDevice } = await startBeacon();

    beacon.updateConfiguration({ isWhistleEnabled: false });
    await flushPromises();

    expect(getDevice()).toMatchObject({ ...RUNNING, playbackTitle: null });
  });

  it('keeps one entry on a peer when the mesh output is switched off and on', async () => {
    const { beacon, peer } = await startBeacon({}, 2);

    beacon.updateConfiguration({ isBroadcastEnabled: false });
    beacon.updateConfiguration({ isBroadcastEnabled: true });
    await advanceSeconds(3);

    expect(getInboxEntries(peer)).toHaveLength(1);
  });

  it('clears its mesh switch when another screen stops the broadcast', async () => {
    const { phone, beacon } = await startBeacon();

    phone.services.broadcast.stopBroadcast();

    expect(beacon.store.getState().plan.isBroadcastEnabled).toBe(false);
  });

  it.each(['mesh', 'qr', 'acoustic'])('broadcasts "Injured" after it was sent by %s', async (channel) => {
    const { phone, peer } = await startBeacon({}, 2);

    phone.services.sender.sendMessage(channel, 'Injured');
    await advanceSeconds(3);

    expect(getInboxEntries(peer)).toMatchObject([{ text: 'Injured' }]);
  });

  it.each(['mesh', 'qr', 'acoustic'])('stops when "Safe" is sent by %s', async (channel) => {
    const { phone, beacon, getDevice } = await startBeacon();

    phone.services.sender.sendMessage(channel, 'Safe');
    await flushPromises();

    expect([beacon.store.getState().plan, getDevice().torchPattern]).toEqual([null, null]);
    expect(getDevice().playbackTitle).not.toBe('Rescue whistle');
  });

  it('releases every device on stopBeacon', async () => {
    const { beacon, getDevice } = await startBeacon();

    beacon.stopBeacon();
    await advanceSeconds(1);

    expect(getDevice()).toMatchObject({
      torchPattern: null,
      playbackTitle: null,
      isKeptAwake: false,
      isGpsRunning: false,
      volume: 0.5,
    });
  });
});

describe('with another lease on its device', () => {
  it('keeps its switches on', async () => {
    const { phone, beacon } = await startBeacon();

    phone.services.torch.pauseTorch();
    phone.services.sound.startSound(CPR);

    expect(beacon.store.getState()).toMatchObject({
      plan: { isLightEnabled: true, isWhistleEnabled: true },
      lightStatus: 'paused',
      whistleStatus: 'paused',
    });
  });

  it('resumes when that lease is released', async () => {
    const { phone, getDevice } = await startBeacon();
    phone.services.light.startLight(LANTERN);
    phone.services.sound.startSound(CPR);
    await advanceSeconds(1);

    phone.services.light.stopLight();
    phone.services.sound.stopSound();
    await flushPromises();

    expect(getDevice()).toMatchObject(RUNNING);
  });

  it('does not resume after stopBeacon', async () => {
    const { phone, beacon, getDevice } = await startBeacon();
    phone.services.light.startLight(LANTERN);
    beacon.stopBeacon();

    phone.services.light.stopLight();
    await flushPromises();

    expect(getDevice().torchPattern).toBeNull();
  });

  it('does not reacquire the device when its rhythm changes', async () => {
    const { phone, beacon, getDevice } = await startBeacon();
    await phone.services.acousticListener.startListening();

    beacon.updateConfiguration({ isPowerSavingEnabled: true });
    await advanceSeconds(15);

    expect(getDevice()).toMatchObject({ isMicrophoneOpen: true, playbackTitle: null });
  });
});

describe('after a restart', () => {
  async function resumeAfterRestart(phone) {
    phone.restartApp();
    phone.services.beacon.resumeBeacon();
    await advanceSeconds(3);
  }

  it.each([
    [{ isLightEnabled: false }, { ...RUNNING, torchPattern: null }],
    [{ isWhistleEnabled: false }, { ...RUNNING, playbackTitle: null }],
    [{ isPowerSavingEnabled: true }, { torchPattern: { durationsMs: ALPINE_DISTRESS_PATTERN } }],
  ])('resumes with the saved switch %j', async (changes, expectedDevice) => {
    const { phone, beacon, getDevice } = await startBeacon();
    beacon.updateConfiguration(changes);

    await resumeAfterRestart(phone);

    expect(getDevice()).toMatchObject(expectedDevice);
  });

  it('resumes lit when the app was killed while the scanner paused the torch', async () => {
    const { phone, getDevice } = await startBeacon();
    phone.services.torch.pauseTorch();

    await resumeAfterRestart(phone);

    expect(getDevice()).toMatchObject(RUNNING);
  });

  it('continues the same incident', async () => {
    const { phone, peer } = await startBeacon({}, 2);

    await resumeAfterRestart(phone);

    expect(getInboxEntries(peer)).toHaveLength(1);
  });

  it.each([
    ['stopBeacon', ({ services }) => services.beacon.stopBeacon()],
    ['the expiry of the incident', () => jest.setSystemTime(Date.now() + 31 * 24 * 3_600_000)],
  ])('is not interrupted after %s', async (_name, endBeacon) => {
    const { phone } = await startBeacon();
    phone.device.setState({ appStatus: 'background' });
    endBeacon(phone);

    phone.restartApp();

    expect(phone.services.beacon.store.getState().isInterrupted).toBe(false);
  });
});
