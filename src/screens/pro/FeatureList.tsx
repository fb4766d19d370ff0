import CaseUpper from 'lucide-react-native/icons/case-upper';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import QrCode from 'lucide-react-native/icons/qr-code';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { listRowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';

const FEATURES = [
  { id: 'freeText', icon: Type },
  { id: 'light', icon: Palette },
  { id: 'tone', icon: Music },
  { id: 'deterrents', icon: PawPrint },
  { id: 'qrMaker', icon: QrCode },
  { id: 'marquee', icon: CaseUpper },
  { id: 'layout', icon: LayoutGrid },
] as const;

export function FeatureList(): ReactNode {
  const { t } = useTranslation();
  const rowStyle = [listRowStyles.row, useIsCompactHeight() ? styles.compactRow : styles.row];
  return (
    <View>
      {FEATURES.map(({ id, icon }) => (
        <View key={id} style={rowStyle}>
          <Row gap="md">
            <Icon icon={icon} tone="accent" />
            <Text>{t(`billing.features.${id}`)}</Text>
          </Row>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  compactRow: { minHeight: 0, paddingVertical: spacing.xs, borderBottomWidth: 0 },
});
