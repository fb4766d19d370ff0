import { createPhoneChain, type TestPhoneOptions } from '../../test/support/createTestPhone';
import { getInboxEntries } from '../../test/support/phoneQueries';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from '../core/signal/distressPatterns';

async function startBeacon(options: TestPhoneOptions = {}) {
  const [phone, neighbour] = createPhoneChain(2, options);
  await jest.advanceTimersByTimeAsync(100);
  phone.services.beacon.startBeacon();
  await jest.advanceTimersByTimeAsync(3000);
  return { phone, neighbour, beacon: phone.services.beacon, getDevice: phone.device.getState };
}

describe('startBeacon', () => {
  it('plays Morse on the torch', async () => {
    const { getDevice } = await startBeacon();

    expect(getDevice().torchPattern?.durationsMs).toEqual(MORSE_SOS_PATTERN);
  });

  it('plays the rescue whistle at full volume', async () => {
    const { getDevice } = await startBeacon();

    expect(getDevice()).toMatchObject({ playbackTitle: 'Rescue whistle', volume: 1 });
  });

  it('broadcasts an SOS with the location', async () => {
    const { neighbour } = await startBeacon();

    expect(getInboxEntries(neighbour)).toMatchObject([
      { text: 'SOS – need help', location: { lat: 46.55832 } },
    ]);
  });

  it('keeps a call for help that is already being broadcast', async () => {
    const [phone] = createPhoneChain(1);
    phone.services.sender.sendMessage('mesh', 'Injured');

    phone.services.beacon.startBeacon();

    expect(phone.services.broadcast.store.getState().activeBroadcast?.text).toBe('Injured');
  });

  it('turns the mesh on for a call for help that is already being broadcast', () => {
    const [{ services }] = createPhoneChain(1);
    services.sender.sendMessage('mesh', 'Injured');
    services.settings.updateSettings({ meshEnabled: false });

    services.beacon.startBeacon();

    expect(services.settings.store.getState().meshEnabled).toBe(true);
  });

  it('runs light and whistle when every permission is refused', async () => {
    const { getDevice } = await startBeacon({ permissionAnswer: 'refused' });

    expect(getDevice()).toMatchObject({ playbackTitle: 'Rescue whistle', torchPattern: expect.any(Object) });
  });

  it('broadcasts when neither torch nor audio is available', async () => {
    const { neighbour } = await startBeacon({ hasTorch: false, isCallActive: true });

    expect(getInboxEntries(neighbour)).toHaveLength(1);
  });

  it('broadcasts when the disk is full', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    phone.device.setState({ isDiskFull: true });

    phone.services.beacon.startBeacon();
    await jest.advanceTimersByTimeAsync(3000);

    expect(getInboxEntries(neighbour)).toHaveLength(1);
  });
});

describe('a running beacon', () => {
  it('moves the light to the screen when the platform withdraws the torch', async () => {
    const { phone, beacon } = await startBeacon();

    phone.device.setState({ hasTorch: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(beacon.store.getState().session?.lightOutput).toBe('screen');
  });

  it('resumes the whistle after a call', async () => {
    const { phone, getDevice } = await startBeacon();
    phone.device.setState({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(30_000);

    phone.device.setState({ isCallActive: false });
    await jest.advanceTimersByTimeAsync(2000);

    expect(getDevice().playbackTitle).toBe('Rescue whistle');
  });

  it('switches off one output and keeps the others', async () => {
    const { beacon, getDevice } = await startBeacon();

    beacon.setWhistleEnabled(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice()).toMatchObject({ playbackTitle: null, torchPattern: expect.any(Object) });
  });

  it('keeps one entry on other phones when the mesh output is switched off and on', async () => {
    const { beacon, neighbour } = await startBeacon();

    beacon.setBroadcastEnabled(false);
    beacon.setBroadcastEnabled(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getInboxEntries(neighbour)).toHaveLength(1);
  });

  it('stops sending the location when its switch is turned off', async () => {
    const { phone } = await startBeacon();

    phone.services.sender.setLocationIncluded(false);

    expect(phone.services.broadcast.store.getState().activeBroadcast?.location).toBeNull();
  });

  it('sends the location once its switch is turned on', async () => {
    const [phone, neighbour] = createPhoneChain(2);
    await phone.services.location.requestPermission();
    phone.services.sender.setLocationIncluded(false);
    phone.services.beacon.startBeacon();

    phone.services.sender.setLocationIncluded(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getInboxEntries(neighbour)).toMatchObject([{ location: { lat: 46.55832 } }]);
  });
});

describe('after another client took its device', () => {
  const LANTERN = { mode: 'torch', isScreenEnabled: false, isTorchEnabled: true } as const;

  it('the light returns when that client stops', async () => {
    const { phone, getDevice } = await startBeacon();
    phone.services.light.startLight(LANTERN);
    await jest.advanceTimersByTimeAsync(1000);

    phone.services.light.stopLight();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice().torchPattern?.durationsMs).toEqual(MORSE_SOS_PATTERN);
  });

  it('the light stays off if the beacon stopped meanwhile', async () => {
    const { phone, beacon, getDevice } = await startBeacon();
    phone.services.light.startLight(LANTERN);
    beacon.stopBeacon();

    phone.services.light.stopLight();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice().torchPattern).toBeNull();
  });

  it('the whistle returns when that client stops', async () => {
    const { phone, getDevice } = await startBeacon();

    phone.services.sender.sendMessage('acoustic', 'Lost');
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getDevice().playbackTitle).toBe('Rescue whistle');
  });

  it('the whistle does not interrupt that client', async () => {
    const { phone, getDevice } = await startBeacon();

    await phone.services.acousticListener.startListening();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getDevice()).toMatchObject({ isMicrophoneOpen: true, playbackTitle: null });
  });
});

