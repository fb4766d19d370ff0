import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { LongPressArea } from '../../ui/LongPressArea';
import { ProgressFill } from '../../ui/ProgressFill';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { useTranslation } from '../../ui/useTranslation';
import { navigateAfterOutput } from '../shared/frame/navigateAfterOutput';
import { useServices } from '../shared/useServices';

function SosButtonContent({ title, detail }: { title: string; detail: string }): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Column gap="xs" isFlexible>
        <Text variant="headline" weight="extraBold" tone="onFill" isUppercase>
          {title}
        </Text>
        {!isCompact && (
          <Text variant="caption" weight="bold" tone="onFill">
            {detail}
          </Text>
        )}
      </Column>
      <Icon icon={Radio} size={isCompact ? 'large' : 'huge'} tone="onFill" />
    </>
  );
}

export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const { beacon, clock } = useServices();
  const { accentColor } = useTheme();
  const isBeaconOn = useStore(beacon.store, (state) => state.plan !== null);
  const style = [styles.button, !useIsCompactHeight() && styles.tallButton, { backgroundColor: accentColor }];

  function startBeacon(): void {
    beacon.startBeacon();
    navigateAfterOutput(clock, '/beacon');
  }

  if (isBeaconOn) {
    const texts = { title: t('beacon.title'), detail: t('home.beaconOnDetail') };
    return (
      <Touchable label={[texts.title, texts.detail]} onPress={() => router.navigate('/beacon')} style={style}>
        <SosButtonContent {...texts} />
      </Touchable>
    );
  }

  const texts = { title: t('home.holdForSos'), detail: t('home.holdForSosDetail') };
  return (
    <LongPressArea label={`${texts.title}, ${texts.detail}`} onLongPress={startBeacon} style={style}>
      {(progress) => (
        <>
          <ProgressFill progress={progress} color={colors.white} />
          <SosButtonContent {...texts} />
        </>
      )}
    </LongPressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.rescueTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  tallButton: { minHeight: 96 },
});
