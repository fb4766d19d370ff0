import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MORSE_SOS_PATTERN } from '../../core/signal/distressPatterns';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SignalPattern } from '../../ui/SignalPattern';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { SafetyNotice } from '../shared/readiness/SafetyNotice';
import { useServices } from '../shared/useServices';

export function NoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  // On a short phone the warnings take precedence over the slogan.
  const isCompactHeight = useIsCompactHeight();
  const sloganVariant = isCompactHeight ? 'title' : 'largeHeadline';

  return (
    <Screen
      footer={
        <Button variant="primary" label={t('notice.acknowledge')} onPress={settings.acknowledgeNotice} />
      }
    >
      <View style={isCompactHeight ? styles.compactIntroduction : styles.introduction}>
        <SignalPattern pattern={MORSE_SOS_PATTERN} size={isCompactHeight ? 'medium' : 'large'} />
        <Text variant={sloganVariant} isHeading>
          {t('notice.slogan', { separator: isCompactHeight ? ' ' : '\n' })}
          {'\n'}
          <Text variant={sloganVariant} tone="accent">
            {t('notice.sloganEnding')}
          </Text>
        </Text>
      </View>
      <Column justify="center" isFlexible>
        <SafetyNotice />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  compactIntroduction: { gap: spacing.md, paddingTop: spacing.lg },
});
