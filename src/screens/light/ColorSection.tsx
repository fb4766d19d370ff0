import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_SWATCHES } from '../../core/signal/light';
import { Chevron } from '../../ui/Chevron';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { colors, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { useProGate } from '../shared/billing/useProGate';
import { ColorDot } from './ColorDot';
import { ColorPickerSheet } from './ColorPickerSheet';

interface Props {
  colorHex: string;
  onChange: (colorHex: string) => void;
}

export function ColorSection({ colorHex, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPro, isProHidden, proBadge, requirePro } = useProGate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (isProHidden) return null;
  const isCustomColor = LIGHT_SWATCHES.every((swatch) => swatch.colorHex !== colorHex);

  return (
    <Section title={t('light.colour.title')} badge={proBadge}>
      <View role="radiogroup" aria-label={t('light.colour.title')} style={styles.swatches}>
        {LIGHT_SWATCHES.map((swatch) => {
          const isSelected = swatch.colorHex === colorHex;
          const isLocked = !isPro && !isSelected;
          return (
            <Touchable
              key={swatch.name}
              role="radio"
              aria-checked={isSelected}
              label={[t(`light.colour.names.${swatch.name}`), isLocked && proBadge]}
              onPress={() => {
                if (!isSelected) requirePro(() => onChange(swatch.colorHex));
              }}
              style={[styles.swatch, isSelected && styles.selected]}
            >
              <View style={[styles.fill, { backgroundColor: swatch.colorHex }, isLocked && styles.locked]} />
            </Touchable>
          );
        })}
      </View>
      {isPro && (
        <ListRow
          icon={Palette}
          title={t('light.colour.custom')}
          detail={isCustomColor ? colorHex : undefined}
          trailing={isCustomColor ? <ColorDot colorHex={colorHex} /> : <Chevron />}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <ColorPickerSheet
          initialColorHex={colorHex}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: '50%',
  },
  selected: { borderColor: colors.text },
  fill: { flex: 1, borderRadius: '50%' },
  locked: { opacity: 0.35 },
});
