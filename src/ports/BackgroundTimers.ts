export interface BackgroundTimers {
  /** While enabled, the timers of `Clock` also fire in the background. Calls take effect in order. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
