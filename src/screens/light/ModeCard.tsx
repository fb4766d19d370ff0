import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLightPattern, type LightSettings } from '../../core/signal/light';
import { getDrawnPeriodCount } from '../../core/signal/pattern';
import { Card } from '../../ui/Card';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { useFormatRate } from './useFormatRate';

const MORSE_LETTERS = ['S', 'O', 'S'];

/** Draws the mode's pattern without flashing, because the photosensitivity warning has not been shown yet. */
export function ModeCard({ settings }: { settings: Required<LightSettings> }): ReactNode {
  const { t } = useTranslation();
  const formatRate = useFormatRate();
  const isCompactHeight = useIsCompactHeight();
  const { mode, rateHz } = settings;
  const pattern = getLightPattern(settings);
  const value = mode === 'torch' ? t('light.alwaysOn') : formatRate(rateHz);
  const isMorse = mode === 'morse';

  return (
    <Card>
      <View style={[styles.content, !isCompactHeight && styles.tallContent]}>
        <View aria-hidden={isMorse} style={[styles.heading, isMorse && styles.letters]}>
          {(isMorse ? MORSE_LETTERS : [value]).map((text, index) => (
            <Text key={index} variant={isCompactHeight ? 'largeHeadline' : 'value'}>
              {text}
            </Text>
          ))}
        </View>
        <SignalPattern
          pattern={pattern}
          periodCount={getDrawnPeriodCount(pattern)}
          size={isCompactHeight ? 'large' : 'huge'}
        />
        <Text variant="detail" tone="secondary">
          {t(`light.descriptions.${mode}`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  tallContent: { gap: spacing.md, padding: spacing.xs },
  heading: { flexDirection: 'row' },
  // Centres each S above its three dots.
  letters: { justifyContent: 'space-between', paddingHorizontal: '5%' },
});
