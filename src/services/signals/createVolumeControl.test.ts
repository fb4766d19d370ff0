import { flushPromises } from '../../../test/support/advanceSeconds';
import { createPlaybackClient, startPlayback } from '../../../test/support/startPlayback';
import { startSignals } from '../../../test/support/startSignals';

describe('volume', () => {
  it('reports a volume that the platform leaves low', async () => {
    const { audio } = await startPlayback({ canSetVolume: false });

    expect(audio.store.getState().volumeStatus).toBe('low');
  });

  it('is not raised on an external route', async () => {
    const { audio, device } = await startPlayback({ audioRoute: 'external' });

    expect([device.getState().volume, audio.store.getState().volumeStatus]).toEqual([0.5, 'external']);
  });

  it('is not raised during a call', async () => {
    const { device } = await startPlayback({ isCallActive: true });

    await jest.advanceTimersByTimeAsync(5000);

    expect(device.getState().volume).toBe(0.5);
  });

  it('is restored when headphones connect', async () => {
    const { device } = await startPlayback();

    device.setState({ audioRoute: 'external' });
    await jest.advanceTimersByTimeAsync(500);

    expect(device.getState().volume).toBe(0.5);
  });

  it('is raised when headphones disconnect', async () => {
    const { device } = await startPlayback({ audioRoute: 'external' });

    device.setState({ audioRoute: 'loudspeaker' });
    await jest.advanceTimersByTimeAsync(500);

    expect(device.getState().volume).toBe(1);
  });

  it('is left unchanged on headphones that have their own volume', async () => {
    const { lease, device } = await startPlayback({ volume: 0.8 });

    device.setState({ audioRoute: 'external', volume: 0.2 });
    lease.release();
    await flushPromises();

    expect(device.getState().volume).toBe(0.2);
  });

  it('keeps the level that the user set during a signal', async () => {
    const { audio, device } = await startPlayback();

    device.setState({ volume: 0.4 });
    await jest.advanceTimersByTimeAsync(5000);

    expect([device.getState().volume, audio.store.getState().volumeStatus]).toEqual([0.4, 'low']);
  });

  it.each(['loudspeaker', 'external'])('stays at 40%% after a call on the %s route', async (audioRoute) => {
    const { device } = await startPlayback({ volume: 0.2 });
    device.setState({ volume: 0.4 });
    device.setState({ isCallActive: true, audioRoute });
    await jest.advanceTimersByTimeAsync(5000);

    device.setState({ isCallActive: false, audioRoute: 'loudspeaker' });
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.getState()).toMatchObject({ playbackTitle: 'Clip', volume: 0.4 });
  });

  it('is raised again for the next signal', async () => {
    const { audio, device } = await startPlayback();
    device.setState({ volume: 0.4 });

    audio.acquirePlayback(createPlaybackClient());
    await flushPromises();

    expect(device.getState().volume).toBe(1);
  });

  it('is restored at the launch after a crash', async () => {
    const { hardware, device } = await startPlayback({ volume: 0.3 });

    startSignals(hardware);
    await flushPromises();

    expect(device.getState().volume).toBe(0.3);
  });

  it('is restored when the disk is full', async () => {
    const { audio, device } = startSignals();
    device.setState({ isDiskFull: true });
    const lease = audio.acquirePlayback(createPlaybackClient());
    await flushPromises();
    const raisedVolume = device.getState().volume;

    lease.release();
    await flushPromises();

    expect([raisedVolume, device.getState().volume]).toEqual([1, 0.5]);
  });

  it('does not block playback when its adapter throws', async () => {
    const { audio, ports, device } = startSignals();
    ports.systemVolume.readVolume = () => Promise.reject(new Error('no audio manager'));

    audio.acquirePlayback(createPlaybackClient());
    await flushPromises();

    expect(device.getState().playbackTitle).toBe('Clip');
  });
});
