import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { createPlaybackClient, startPlayback } from '../../../test/support/startPlayback';
import { addLatency, startSignals } from '../../../test/support/startSignals';

function createMicrophoneClient() {
  return { onSamples: jest.fn(), onStarted: jest.fn(), onFailure: jest.fn(), onTakeover: jest.fn() };
}

async function startWithMicrophonePermission() {
  const app = startSignals();
  await app.permissions.requestPermission('microphone');
  return app;
}

it('makes no audio, volume, microphone or torch call at launch', async () => {
  const hardware = createTestHardware();
  const ports = hardware.createPorts();
  const calls = [
    jest.spyOn(ports.audioOutput, 'startPlayback'),
    jest.spyOn(ports.microphone, 'startCapture'),
    jest.spyOn(ports.systemVolume, 'readVolume'),
    jest.spyOn(ports.systemVolume, 'setVolume'),
    jest.spyOn(ports.torch, 'hasTorch'),
  ];

  startSignals(hardware, ports);
  hardware.device.setState({ appStatus: 'background' });
  hardware.device.setState({ appStatus: 'active' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(calls.flatMap((call) => call.mock.calls)).toEqual([]);
});

describe('background timers', () => {
  it('run during playback', async () => {
    const { device } = await startPlayback();

    expect(device.getState().areBackgroundTimersEnabled).toBe(true);
  });

  it('run while a call prevents playback from starting', async () => {
    const { device } = await startPlayback({ isCallActive: true });

    expect(device.getState()).toMatchObject({ playbackTitle: null, areBackgroundTimersEnabled: true });
  });

  it('run after another playback takes over', async () => {
    const { audio, device } = await startPlayback();

    audio.acquirePlayback(createPlaybackClient());

    expect(device.getState().areBackgroundTimersEnabled).toBe(true);
  });

  it('stop on release', async () => {
    const { lease, device } = await startPlayback();

    lease.release();

    expect(device.getState().areBackgroundTimersEnabled).toBe(false);
  });

  it('do not prevent playback when they fail', async () => {
    const hardware = createTestHardware();
    const ports = hardware.createPorts();
    jest.spyOn(ports.backgroundTimers, 'setEnabled').mockRejectedValue(new Error('React context lost'));

    startSignals(hardware, ports).audio.acquirePlayback(createPlaybackClient());
    await flushPromises();

    expect(hardware.device.getState().playbackTitle).toBe('Clip');
  });
});

describe('playback', () => {
  it('plays at full volume and keeps the display awake', async () => {
    const { audio, device } = await startPlayback();

    expect(device.getState()).toMatchObject({ playbackTitle: 'Clip', volume: 1, isKeptAwake: true });
    expect(audio.store.getState()).toEqual({ playbackStatus: 'playing', volumeStatus: 'full' });
  });

  it('restores the device on release', async () => {
    const { lease, device } = await startPlayback({ volume: 0.3 });

    lease.release();
    await flushPromises();

    expect(device.getState()).toMatchObject({ playbackTitle: null, volume: 0.3, isKeptAwake: false });
  });

  it('releases the device when a clip finishes', async () => {
    const { client, device } = await startPlayback({}, { isLooping: false });

    await jest.advanceTimersByTimeAsync(1000);

    expect(client.onFinished).toHaveBeenCalledTimes(1);
    expect(device.getState()).toMatchObject({ volume: 0.5, isKeptAwake: false });
  });

  it('stops a player whose start resolves after the release', async () => {
    const { audio, ports, device } = startSignals();
    ports.audioOutput.startPlayback = addLatency(ports.audioOutput.startPlayback, 300);
    const lease = audio.acquirePlayback(createPlaybackClient());
    await jest.advanceTimersByTimeAsync(100);

    lease.release();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getState()).toMatchObject({ playbackTitle: null, volume: 0.5 });
  });

  it('ignores the release of a lease that was taken over', async () => {
    const { audio, lease, device } = await startPlayback();
    audio.acquirePlayback(createPlaybackClient({ title: 'Second' }));
    await flushPromises();

    lease.release();

    expect(device.getState().playbackTitle).toBe('Second');
  });

  it('resumes a suspended lease with the clip that was set meanwhile', async () => {
    const { audio, lease, hardware } = await startPlayback();
    const clip = { samples: new Int16Array(10), sampleRateHz: 8000 };
    const secondLease = audio.acquirePlayback(createPlaybackClient({ title: 'Second' }));
    lease.replaceClip(clip);

    secondLease.release();
    await flushPromises();

    expect(hardware.playbackRequests.at(-1)).toMatchObject({ title: 'Clip', clip });
  });

  it('resumes from its position after a call', async () => {
    const { lease, device } = await startPlayback();
    await jest.advanceTimersByTimeAsync(400);
    device.setState({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(29_500);

    device.setState({ isCallActive: false });
    await jest.advanceTimersByTimeAsync(600);

    expect(lease.getPositionMs()).toBe(500);
  });

  it('starts after the call during which it was requested', async () => {
    const { device } = await startPlayback({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(30_000);

    device.setState({ isCallActive: false });
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.getState()).toMatchObject({ playbackTitle: 'Clip', volume: 1 });
  });

  it('replaces a player that failed', async () => {
    const { audio, hardware } = await startPlayback();

    hardware.playbackRequests[0].onEvent('failed');
    await jest.advanceTimersByTimeAsync(2000);

    expect(hardware.playbackRequests).toHaveLength(2);
    expect(audio.store.getState().playbackStatus).toBe('playing');
  });

  it('does not report a player that failed while starting as playing', async () => {
    const { audio, ports } = startSignals();
    ports.audioOutput.startPlayback = async ({ onEvent }) => {
      onEvent('failed');
      return { stop: jest.fn() };
    };

    audio.acquirePlayback(createPlaybackClient());
    await flushPromises();

    expect(audio.store.getState().playbackStatus).toBe('unavailable');
  });

  it('restores the volume and the display when the player throws on stop', async () => {
    const { audio, ports, device } = startSignals();
    const stop = jest.fn(() => {
      throw new Error('player released');
    });
    ports.audioOutput.startPlayback = async () => ({ stop });
    const lease = audio.acquirePlayback(createPlaybackClient());
    await flushPromises();

    lease.release();
    await flushPromises();

    expect(device.getState()).toMatchObject({ volume: 0.5, isKeptAwake: false });
  });
});

describe('while Android reports a call', () => {
  const ANDROID_CALL = { platform: 'android', isCallActive: true };

  it('reports call-blocked', async () => {
    const { audio } = await startPlayback(ANDROID_CALL);

    expect(audio.store.getState().playbackStatus).toBe('call-blocked');
  });

  it('plays after playDespiteCall', async () => {
    const { audio, device } = await startPlayback(ANDROID_CALL);

    audio.playDespiteCall();
    await jest.advanceTimersByTimeAsync(5000);

    expect([device.getState().playbackTitle, audio.store.getState().playbackStatus]).toEqual([
      'Clip',
      'playing',
    ]);
  });

  it('pauses for the next call after playDespiteCall', async () => {
    const { audio, device } = await startPlayback(ANDROID_CALL);
    audio.playDespiteCall();
    await flushPromises();

    device.setState({ isCallActive: false });
    device.setState({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.getState().playbackTitle).toBeNull();
  });
});

describe('microphone', () => {
  it('delivers samples', async () => {
    const { audio, hardware } = await startWithMicrophonePermission();
    const client = createMicrophoneClient();
    audio.acquireMicrophone(client);
    await flushPromises();

    hardware.feedMicrophone(Float32Array.of(0.5), 48_000);

    expect(client.onSamples.mock.calls).toEqual([[Float32Array.of(0.5), 48_000]]);
  });

  it('reports a capture that cannot start', async () => {
    const client = createMicrophoneClient();

    startSignals().audio.acquireMicrophone(client);
    await flushPromises();

    expect(client.onFailure).toHaveBeenCalledTimes(1);
  });

  it('takes the device over from playback', async () => {
    const { audio, client, device, permissions } = await startPlayback();
    await permissions.requestPermission('microphone');

    audio.acquireMicrophone(createMicrophoneClient());
    await flushPromises();

    expect(client.onTakeover).toHaveBeenCalledTimes(1);
    expect(device.getState()).toMatchObject({ playbackTitle: null, isMicrophoneOpen: true, volume: 0.5 });
  });

  it('closes before playback starts, even while it is still opening', async () => {
    const { audio, ports, device } = await startWithMicrophonePermission();
    ports.microphone.startCapture = addLatency(ports.microphone.startCapture, 300);
    const overlaps = [];
    device.subscribe((state) => overlaps.push(state.isMicrophoneOpen && state.playbackTitle !== null));
    audio.acquireMicrophone(createMicrophoneClient());
    await jest.advanceTimersByTimeAsync(100);

    audio.acquirePlayback(createPlaybackClient());
    await jest.advanceTimersByTimeAsync(300);

    expect(overlaps).not.toContain(true);
    expect(device.getState()).toMatchObject({ playbackTitle: 'Clip', isMicrophoneOpen: false });
  });
});
