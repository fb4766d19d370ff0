export interface Display {
  maximizeBrightness: () => Promise<void>;
  minimizeBrightness: () => Promise<void>;
  /** Returns brightness to its value before the first override. Does nothing without an override. */
  restoreBrightness: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
