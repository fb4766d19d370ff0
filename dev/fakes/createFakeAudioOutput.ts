import type { AudioOutput, Playback, PlaybackRequest } from '../../src/ports/AudioOutput';
import type { CancelTimer, Clock } from '../../src/ports/Clock';
import { type FakeDevice, subscribeToDeviceValue } from './fakeDevice';

/** Emits the clip from `positionMs` and returns the function that stops it. */
export type FakeLoudspeaker = (request: PlaybackRequest, positionMs: number) => () => void;

/** `isCallActive` interrupts playback. As on a phone, it continues only after a call to `resume`. */
export function createFakeAudioOutput(
  device: FakeDevice,
  clock: Clock,
  emitClip: FakeLoudspeaker,
): AudioOutput {
  function startPlayback(initialRequest: PlaybackRequest): Playback {
    let request = initialRequest;
    const getDurationMs = (): number => (request.clip.samples.length / request.clip.sampleRateHz) * 1000;
    let pausedPositionMs = 0;
    let activeRun: {
      originMonotonicMs: number;
      stopEmission: () => void;
      cancelFinish?: CancelTimer;
    } | null = null;

    function getPositionMs(): number {
      if (!activeRun) return pausedPositionMs;
      const elapsedMs = clock.getMonotonicMs() - activeRun.originMonotonicMs;
      return request.isLooping ? elapsedMs % getDurationMs() : Math.min(elapsedMs, getDurationMs());
    }

    function pausePlayback(): void {
      pausedPositionMs = getPositionMs();
      activeRun?.stopEmission();
      activeRun?.cancelFinish?.();
      activeRun = null;
      device.setState({ playbackTitle: null });
    }

    function continuePlayback(): void {
      activeRun = {
        originMonotonicMs: clock.getMonotonicMs() - pausedPositionMs,
        stopEmission: emitClip(request, pausedPositionMs),
      };
      if (!request.isLooping) {
        activeRun.cancelFinish = clock.startTimeout(() => {
          pausePlayback();
          request.onEvent('finished');
        }, getDurationMs() - pausedPositionMs);
      }
      device.setState({ playbackTitle: request.title });
    }

    function moveToPosition(positionMs: number): void {
      pausedPositionMs = positionMs;
      if (!activeRun) return;
      activeRun.stopEmission();
      activeRun.cancelFinish?.();
      continuePlayback();
    }

    const unsubscribe = subscribeToDeviceValue(device, 'isCallActive', (isCallActive) => {
      if (!isCallActive || !activeRun) return;
      pausePlayback();
      request.onEvent('interrupted');
    });
    continuePlayback();

    return {
      getPositionMs,
      seekTo: (positionMs) => {
        moveToPosition(positionMs);
        return Promise.resolve();
      },
      replaceClip: (clip) => {
        request = { ...request, clip };
        moveToPosition(0);
      },
      resume: () => {
        if (activeRun || device.getState().isCallActive) return;
        continuePlayback();
        request.onEvent('resumed');
      },
      stop: () => {
        unsubscribe();
        if (activeRun) pausePlayback();
      },
    };
  }

  function isBlockedByCall(): boolean {
    return device.getState().platform === 'android' && device.getState().isCallActive;
  }

  return {
    isBlockedByCall,
    startPlayback: (request) =>
      device.getState().isCallActive && !(isBlockedByCall() && request.isCallIgnored)
        ? Promise.reject(new Error('a call holds the audio device'))
        : Promise.resolve(startPlayback(request)),
  };
}
