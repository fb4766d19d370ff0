import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { StatusBadge } from '../../../ui/StatusBadge';
import { useTheme } from '../../../ui/theme';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../../shared/useServices';

const MIN_HEIGHT = 168;
/** The four corners of a 100 × 100 square. */
const CORNERS_PATH =
  'M2 20V8a6 6 0 0 1 6-6H20M80 2H92a6 6 0 0 1 6 6V20M98 80V92a6 6 0 0 1-6 6H80M20 98H8a6 6 0 0 1-6-6V80';

export interface ViewfinderProps {
  /** Takes the camera's events instead of the scanner. */
  onScan?: (content: string) => void;
}

/** The camera is open only while the screen is focused and the app is not in the background. */
export function Viewfinder({ onScan }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { accentColor, isTextLarge } = useTheme();
  const { QrCamera, qrScanner } = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useStore(qrScanner.cameraStore, (state) => state.isInBackground);

  return (
    <View accessible role="img" aria-label={t('qr.scan.viewfinder')} style={styles.viewfinder}>
      {isFocused && !isInBackground && (
        <QrCamera onScan={onScan ?? qrScanner.handleScan} onError={qrScanner.handleCameraError} />
      )}
      <View style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={accentColor} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
      </View>
      {!isTextLarge && (
        <View style={styles.status}>
          <StatusBadge text={t('qr.scan.cameraOn')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The margin keeps the corners clear of the status badge in a short viewfinder.
  corners: { position: 'absolute', inset: '16%', marginVertical: spacing.md },
  status: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
});
