import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { motionDurationsMs } from './tokens';
import { useTranslation } from './useTranslation';

const LONG_PRESS_DURATION_MS = 1000;

interface Props {
  label: string;
  onLongPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** `progress` runs from 0 to 1 while the finger is down. */
  children: (progress: SharedValue<number>) => ReactNode;
}

/** A control that acts after a one-second press, or immediately on a screen reader's activation. */
export function LongPressArea({ label, onLongPress, style, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useTheme();
  const progress = useSharedValue(0);
  // Pressable's own long press is cancelled by 10 points of movement, which a shivering hand exceeds.
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function cancelPress(): void {
    clearTimeout(timer.current);
    progress.set(withTiming(0, { duration: motionDurationsMs.press }));
  }

  function completePress(): void {
    cancelPress();
    playHaptic('success');
    onLongPress();
  }

  function startPress(): void {
    playHaptic('selection');
    clearTimeout(timer.current);
    timer.current = setTimeout(completePress, LONG_PRESS_DURATION_MS);
    progress.set(
      withTiming(1, {
        duration: LONG_PRESS_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate', label: t('common.activate') }]}
      onAccessibilityAction={completePress}
      onAccessibilityTap={completePress}
      onPressIn={startPress}
      onPressOut={cancelPress}
      style={style}
    >
      {children(progress)}
    </Pressable>
  );
}
