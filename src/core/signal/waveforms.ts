import { SECOND_MS } from '../time';
import type { Waveform } from './synthesis';

const TWO_PI = 2 * Math.PI;

/** A cosine: its first sample is its true peak, so normalisation cannot push it past full scale. */
export function createTone(frequencyHz: number): Waveform {
  const radiansPerSecond = TWO_PI * frequencyHz;
  return (timeSeconds) => Math.cos(radiansPerSecond * timeSeconds);
}

interface Modulation {
  centerHz: number;
  deviationHz: number;
  rateHz: number;
}

/** Sinusoidal frequency modulation that starts at the lowest frequency. */
export function createModulatedTone({ centerHz, deviationHz, rateHz }: Modulation): Waveform {
  const modulationIndex = deviationHz / rateHz;
  const { cos, sin } = Math;
  return (timeSeconds) => {
    const radiansPerHz = TWO_PI * timeSeconds;
    return cos(centerHz * radiansPerHz - modulationIndex * sin(rateHz * radiansPerHz));
  };
}

export function createLinearSweep(startHz: number, endHz: number, durationMs: number): Waveform {
  const hzPerSecond = ((endHz - startHz) * SECOND_MS) / durationMs;
  return (timeSeconds) => Math.cos(TWO_PI * timeSeconds * (startHz + (hzPerSecond * timeSeconds) / 2));
}

/** The phase is continuous if `intervalMs` contains whole cycles of both tones. */
export function createAlternatingTones(firstHz: number, secondHz: number, intervalMs: number): Waveform {
  return (timeSeconds) => {
    const intervalIndex = Math.floor((timeSeconds * SECOND_MS) / intervalMs);
    return Math.cos(TWO_PI * (intervalIndex % 2 === 0 ? firstHz : secondHz) * timeSeconds);
  };
}

interface SinePartial {
  frequencyHz: number;
  amplitude: number;
  /** The time constant of an exponential decay; `Infinity` sustains the partial. */
  decaySeconds: number;
}

export function createPartialSum(partials: readonly SinePartial[]): Waveform {
  return (timeSeconds) => {
    let sum = 0;
    for (const { frequencyHz, amplitude, decaySeconds } of partials) {
      sum += amplitude * Math.exp(-timeSeconds / decaySeconds) * Math.sin(TWO_PI * frequencyHz * timeSeconds);
    }
    return sum;
  };
}

/** A band-limited square wave. */
export function createOddHarmonics(fundamentalHz: number, harmonicCount: number): Waveform {
  return createPartialSum(
    Array.from({ length: harmonicCount }, (_, index) => {
      const harmonicNumber = 2 * index + 1;
      const frequencyHz = fundamentalHz * harmonicNumber;
      return { frequencyHz, amplitude: 1 / harmonicNumber, decaySeconds: Infinity };
    }),
  );
}
