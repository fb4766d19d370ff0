export interface ScreenReader {
  /** Does nothing while no screen reader is running. */
  announceText: (text: string) => void;
}
