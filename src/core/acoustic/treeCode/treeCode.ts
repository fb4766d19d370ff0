import type { ToneSequence } from '../synthesizeTones';

export const LOWEST_TONE_HZ = 1500;
export const BANDWIDTH_HZ = 2500;

export const INITIAL_STATE = 0;

/** The coding parameters in which the long-range frame and the status frame differ. */
export interface TreeCode {
  symbolDurationMs: number;
  /** A multiple of every radix. */
  toneCount: number;
  syncTones: readonly number[];
  /** Returns the number of possible values of the symbol at `valueIndex` after the sync tones. */
  getRadix: (valueIndex: number) => number;
}

export function getToneFrequencyHz({ toneCount }: TreeCode, tone: number): number {
  return LOWEST_TONE_HZ + (tone * BANDWIDTH_HZ) / toneCount;
}

/** Returns the tone that carries `value`. The state selects one of the evenly spaced sets of `radix` tones. */
export function getTone(state: number, value: number, radix: number, toneCount: number): number {
  return (state + (value * toneCount) / radix) % toneCount;
}

/**
 * Hashes `value` into the 30-bit encoder state. Every later tone therefore depends on it, which is the
 * redundancy that corrects errors.
 */
export function getNextState(state: number, value: number): number {
  const product = Math.imul(state + value + 1, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 2;
}

/** Returns the tone index of each symbol, sync tones included. */
export function encodeTones(code: TreeCode, values: readonly number[]): number[] {
  const tones = [...code.syncTones];
  let state = INITIAL_STATE;
  for (const [valueIndex, value] of values.entries()) {
    tones.push(getTone(state, value, code.getRadix(valueIndex), code.toneCount));
    state = getNextState(state, value);
  }
  return tones;
}

export function getToneSequence(code: TreeCode, values: readonly number[]): ToneSequence {
  return {
    frequenciesHz: encodeTones(code, values).map((tone) => getToneFrequencyHz(code, tone)),
    toneDurationMs: code.symbolDurationMs,
  };
}
