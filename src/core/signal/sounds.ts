import { SECOND_MS } from '../time';
import { CPR_PATTERNS, SWAP_INTERVAL_MS } from './cpr';
import { ALPINE_DISTRESS_PATTERN, MORSE_SOS_PATTERN } from './distressPatterns';
import { createPeriodicRenderer, createTransientRenderer, type SoundDefinition } from './synthesis';
import {
  createAlternatingTones,
  createLinearSweep,
  createModulatedTone,
  createOddHarmonics,
  createPartialSum,
  createTone,
} from './waveforms';

export const FREE_SOUND_IDS = [
  'rescue-whistle',
  'alpine-distress',
  'morse-sos',
  'personal-alarm',
  'siren',
  'low-horn',
  'high-frequency-alert',
  'cpr-pacer',
] as const;
export const PRO_SOUND_IDS = ['bear-bell', 'animal-deterrent'] as const;
export const SOUND_IDS = [...FREE_SOUND_IDS, ...PRO_SOUND_IDS] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** For a pattern that ends in a silence long enough to hide a gap at the loop point. */
const SHORT_LOOP_MS = SECOND_MS;
/** For a sound in which that gap is audible. */
const LONG_LOOP_MS = 20 * SECOND_MS;

const ALARM_SWEEP_MS = 240;
const SIREN_CYCLE_MS = 4000;

const renderWhistle = createPeriodicRenderer(
  createModulatedTone({ centerHz: 3000, deviationHz: 150, rateHz: 30 }),
  100,
);

const BELL_WAVEFORM = createPartialSum([
  { frequencyHz: 2350, amplitude: 1, decaySeconds: 0.16 },
  // Beats against the first partial, as the split mode of a cast bell does.
  { frequencyHz: 2361, amplitude: 0.4, decaySeconds: 0.16 },
  { frequencyHz: 3870, amplitude: 0.6, decaySeconds: 0.09 },
  { frequencyHz: 6240, amplitude: 0.35, decaySeconds: 0.05 },
]);

export const SOUNDS: Record<SoundId, SoundDefinition> = {
  'rescue-whistle': {
    pattern: [2000, 1000, 2000, 1000, 2000, 12_000],
    renderPulse: renderWhistle,
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'alpine-distress': {
    pattern: ALPINE_DISTRESS_PATTERN,
    renderPulse: renderWhistle,
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'morse-sos': {
    pattern: MORSE_SOS_PATTERN,
    renderPulse: createPeriodicRenderer(createTone(2500), 20),
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'personal-alarm': {
    pattern: [ALARM_SWEEP_MS, 10],
    renderPulse: createTransientRenderer(createLinearSweep(2000, 3500, ALARM_SWEEP_MS)),
    minLoopDurationMs: LONG_LOOP_MS,
  },
  siren: {
    pattern: [SIREN_CYCLE_MS],
    renderPulse: createPeriodicRenderer(
      createModulatedTone({ centerHz: 1850, deviationHz: 950, rateHz: SECOND_MS / SIREN_CYCLE_MS }),
      SIREN_CYCLE_MS,
    ),
    minLoopDurationMs: LONG_LOOP_MS,
  },
  'low-horn': {
    pattern: [2000, 8000],
    renderPulse: createPeriodicRenderer(createOddHarmonics(520, 6), 25),
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'high-frequency-alert': {
    pattern: [2000, 1000],
    renderPulse: createPeriodicRenderer(createAlternatingTones(3500, 4500, 250), 500),
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'cpr-pacer': {
    pattern: CPR_PATTERNS['hands-only'],
    renderPulse: createTransientRenderer(createTone(1500)),
    minLoopDurationMs: SWAP_INTERVAL_MS,
  },
  'bear-bell': {
    pattern: [440, 120, 440, 230, 160, 20, 440, 90, 440, 310, 440, 140, 160, 30, 440, 700],
    renderPulse: createTransientRenderer(BELL_WAVEFORM),
    minLoopDurationMs: SHORT_LOOP_MS,
  },
  'animal-deterrent': {
    pattern: [700, 150, 200, 100, 200, 900, 1100, 350, 200, 1400, 700, 100, 200, 2100],
    // Modulation at 70 Hz is perceived as roughness.
    renderPulse: createPeriodicRenderer(
      createModulatedTone({ centerHz: 2700, deviationHz: 1500, rateHz: 70 }),
      100,
    ),
    minLoopDurationMs: SHORT_LOOP_MS,
  },
};
