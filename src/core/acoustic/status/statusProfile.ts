import type { DecoderProfile } from '../treeCode/DecoderProfile';
import { STATUS_CODE } from './statusFrame';

export const STATUS_PROFILE: DecoderProfile = {
  code: STATUS_CODE,
  rowsPerSymbol: 3,
  fftLength: 1024,
  marginColumnCount: 6,
  echoPersistence: 0.35,
  directCandidateCount: 2,
  echoCandidateCount: 2,
  maxScoreDeficit: 14,
};
