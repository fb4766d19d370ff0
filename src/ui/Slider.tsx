import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { getAdjacentSteps } from '../core/numberRange';
import { Direction } from './Direction';
import { useTheme } from './theme';
import { colors, sizes } from './tokens';
import { useTranslation } from './useTranslation';

interface Props {
  label: string;
  /** The selectable values, ascending. They are spaced evenly on the track. */
  steps: readonly number[];
  /** May lie between two steps. */
  value: number;
  /** The value with its unit, for a screen reader. */
  valueText: string;
  onChange: (value: number) => void;
}

export function Slider({ label, steps, value, valueText, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  // Positions start at 1, because the native slider ignores a value of 0.
  const position = steps.filter((step) => step <= value).length;

  function selectStep(step: number | undefined): void {
    if (step !== undefined && step !== value) onChange(step);
  }

  function handleScreenReaderAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { lower, higher } = getAdjacentSteps(steps, value);
    selectStep(nativeEvent.actionName === 'increment' ? higher : lower);
  }

  function handlePositionChange(nextPosition: number): void {
    if (nextPosition !== position) selectStep(steps[Math.round(nextPosition) - 1]);
  }

  // The native slider would announce its position as a percentage, so its parent is the accessible element.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={steps.length}
      aria-valuenow={position}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: t('common.increase') },
        { name: 'decrement', label: t('common.decrease') },
      ]}
      onAccessibilityAction={handleScreenReaderAction}
    >
      <View aria-hidden>
        <Direction direction="ltr">
          <NativeSlider
            tapToSeek
            minimumValue={1}
            maximumValue={steps.length}
            step={1}
            value={position}
            onValueChange={handlePositionChange}
            minimumTrackTintColor={accentColor}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
        </Direction>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
