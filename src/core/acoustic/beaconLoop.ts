import { getPeriodMs, getPulses, type Pattern } from '../signal/pattern';
import { SOUNDS } from '../signal/sounds';
import { SECOND_MS } from '../time';
import {
  FRAME_GAP_MS,
  MAX_DECODING_DELAY_MS,
  PLAYBACK_RATE_HZ,
  type Transmission,
} from './encodeTransmission';
import { getStatusFrameTones, STATUS_FRAME_DURATION_MS } from './status/statusFrame';
import { advanceAges, encodeStatusPayload, type Status } from './status/statusPayload';
import { synthesizeTones } from './synthesizeTones';

/** `alpine-distress` is the battery-saving pattern, and `short-whistle` the one for a critically low battery. */
export type BeaconWhistleId = 'rescue-whistle' | 'alpine-distress' | 'short-whistle';

const WHISTLE_PATTERNS: Record<BeaconWhistleId, Pattern> = {
  'rescue-whistle': SOUNDS['rescue-whistle'].pattern,
  'alpine-distress': SOUNDS['alpine-distress'].pattern,
  'short-whistle': [800, 1000, 800, 1000, 800, 12_000],
};

/** The minimum silence per period, which lets the user listen for rescuers. */
const MIN_SILENCE_MS = 10_050;

/** One period of the beacon's sound: the whistle's blasts, the status frame, then silence. */
export interface BeaconLoop {
  /** The status frame is the last on interval. */
  pattern: Pattern;
  /** Equal for two loops exactly when their samples are equal. */
  contentKey: string;
  renderClip: (sampleRateHz?: number) => Transmission;
}

/** The frame takes the start of the whistle's final silence, which grows only if too little would remain. */
export function getBeaconPattern(whistleId: BeaconWhistleId): Pattern {
  const pattern = WHISTLE_PATTERNS[whistleId];
  const remainingSilenceMs = (pattern.at(-1) ?? 0) - FRAME_GAP_MS - STATUS_FRAME_DURATION_MS;
  return [
    ...pattern.slice(0, -1),
    FRAME_GAP_MS,
    STATUS_FRAME_DURATION_MS,
    Math.max(MIN_SILENCE_MS, remainingSilenceMs),
  ];
}

/**
 * Renders nothing until `renderClip` is called. The ages in `status` are those at the start of the period, and
 * the loop is valid for that period only: call this again before each one, and compare `contentKey`.
 * Without a `status` the frame's interval is silent.
 */
export function createBeaconLoop(whistleId: BeaconWhistleId, status: Status | null): BeaconLoop {
  const pattern = getBeaconPattern(whistleId);
  const frameEndMs = getPeriodMs(pattern.slice(0, -1));
  const sentStatus = status && advanceAges(status, frameEndMs + MAX_DECODING_DELAY_MS);

  function renderClip(sampleRateHz: number = PLAYBACK_RATE_HZ): Transmission {
    const getSampleIndex = (timeMs: number): number => Math.round((timeMs * sampleRateHz) / SECOND_MS);
    const samples = new Int16Array(getSampleIndex(getPeriodMs(pattern)));
    const { renderPulse } = SOUNDS['rescue-whistle'];
    for (const { startMs, durationMs } of getPulses(WHISTLE_PATTERNS[whistleId])) {
      samples.set(renderPulse(durationMs, sampleRateHz), getSampleIndex(startMs));
    }
    if (!sentStatus) return { samples, sampleRateHz };
    const frameSamples = synthesizeTones(getStatusFrameTones(sentStatus), sampleRateHz);
    samples.set(frameSamples, getSampleIndex(frameEndMs - STATUS_FRAME_DURATION_MS));
    return { samples, sampleRateHz };
  }

  return {
    pattern,
    contentKey: `${whistleId}:${sentStatus ? encodeStatusPayload(sentStatus) : ''}`,
    renderClip,
  };
}
