import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface Props extends Pick<
  AccessibilityProps,
  'aria-checked' | 'aria-selected' | 'aria-busy' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** The accessible name. Its parts are joined, and the first must be the visible text. */
  label: string | readonly (string | null | undefined | false)[];
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control: a role, a name and press feedback. */
export function Touchable({
  role = 'button',
  label,
  onPress,
  isDisabled = false,
  style,
  children,
  ...accessibilityProps
}: Props): ReactNode {
  return (
    <Pressable
      {...accessibilityProps}
      role={role}
      aria-label={[label].flat().filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && !accessibilityProps['aria-busy'] && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
