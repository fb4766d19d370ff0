import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_COLORS } from '../../ui/accentColors';
import { Button } from '../../ui/Button';
import { Chevron } from '../../ui/Chevron';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { useServices } from '../shared/useServices';

function AccentColorOptions(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { accentColor, isTextLarge, playHaptic } = useTheme();

  function selectColor(hex: string): void {
    playHaptic('selection');
    settings.updateSettings({ accentHex: hex === colors.defaultAccent ? null : hex });
  }

  return (
    <View role="radiogroup" aria-label={t('settings.accent.title')} style={styles.options}>
      {ACCENT_COLORS.map(({ id, hex }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={hex === accentColor}
          label={t(`settings.accent.names.${id}`)}
          onPress={() => selectColor(hex)}
          style={[styles.option, isTextLarge && styles.wideOption]}
        >
          <View style={[styles.swatch, { backgroundColor: hex }]}>
            {hex === accentColor && <Icon icon={Check} size="large" tone="onFill" />}
          </View>
          <Text variant="detail" tone={hex === accentColor ? 'primary' : 'secondary'} align="center">
            {t(`settings.accent.names.${id}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function AccentColorRow(): ReactNode {
  const { t } = useTranslation();
  const { accentColor } = useTheme();
  const { isPro, proBadge, requirePro } = useProGate();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedId = ACCENT_COLORS.find(({ hex }) => hex === accentColor)?.id;

  return (
    <>
      <ListRow
        title={t('settings.accent.title')}
        value={isPro && selectedId ? t(`settings.accent.names.${selectedId}`) : undefined}
        badge={proBadge}
        trailing={
          <>
            {isPro && <View style={[styles.swatch, styles.smallSwatch, { backgroundColor: accentColor }]} />}
            <Chevron />
          </>
        }
        onPress={() => requirePro(() => setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet
          title={t('settings.accent.title')}
          onClose={() => setIsChoosing(false)}
          actions={<Button variant="primary" label={t('common.done')} onPress={() => setIsChoosing(false)} />}
        >
          <AccentColorOptions />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  option: { width: '25%', alignItems: 'center', gap: spacing.sm },
  wideOption: { width: '50%' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  smallSwatch: { width: spacing.lg + spacing.xs, height: spacing.lg + spacing.xs },
});
