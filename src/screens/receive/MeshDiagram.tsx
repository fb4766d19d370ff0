import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { MAX_PEER_COUNT } from '../../core/bluetooth/linkRules';
import { useTheme } from '../../ui/theme';
import { colors, sizes } from '../../ui/tokens';

const WIDTH = 312;
const HEIGHT = 184;
const CENTER_X = WIDTH / 2;
const LOCAL_PHONE = { top: 2, width: 44, height: 76 };
const PEER_PHONE = { top: 134, width: 28, height: 48 };
const LINK_TOP = LOCAL_PHONE.top + LOCAL_PHONE.height;
const LINK_MIDDLE = (LINK_TOP + PEER_PHONE.top) / 2;
/** Peers fill the slots from the centre outwards. */
const SLOT_ORDER = [2, 3, 1, 4, 0, 5];
const EMPTY_DASHES = [3, 5];

interface PhoneOutlineProps {
  centerX: number;
  frame: typeof LOCAL_PHONE;
  color: string;
}

function PhoneOutline({ centerX, frame: { top, width, height }, color }: PhoneOutlineProps): ReactNode {
  const homeBarY = top + height - width / 5;
  return (
    <G stroke={color}>
      <Rect
        transform={[{ translateX: centerX - width / 2 }, { translateY: top }]}
        width={width}
        height={height}
        rx={width / 5}
      />
      <Line x1={centerX - width / 6} x2={centerX + width / 6} y1={homeBarY} y2={homeBarY} />
    </G>
  );
}

function PeerSlot({ slotIndex, isLinked }: { slotIndex: number; isLinked: boolean }): ReactNode {
  const { accentColor } = useTheme();
  const centerX = ((slotIndex + 0.5) * WIDTH) / MAX_PEER_COUNT;
  const color = isLinked ? accentColor : colors.inactiveSignal;
  const linkPath = `M${centerX} ${PEER_PHONE.top}C${centerX} ${LINK_MIDDLE} ${CENTER_X} ${LINK_MIDDLE} ${CENTER_X} ${LINK_TOP}`;
  return (
    <G strokeDasharray={isLinked ? undefined : EMPTY_DASHES}>
      <Path d={linkPath} stroke={color} />
      <PhoneOutline centerX={centerX} frame={PEER_PHONE} color={color} />
      {isLinked && <Circle cx={centerX} cy={PEER_PHONE.top + 21} r={4} fill={color} />}
    </G>
  );
}

/** This phone above its link slots, solid where a peer is linked. A slot has no direction or distance. */
export function MeshDiagram({ peerCount }: { peerCount: number }): ReactNode {
  const { accentColor } = useTheme();
  const slots = SLOT_ORDER.map((slotIndex, peerIndex) => ({ slotIndex, isLinked: peerIndex < peerCount }));

  return (
    <View aria-hidden style={styles.container}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeWidth={sizes.iconStrokeWidth} strokeLinecap="round">
          {slots.reverse().map((slot) => (
            <PeerSlot key={slot.slotIndex} {...slot} />
          ))}
          <PhoneOutline centerX={CENTER_X} frame={LOCAL_PHONE} color={colors.text} />
          <Circle cx={CENTER_X} cy={LOCAL_PHONE.top + 34} r={7} fill={accentColor} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 0.65 * HEIGHT, maxHeight: 1.25 * HEIGHT },
});
