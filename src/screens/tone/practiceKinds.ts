import type { NumberRange } from '../../core/numberRange';
import { type ParsedNumber, parseFrequencyHz, parseTempoBpm } from '../../core/signal/numberInput';
import type { SoundSignal } from '../../core/signal/soundSignal';
import {
  listFrequenciesHz,
  listTemposBpm,
  METRONOME_TEMPO_RANGE_BPM,
  TONE_FREQUENCY_RANGE_HZ,
} from '../../core/signal/toneRanges';

export const PRACTICE_KINDS = ['tone', 'metronome'] as const;
export type PracticeKind = (typeof PRACTICE_KINDS)[number];

/** A value is in hertz for the tone, and in beats per minute for the metronome. */
interface PracticeDefinition {
  range: NumberRange;
  listSteps: () => number[];
  parseValue: (input: string) => ParsedNumber;
  createSignal: (value: number) => SoundSignal;
}

export const PRACTICE_DEFINITIONS: Record<PracticeKind, PracticeDefinition> = {
  tone: {
    range: TONE_FREQUENCY_RANGE_HZ,
    listSteps: listFrequenciesHz,
    parseValue: parseFrequencyHz,
    createSignal: (frequencyHz) => ({ kind: 'tone', frequencyHz }),
  },
  metronome: {
    range: METRONOME_TEMPO_RANGE_BPM,
    listSteps: listTemposBpm,
    parseValue: parseTempoBpm,
    createSignal: (tempoBpm) => ({ kind: 'metronome', tempoBpm }),
  },
};
