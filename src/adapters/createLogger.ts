import type { Logger } from '../ports/Logger';

/** React Native forwards the console to logcat on Android and to the unified log on iOS. */
export function createLogger(): Logger {
  return { logError: (operation, error) => console.error(`${operation} failed:`, error) };
}
