import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Haptics } from '../ports/Haptics';

/** Three pulses. Android alternates pauses and pulses; iOS takes the delay before each fixed 400 ms pulse. */
const ALERT_PATTERN_MS = Platform.OS === 'android' ? [0, 600, 250, 600, 250, 600] : [0, 700, 700];

export function createHaptics(): Haptics {
  return {
    playEffect: async (effect) => {
      switch (effect) {
        case 'selection':
          return selectionAsync();
        case 'beat':
          return impactAsync(ImpactFeedbackStyle.Heavy);
        case 'success':
          return notificationAsync(NotificationFeedbackType.Success);
        case 'error':
          return notificationAsync(NotificationFeedbackType.Error);
        case 'alert': {
          Vibration.vibrate(ALERT_PATTERN_MS);
          return;
        }
      }
    },
  };
}
