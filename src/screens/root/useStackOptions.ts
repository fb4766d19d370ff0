import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';

export function useStackOptions(): NativeStackNavigationOptions {
  const { isMotionReduced } = useTheme();
  return {
    headerShown: false,
    // From iOS 26 the back gesture starts anywhere by default, where it would compete with sliders and swipes.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
