import type { TreeCode } from './treeCode';

/** The parameters of the shared decoder for one frame format. */
export interface DecoderProfile {
  code: TreeCode;
  /** Spectrogram rows per symbol. It divides the number of baseband blocks in a symbol. */
  rowsPerSymbol: number;
  /** A power of two that covers one symbol of baseband samples and puts every tone on a bin. */
  fftLength: number;
  /** Columns beyond the outermost tones, for Doppler shift. */
  marginColumnCount: number;
  /** Probability that an audible tone is still audible one symbol later. */
  echoPersistence: number;
  /** Alignments that are tried for each frame without and with the echo model. */
  directCandidateCount: number;
  echoCandidateCount: number;
  /** A path this far below the best one, in nats, is dropped even when the beam is not full. */
  maxScoreDeficit: number;
}
