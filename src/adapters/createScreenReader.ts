import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ports/ScreenReader';

export function createScreenReader(): ScreenReader {
  return {
    // Without `queue`, an announcement on iOS interrupts the text that VoiceOver is reading.
    announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
