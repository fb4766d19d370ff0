import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLightColor, type LightColor, parseLightColor } from '../../core/signal/lightColor';
import { Direction } from '../../ui/Direction';
import { FormSheet } from '../../ui/FormSheet';
import { Section } from '../../ui/Section';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';

const HUES_DEGREES = Array.from({ length: 72 }, (_, index) => index * 5);
const SATURATIONS_PERCENT = Array.from({ length: 21 }, (_, index) => index * 5);
const HUE_SCALE = Array.from({ length: 24 }, (_, index) =>
  formatLightColor({ hueDegrees: index * 15, saturationPercent: 100 }),
);
/** Replaces white, on which the hue slider would have no effect. */
const DEFAULT_COLOR: LightColor = { hueDegrees: 0, saturationPercent: 100 };

interface Props {
  initialColorHex: string;
  onSelect: (colorHex: string) => void;
  onClose: () => void;
}

export function ColorPickerSheet({ initialColorHex, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [color, setColor] = useState(parseLightColor(initialColorHex) ?? DEFAULT_COLOR);
  const colorHex = formatLightColor(color);
  const hueText = `${color.hueDegrees}°`;
  const saturationText = t('common.percent', { value: color.saturationPercent });

  function confirmColor(): void {
    onSelect(colorHex);
    onClose();
  }

  return (
    <FormSheet
      title={t('light.colour.custom')}
      body={t('light.colour.pickerHint')}
      submitLabel={t('light.colour.use')}
      onSubmit={confirmColor}
      onClose={onClose}
    >
      <View style={[styles.preview, { backgroundColor: colorHex }]}>
        <View style={styles.hexLabel}>
          <Text variant="label">{colorHex}</Text>
        </View>
      </View>
      <Section title={t('light.colour.hue')} badge={hueText} gap="xs">
        <Direction direction="ltr" style={styles.hueScale}>
          {HUE_SCALE.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.hueStep, { backgroundColor }]} />
          ))}
        </Direction>
        <Slider
          label={t('light.colour.hue')}
          steps={HUES_DEGREES}
          value={color.hueDegrees}
          valueText={hueText}
          onChange={(hueDegrees) => setColor({ ...color, hueDegrees })}
        />
      </Section>
      <Section title={t('light.colour.saturation')} badge={saturationText} gap="none">
        <Slider
          label={t('light.colour.saturation')}
          steps={SATURATIONS_PERCENT}
          value={color.saturationPercent}
          valueText={saturationText}
          onChange={(saturationPercent) => setColor({ ...color, saturationPercent })}
        />
      </Section>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  hexLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  hueScale: { flexDirection: 'row', gap: 2, marginTop: spacing.xs },
  hueStep: { flex: 1, height: spacing.lg, borderRadius: 2 },
});
