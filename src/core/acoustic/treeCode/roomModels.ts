import type { Spectrogram } from './createSpectrogram';
import type { DecoderProfile } from './DecoderProfile';

const PAST_SYMBOL_OFFSETS = [-3, -2, -1];
const FUTURE_SYMBOL_OFFSETS = [2, 1];

/** A model reads at most this many symbols after the row that it scores. */
export const LOOKAHEAD_SYMBOL_COUNT = Math.max(...FUTURE_SYMBOL_OFFSETS);

/** Returns a function that gives the likelihood ratio that a tone starts in a column of the row. */
export type RoomModel = (spectrogram: Spectrogram, rowIndex: number) => (column: number) => number;

/** Without echoes, every audible tone has just started. */
export const scoreWithoutEcho: RoomModel = (spectrogram, rowIndex) => {
  const row = spectrogram.getRow(rowIndex);
  return (column) => row[column] ?? 0;
};

/**
 * Treats each column as a hidden Markov chain with the states audible and silent. Energy before the row
 * explains a cell as an echo; energy after it supports an onset, even when the cell itself is weak.
 */
export function createEchoModel({ code, rowsPerSymbol, echoPersistence }: DecoderProfile): RoomModel {
  const onsetProbability = 1 / code.toneCount;

  /** Returns the probability that an earlier tone still sounds after `pastRows`. */
  function getEchoProbability(pastRows: readonly Float32Array[], column: number): number {
    let echoProbability = onsetProbability;
    for (let index = 0; index < pastRows.length; index++) {
      const prior = echoProbability + onsetProbability;
      const audibleWeight = prior * (pastRows[index]?.[column] ?? 0);
      echoProbability = (echoPersistence * audibleWeight) / (audibleWeight + 1 - prior);
    }
    return echoProbability;
  }

  /** Returns how much likelier `futureRows`, latest first, are after an audible tone than after silence. */
  function getEchoLikelihood(futureRows: readonly Float32Array[], column: number): number {
    let likelihood = 1;
    for (let index = 0; index < futureRows.length; index++) {
      const audibleWeight = likelihood * (futureRows[index]?.[column] ?? 0);
      likelihood =
        1 - echoPersistence + (echoPersistence * audibleWeight) / (1 + onsetProbability * audibleWeight);
    }
    return likelihood;
  }

  return (spectrogram, rowIndex) => {
    const getRelativeRow = (symbolOffset: number): Float32Array =>
      spectrogram.getRow(rowIndex + symbolOffset * rowsPerSymbol);
    const pastRows = PAST_SYMBOL_OFFSETS.map(getRelativeRow);
    const futureRows = FUTURE_SYMBOL_OFFSETS.map(getRelativeRow);
    const row = getRelativeRow(0);

    return (column) => {
      const echoProbability = getEchoProbability(pastRows, column);
      const audibleLikelihood = (row[column] ?? 0) * getEchoLikelihood(futureRows, column);
      return audibleLikelihood / (echoProbability * audibleLikelihood + 1 - echoProbability);
    };
  };
}
