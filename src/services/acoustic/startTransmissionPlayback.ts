import { getScheduleDurationMs, renderFrames, scheduleFrames } from '../../core/acoustic/encodeTransmission';
import type { ToneSequence } from '../../core/acoustic/synthesizeTones';
import { clampToRange } from '../../core/numberRange';
import { SECOND_MS } from '../../core/time';
import type { AudioClip } from '../../ports/AudioOutput';
import type { Clock } from '../../ports/Clock';
import type { AudioService } from '../signals/createAudioService';

/** The volume rises shortly after playback starts. */
const LEADING_SILENCE_MS = 400;
const TRAILING_SILENCE_MS = 2000;
const POLL_INTERVAL_MS = 100;

/** The longest time from the end of one transmission to the start of the next. */
export const REPEAT_GAP_MS = LEADING_SILENCE_MS + TRAILING_SILENCE_MS;

interface PlaybackRequest {
  frames: readonly ToneSequence[];
  /** Shown on the lock screen. */
  title: string;
  /** `progress` is from 0 to 1 within the current transmission. */
  onProgress: (progress: number) => void;
  /** Called once after each transmission, when the loudspeaker's buffer has drained. */
  onCompleted: () => void;
  onTakeover: () => void;
}

export interface TransmissionPlayback {
  /** Starts again from the beginning. */
  replaceFrames: (frames: readonly ToneSequence[]) => void;
  stop: () => void;
}

function createPaddedClip(frames: readonly ToneSequence[]): AudioClip {
  const { samples, sampleRateHz } = renderFrames(frames);
  const samplesPerMs = sampleRateHz / SECOND_MS;
  const paddedSamples = new Int16Array(samples.length + REPEAT_GAP_MS * samplesPerMs);
  paddedSamples.set(samples, LEADING_SILENCE_MS * samplesPerMs);
  return { samples: paddedSamples, sampleRateHz };
}

/** Loops the frames until it is stopped, because a locked phone cannot start a new playback for each repeat. */
export function startTransmissionPlayback(
  { audio, clock }: { audio: Pick<AudioService, 'acquirePlayback'>; clock: Clock },
  { frames, title, onProgress, onCompleted, onTakeover }: PlaybackRequest,
): TransmissionPlayback {
  const clip = createPaddedClip(frames);
  const lease = audio.acquirePlayback({ clip, isLooping: true, title, isVolumeRaised: true, onTakeover });
  const cancelPolling = clock.startInterval(pollPosition, POLL_INTERVAL_MS);
  let durationMs = getScheduleDurationMs(scheduleFrames(frames));
  let phase: 'waiting' | 'playing' | 'draining' = 'waiting';

  function pollPosition(): void {
    if (phase === 'draining') {
      phase = 'waiting';
      onCompleted();
      return;
    }
    const positionMs = (lease.getPositionMs() ?? 0) - LEADING_SILENCE_MS;
    const progress = clampToRange(positionMs / durationMs, { min: 0, max: 1 });
    if (progress < 1) phase = 'playing';
    // The position is in the trailing silence, or is still that of a replaced clip.
    if (phase === 'waiting') return;
    if (progress === 1) phase = 'draining';
    onProgress(progress);
  }

  return {
    replaceFrames: (nextFrames) => {
      durationMs = getScheduleDurationMs(scheduleFrames(nextFrames));
      phase = 'waiting';
      lease.replaceClip(createPaddedClip(nextFrames));
    },
    stop: () => {
      cancelPolling();
      lease.release();
    },
  };
}
