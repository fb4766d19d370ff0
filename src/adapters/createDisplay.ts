import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { Display } from '../ports/Display';

const MAX_BRIGHTNESS = 1;
/** Above 0, so that the stop control stays visible. */
const MIN_BRIGHTNESS = 0.05;
const KEEP_AWAKE_TAG = 'signal';

export function createDisplay(): Display {
  let brightnessBeforeOverride: number | null = null;
  let isKeptAwake = false;

  async function overrideBrightness(brightness: number): Promise<void> {
    brightnessBeforeOverride ??= await getBrightnessAsync();
    await setBrightnessAsync(brightness);
  }

  async function restoreBrightness(): Promise<void> {
    if (brightnessBeforeOverride === null) return;
    // Writing the old value on Android would keep the window's override and disable auto-brightness.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(brightnessBeforeOverride);
    brightnessBeforeOverride = null;
  }

  async function setKeepAwake(isEnabled: boolean): Promise<void> {
    // Android flags the window only when the tag is added, and a recreated activity has a new window.
    if (isKeptAwake) await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    isKeptAwake = isEnabled;
  }

  return {
    maximizeBrightness: () => overrideBrightness(MAX_BRIGHTNESS),
    minimizeBrightness: () => overrideBrightness(MIN_BRIGHTNESS),
    restoreBrightness,
    setKeepAwake,
  };
}
