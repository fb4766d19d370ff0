import { Platform } from 'react-native';
import { SystemVolumeModule } from '../../modules/system-volume';

/**
 * On Android expo-audio's `play` ignores a refused audio focus, and would sound during a call.
 * On iOS it throws instead, so this returns false there.
 */
export function isAndroidCallActive(): boolean {
  return Platform.OS === 'android' && SystemVolumeModule.isCallActive();
}
