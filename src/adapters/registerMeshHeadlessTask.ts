import { AppRegistry, Platform } from 'react-native';

/** Equals `HEADLESS_TASK_KEY` in the nearby-mesh module's `BackgroundExecution.kt`. */
const HEADLESS_TASK_KEY = 'NearbyMesh';

/**
 * Android runs JS timers in the background only while a Headless JS task is active. This task does no
 * work and never settles; the native module starts and finishes it with the foreground service.
 */
export function registerMeshHeadlessTask(): void {
  if (Platform.OS !== 'android') return;
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise<void>(() => undefined));
}
