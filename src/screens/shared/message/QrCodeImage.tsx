import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawQrCode } from '../../../core/qr/drawQrCode';
import type { QrCode } from '../../../core/qr/qrCode';
import { colors, radii } from '../../../ui/tokens';

interface Props {
  code: QrCode;
  /** The width, including the quiet zone. */
  size: number;
  label: string;
  isVisible: boolean;
}

/** A hidden code stays mounted, so that it is encoded once. */
export const QrCodeImage = memo(function QrCodeImage({ code, size, label, isVisible }: Props): ReactNode {
  const { content, errorCorrectionLevel } = code;
  const { widthModules, path } = useMemo(
    () => drawQrCode({ content, errorCorrectionLevel }),
    [content, errorCorrectionLevel],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="qr-code"
      style={[styles.code, !isVisible && styles.hidden]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${widthModules} ${widthModules}`}>
        <Path d={path} stroke={colors.background} strokeWidth={1} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  code: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.white },
  hidden: { display: 'none' },
});