it('does not restart a whistle that the user stopped on the Sounds screen', async () => {
  const { phone, getDevice } = await startBeacon();

  phone.services.sound.stopSound();
  await jest.advanceTimersByTimeAsync(5000);

  expect(getDevice().playbackTitle).toBeNull();
});

describe('setPowerSavingEnabled', () => {
  it('switches torch and whistle to the Alpine pattern', async () => {
    const { beacon, getDevice } = await startBeacon();

    beacon.setPowerSavingEnabled(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getDevice()).toMatchObject({
      playbackTitle: 'Alpine distress',
      torchPattern: { durationsMs: ALPINE_DISTRESS_PATTERN },
    });
  });

  it('leaves an output off that the user switched off', async () => {
    const { beacon, getDevice } = await startBeacon();
    beacon.setLightEnabled(false);

    beacon.setPowerSavingEnabled(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getDevice().torchPattern).toBeNull();
  });
});

it('leaves nothing on after stopBeacon', async () => {
  const { beacon, getDevice } = await startBeacon();

  beacon.stopBeacon();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getDevice()).toMatchObject({
    torchPattern: null,
    playbackTitle: null,
    isKeptAwake: false,
    isGpsRunning: false,
    volume: 0.5,
  });
});

describe('after a restart', () => {
  it('continues the elapsed time', async () => {
    const { phone, beacon } = await startBeacon();
    const startedAt = beacon.store.getState().session?.startedAt;
    phone.restartApp();

    phone.services.beacon.startBeacon();

    expect(phone.services.beacon.store.getState().session?.startedAt).toBe(startedAt);
  });

  it('resumes with the switches that the user had set', async () => {
    const { phone, beacon, getDevice } = await startBeacon();
    beacon.setWhistleEnabled(false);
    beacon.setPowerSavingEnabled(true);
    phone.restartApp();

    phone.services.beacon.resumeBeacon();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getDevice()).toMatchObject({
      playbackTitle: null,
      torchPattern: { durationsMs: ALPINE_DISTRESS_PATTERN },
    });
  });

  it('continues the same message', async () => {
    const { phone, neighbour } = await startBeacon();
    phone.restartApp();

    phone.services.beacon.startBeacon();
    await jest.advanceTimersByTimeAsync(3000);

    expect(getInboxEntries(neighbour)).toHaveLength(1);
  });

  it('offers nothing when the beacon had been stopped', async () => {
    const { phone, beacon } = await startBeacon();
    beacon.stopBeacon();

    phone.restartApp();

    expect(phone.services.beacon.store.getState().interruptedStartedAt).toBeNull();
  });
});

it('stops when the user sends "Safe"', async () => {
  const { phone, getDevice } = await startBeacon();

  phone.services.sender.sendMessage('mesh', 'Safe');
  await jest.advanceTimersByTimeAsync(1000);

  expect(getDevice()).toMatchObject({ torchPattern: null, playbackTitle: null });
});
