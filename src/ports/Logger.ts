/** The device's local log. Nothing is uploaded. */
export interface Logger {
  logError: (operation: string, error: unknown) => void;
}
