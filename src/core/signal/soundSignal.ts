import { clampToRange } from '../numberRange';
import { MINUTE_MS, SECOND_MS } from '../time';
import { BEAT_DURATION_MS, CPR_PATTERNS, type CprMode, getSwapBeatTimesMs } from './cpr';
import type { Pattern } from './pattern';
import { type SoundId, SOUNDS } from './sounds';
import {
  createPeriodicRenderer,
  createTransientRenderer,
  renderLoop,
  SAMPLE_RATE_HZ,
  type SoundDefinition,
} from './synthesis';
import { METRONOME_TEMPO_RANGE_BPM, TONE_FREQUENCY_RANGE_HZ } from './toneRanges';
import { createPartialSum, createTone } from './waveforms';

export type SoundSignal =
  | { kind: 'sound'; id: SoundId }
  | { kind: 'cpr'; mode: CprMode }
  | { kind: 'tone'; frequencyHz: number }
  | { kind: 'metronome'; tempoBpm: number };

const TONE_LOOP_MS = 30 * SECOND_MS;
const CLICK_DURATION_MS = 40;
const CLICK_WAVEFORM = createPartialSum([{ frequencyHz: 1800, amplitude: 1, decaySeconds: 0.012 }]);
/** An octave above the other beats. Only the pitch differs, so the cue cannot disturb the rhythm. */
const SWAP_BEAT_WAVEFORM = createTone(3000);

/** Rounds and clamps a frequency or tempo, and represents the `cpr-pacer` sound as hands-only CPR. */
export function normalizeSignal(signal: SoundSignal): SoundSignal {
  switch (signal.kind) {
    case 'sound':
      return signal.id === 'cpr-pacer' ? { kind: 'cpr', mode: 'hands-only' } : signal;
    case 'cpr':
      return signal;
    case 'tone':
      return {
        ...signal,
        frequencyHz: Math.round(clampToRange(signal.frequencyHz, TONE_FREQUENCY_RANGE_HZ)),
      };
    case 'metronome':
      return { ...signal, tempoBpm: Math.round(clampToRange(signal.tempoBpm, METRONOME_TEMPO_RANGE_BPM)) };
  }
}

/** CPR in either mode is `cpr-pacer`. */
export function getSignalId(signal: SoundSignal): SoundId | 'tone' | 'metronome' {
  if (signal.kind === 'sound') return signal.id;
  return signal.kind === 'cpr' ? 'cpr-pacer' : signal.kind;
}

/** Practice signals are played close to the ear for minutes, so they keep the user's volume. */
export function isPracticeSignal(signal: SoundSignal): boolean {
  return signal.kind === 'tone' || signal.kind === 'metronome';
}

function getDefinition(signal: SoundSignal): SoundDefinition {
  switch (signal.kind) {
    case 'sound':
      return SOUNDS[signal.id];
    case 'cpr':
      return { ...SOUNDS['cpr-pacer'], pattern: CPR_PATTERNS[signal.mode] };
    case 'tone':
      return {
        pattern: [SECOND_MS],
        // One second contains whole cycles of any integer frequency.
        renderPulse: createPeriodicRenderer(createTone(signal.frequencyHz), SECOND_MS),
        minLoopDurationMs: TONE_LOOP_MS,
      };
    case 'metronome':
      return {
        pattern: [CLICK_DURATION_MS, MINUTE_MS / signal.tempoBpm - CLICK_DURATION_MS],
        renderPulse: createTransientRenderer(CLICK_WAVEFORM),
        minLoopDurationMs: MINUTE_MS,
      };
  }
}

export function getSignalPattern(signal: SoundSignal): Pattern {
  return getDefinition(normalizeSignal(signal)).pattern;
}

function writeSwapBeats(loop: Int16Array, mode: CprMode): void {
  const beat = createTransientRenderer(SWAP_BEAT_WAVEFORM)(BEAT_DURATION_MS);
  for (const startMs of getSwapBeatTimesMs(mode)) loop.set(beat, (startMs * SAMPLE_RATE_HZ) / SECOND_MS);
}

/** Returns a loop of mono 16-bit PCM. */
export function renderSignal(signal: SoundSignal): { samples: Int16Array; sampleRateHz: number } {
  const normalizedSignal = normalizeSignal(signal);
  const samples = renderLoop(getDefinition(normalizedSignal));
  if (normalizedSignal.kind === 'cpr') writeSwapBeats(samples, normalizedSignal.mode);
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}
