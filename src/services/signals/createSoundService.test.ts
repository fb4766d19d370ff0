import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { createPlaybackClient } from '../../../test/support/startPlayback';
import { addLatency, startSignals } from '../../../test/support/startSignals';

const SIREN = { kind: 'sound', id: 'siren' };
const MORSE = { kind: 'sound', id: 'morse-sos' };
const HANDS_ONLY_CPR = { kind: 'cpr', mode: 'hands-only' };
const CPR_30_2 = { kind: 'cpr', mode: '30:2' };

async function startPlaying(signal, inputs = {}) {
  const app = startSignals(createTestHardware(inputs));
  app.sound.startSound(signal);
  await flushPromises();
  return app;
}

describe('starting and stopping', () => {
  it('loops a sound under its name', async () => {
    const { sound, hardware } = await startPlaying(SIREN);

    expect(hardware.playbackRequests).toMatchObject([{ title: 'Siren', isLooping: true }]);
    expect(sound.store.getState().session).toMatchObject({ signal: SIREN, status: 'playing' });
  });

  it('announces the start and the stop', async () => {
    const { sound, getAnnouncements } = await startPlaying(MORSE);

    sound.stopSound();

    expect(getAnnouncements()).toEqual(['Morse SOS is playing.', 'Morse SOS has stopped.']);
  });

  it('plays only the last of several quick starts', async () => {
    const { sound, hardware } = startSignals();

    for (const id of ['rescue-whistle', 'morse-sos', 'low-horn']) sound.startSound({ kind: 'sound', id });
    await flushPromises();

    expect(hardware.playbackRequests.map((request) => request.title)).toEqual(['Low horn']);
  });

  it('keeps the volume raised between two sounds', async () => {
    const { sound, device } = await startPlaying(MORSE);
    const volumes = new Set();
    device.subscribe((state) => volumes.add(state.volume));

    sound.startSound(HANDS_ONLY_CPR);
    await flushPromises();

    expect([...volumes]).toEqual([1]);
  });

  it('restores the original volume after switching sounds', async () => {
    const { sound, device } = await startPlaying(MORSE, { volume: 0.2 });
    sound.startSound(HANDS_ONLY_CPR);
    await flushPromises();

    sound.stopSound();
    await flushPromises();

    expect(device.getState()).toMatchObject({ playbackTitle: null, volume: 0.2, isKeptAwake: false });
  });

  it('continues in the background', async () => {
    const { device } = await startPlaying(MORSE);

    device.setState({ appStatus: 'background' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.getState()).toMatchObject({ playbackTitle: 'Morse SOS', volume: 1 });
  });

  it('ends the session when another client takes over', async () => {
    const { sound, audio } = await startPlaying(MORSE);

    audio.acquireMicrophone({ onSamples: jest.fn(), onFailure: jest.fn(), onTakeover: jest.fn() });

    expect(sound.store.getState().session).toBeNull();
  });
});

describe('getElapsedMs', () => {
  it('counts across loops without being read in between', async () => {
    const { sound } = await startPlaying(MORSE);

    await jest.advanceTimersByTimeAsync(100_123);

    expect(sound.getElapsedMs()).toBeCloseTo(100_123);
  });

  it('excludes the latency of the player', async () => {
    const { sound, ports } = startSignals();
    ports.audioOutput.startPlayback = addLatency(ports.audioOutput.startPlayback, 200);

    sound.startSound(HANDS_ONLY_CPR);
    await jest.advanceTimersByTimeAsync(1000);

    expect(sound.getElapsedMs()).toBe(800);
  });

  it('is constant during a call', async () => {
    const { sound, device } = await startPlaying(MORSE);
    await jest.advanceTimersByTimeAsync(1000);

    device.setState({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(sound.getElapsedMs()).toBe(1000);
  });

  it('paces CPR from the clock when audio fails', async () => {
    const { sound, ports } = startSignals();
    ports.audioOutput.startPlayback = () => Promise.reject(new Error('no audio device'));

    sound.startSound(HANDS_ONLY_CPR);
    await jest.advanceTimersByTimeAsync(9000);

    expect([sound.store.getState().session.status, sound.getElapsedMs()]).toEqual(['unavailable', 9000]);
  });

  it('paces CPR from the clock during a call', async () => {
    const { sound, device } = await startPlaying(HANDS_ONLY_CPR);
    await jest.advanceTimersByTimeAsync(1000);

    device.setState({ isCallActive: true });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(sound.getElapsedMs()).toBe(21_000);
  });

  it.each([0, 1200])(
    'keeps the 30:2 count and seeks to it after a call that began at %i ms',
    async (callStartMs) => {
      const { sound, device } = await startPlaying(CPR_30_2, { isCallActive: callStartMs === 0 });
      await jest.advanceTimersByTimeAsync(callStartMs);
      device.setState({ isCallActive: true });
      await jest.advanceTimersByTimeAsync(9500);

      device.setState({ isCallActive: false });
      await jest.advanceTimersByTimeAsync(2500);

      expect([sound.getElapsedMs(), device.getState().playbackTitle]).toEqual([
        callStartMs + 12_000,
        'CPR pacer',
      ]);
    },
  );

  it('keeps the CPR count while another client has the audio device', async () => {
    const { sound, audio, device } = await startPlaying(CPR_30_2);
    const lease = audio.acquirePlayback(createPlaybackClient());
    await jest.advanceTimersByTimeAsync(7000);

    lease.release();
    await jest.advanceTimersByTimeAsync(1000);

    expect([sound.getElapsedMs(), device.getState().playbackTitle]).toEqual([8000, 'CPR pacer']);
  });
});

describe('changing the CPR mode', () => {
  it('restarts the count and keeps the start time', async () => {
    const { sound } = await startPlaying(HANDS_ONLY_CPR);
    const { startedAtMonotonicMs } = sound.store.getState().session;
    await jest.advanceTimersByTimeAsync(5000);

    sound.startSound({ kind: 'cpr', mode: '30:2' });
    await flushPromises();

    expect(sound.getElapsedMs()).toBe(0);
    expect(sound.store.getState().session).toMatchObject({ signal: { mode: '30:2' }, startedAtMonotonicMs });
  });

  it('keeps the count when the mode is the same', async () => {
    const { sound } = await startPlaying({ kind: 'sound', id: 'cpr-pacer' });
    await jest.advanceTimersByTimeAsync(5000);

    sound.startSound(HANDS_ONLY_CPR);

    expect(sound.getElapsedMs()).toBe(5000);
  });
});

describe('tone and metronome', () => {
  it.each([
    { kind: 'tone', frequencyHz: 4000 },
    { kind: 'metronome', tempoBpm: 120 },
  ])("plays %j at the user's volume", async (signal) => {
    const { sound, device } = await startPlaying(MORSE);

    sound.startSound(signal);
    await flushPromises();

    expect(device.getState().volume).toBe(0.5);
  });

  it('renders only the last of several quick adjustments', async () => {
    const { sound, hardware } = await startPlaying({ kind: 'metronome', tempoBpm: 100 });

    for (const tempoBpm of [80, 60, 20]) sound.startSound({ kind: 'metronome', tempoBpm });
    await jest.advanceTimersByTimeAsync(1000);

    const hasBeatAtOneSecond = hardware.playbackRequests.map(({ clip }) =>
      clip.samples.subarray(24_000, 48_000).some((sample) => sample !== 0),
    );
    expect(hasBeatAtOneSecond).toEqual([true, false]);
  });

  it('discards a pending adjustment on stop', async () => {
    const { sound, device } = await startPlaying({ kind: 'tone', frequencyHz: 440 });
    sound.startSound({ kind: 'tone', frequencyHz: 880 });

    sound.stopSound();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getState().playbackTitle).toBeNull();
  });
});
