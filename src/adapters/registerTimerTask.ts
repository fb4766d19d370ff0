import { AppRegistry, Platform } from 'react-native';

/** Equals `HEADLESS_TASK_KEY` in the Kotlin of the background-timers and bluetooth-radio modules. */
const HEADLESS_TASK_KEY = 'BackgroundTimers';

/**
 * Android runs JS timers in the background only while a Headless JS task is active. This task does no
 * work and never settles; each native module starts and finishes its own instance.
 */
export function registerTimerTask(): void {
  if (Platform.OS !== 'android') return;
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise<void>(() => undefined));
}
