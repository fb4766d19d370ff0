import type { HapticEffect, Haptics } from '../../ports/Haptics';
import type { ScreenReader } from '../../ports/ScreenReader';
import type { ErrorReporter } from './createErrorReporter';

export type { HapticEffect };

export interface FeedbackService {
  announceText: (text: string) => void;
  /** A failure is only logged. */
  playHaptic: (effect: HapticEffect) => void;
}

interface Dependencies {
  errorReporter: ErrorReporter;
  haptics: Haptics;
  screenReader: ScreenReader;
}

export function createFeedbackService({
  errorReporter,
  haptics,
  screenReader,
}: Dependencies): FeedbackService {
  return {
    announceText: screenReader.announceText,
    playHaptic: (effect) => errorReporter.logRejection('playHaptic', haptics.playEffect(effect)),
  };
}
