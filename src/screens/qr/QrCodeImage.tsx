import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { QrCode } from '../../core/qr/qrCode';
import { colors, radii } from '../../ui/tokens';

interface Props {
  code: QrCode;
  /** The width, including the quiet zone. */
  size: number;
  label: string;
  isVisible: boolean;
}

/** A hidden code stays mounted, so that it is encoded once. */
export const QrCodeImage = memo(function QrCodeImage({ code, size, label, isVisible }: Props): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="qr-code"
      style={[styles.code, !isVisible && styles.hidden]}
    >
      <QRCode
        value={code.content}
        size={size}
        ecl={code.errorCorrectionLevel}
        quietZone={size * code.quietZoneRatio}
        color={colors.background}
        backgroundColor={colors.white}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  code: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.white },
  hidden: { display: 'none' },
});
