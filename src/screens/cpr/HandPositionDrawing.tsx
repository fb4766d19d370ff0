import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { colors } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';

const TORSO_PATH = 'M14 118V62Q14 46 30 43L51 38V31M69 31V38L90 43Q106 46 106 62V118M30 118V68M90 118V68';
const RIB_ARCH_PATH = 'M38 110Q52 106 60 92Q68 106 82 110M60 45V92';
/** A forearm and a hand whose heel is at the origin, with the fingers along the x axis. */
const HAND_PATH =
  'M-48 -7H-8Q-3 -11 2 -12L9 -20Q14 -22 14 -17L11 -10H31Q35 -7.5 31 -5H34Q38 -2.5 34 0Q37 2.5 33 5H28Q32 7.5 28 10H0Q-4 10 -8 7H-48';
const FINGER_GAPS_PATH = 'M17 -5H31M17 0H34M17 5H28';

/** A chest from above, with one hand on top of the other on the lower half of the breastbone. */
export function HandPositionDrawing({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  return (
    <View accessible role="img" aria-label={t('cpr.handPosition')}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 120 120"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={60} cy={18} r={15} stroke={colors.secondaryText} strokeWidth={2} />
        <Path d={TORSO_PATH} stroke={colors.secondaryText} strokeWidth={2} />
        <Path d={RIB_ARCH_PATH} stroke={colors.outline} strokeWidth={1.5} strokeDasharray="2 4" />
        {[-16, 16].map((angleDegrees) => (
          <G
            key={angleDegrees}
            transform={`translate(58 76) rotate(${angleDegrees})`}
            stroke={accentColor}
            strokeWidth={2}
          >
            <Path d={HAND_PATH} fill={colors.background} />
            <Path d={FINGER_GAPS_PATH} strokeWidth={1.25} />
          </G>
        ))}
        <Circle cx={60} cy={76} r={5} fill={accentColor} />
      </Svg>
    </View>
  );
}
