import { type ReactNode, useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { CODE_DISPLAY_MS } from '../../core/qr/qrCode';
import { Column } from '../../ui/layout';
import { SegmentedProgress } from '../../ui/SegmentedProgress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface Props {
  partIndex: number;
  partCount: number;
  label: string;
}

/** The current part's bar fills from the time of mounting. */
export function PartIndicator({ partIndex, partCount, label }: Props): ReactNode {
  const { isMotionReduced } = useTheme();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(
    () => progress.set(withTiming(1, { duration: CODE_DISPLAY_MS, easing: Easing.linear })),
    [progress],
  );

  return (
    <Column gap="sm">
      <SegmentedProgress
        progresses={Array.from({ length: partCount }, (_, index) =>
          index === partIndex ? progress : Number(index < partIndex),
        )}
      />
      <Text variant="label" tone="secondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
