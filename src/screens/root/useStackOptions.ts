import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';

export function useStackOptions(): NativeStackNavigationOptions {
  const { isMotionReduced } = useTheme();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
