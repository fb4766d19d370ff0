import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';

const WIDTH = 300;
const HEIGHT = 28;

/** A wave that tightens as the pitch rises. The square root keeps both ends of the range legible. */
export function ToneWave({ frequencyHz, isMuted }: { frequencyHz: number; isMuted: boolean }): ReactNode {
  const { accentColor } = useTheme();
  const halfCycleCount = Math.round(Math.sqrt(frequencyHz) / 2);
  const halfCycleWidth = WIDTH / halfCycleCount;
  const firstCrest = `M 0 ${HEIGHT / 2} q ${halfCycleWidth / 2} ${-0.85 * HEIGHT} ${halfCycleWidth} 0`;

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path
          d={firstCrest + ` t ${halfCycleWidth} 0`.repeat(halfCycleCount - 1)}
          fill="none"
          stroke={isMuted ? colors.outline : accentColor}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}
