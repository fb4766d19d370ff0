import type { NotificationText } from './Notifier';
import type { Unsubscribe } from './Unsubscribe';

export interface Torch {
  hasTorch: () => Promise<boolean>;
  /**
   * Repeats `durationsMs` (on, off, on, …) from `elapsedMs` into the pattern, replacing any running
   * pattern. A single duration is constant light. Rejects if the torch cannot be switched.
   * Android shows `notification` while the pattern runs.
   */
  playPattern: (
    durationsMs: readonly number[],
    elapsedMs: number,
    notification: NotificationText,
  ) => Promise<void>;
  /** Resolves with the torch off. */
  stopPattern: () => Promise<void>;
  /** Reports a running pattern that ended because the torch became unavailable. */
  subscribeToFailure: (listener: () => void) => Unsubscribe;
}
