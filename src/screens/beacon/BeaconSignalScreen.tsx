import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { needsFullScreen } from '../../services/createBeaconService';
import { LongPressArea } from '../../ui/LongPressArea';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { FlashSurface } from '../shared/FlashSurface';
import { FullScreen } from '../shared/FullScreen';
import { goBack } from '../shared/goBack';
import { StopHint } from '../shared/StopHint';
import { useServices } from '../shared/useServices';
import { useBatterySummary } from './useBatterySummary';

/** The beacon's display when it saves battery or replaces the torch: black, or flashing the light pattern. */
export function BeaconSignalScreen(): ReactNode {
  const { t } = useTranslation();
  const { beacon, display } = useServices();
  const insets = useSafeAreaInsets();
  const session = useStore(beacon.store, (state) => state.session);
  const batterySummary = useBatterySummary();
  const isNeeded = session !== null && needsFullScreen(session);
  const isFlashing = session?.lightOutput === 'screen';

  useFocusEffect(
    useCallback(() => {
      if (isNeeded) return display.acquireLock(isFlashing ? 'bright' : 'dim');
      goBack();
      return undefined;
    }, [display, isFlashing, isNeeded]),
  );

  return (
    <FullScreen>
      <LongPressArea label={t('beacon.holdForControls')} onLongPress={goBack} style={styles.area}>
        {(progress) => (
          <>
            {isFlashing && (
              <FlashSurface
                pattern={session.lightPattern}
                startedAtMonotonicMs={session.patternStartedAtMonotonicMs}
                color={colors.white}
              />
            )}
            <View style={[styles.footer, { marginBottom: insets.bottom + spacing.lg }]}>
              {!isFlashing && (
                <Text variant="caption" tone="secondary" align="center">
                  {[t('beacon.title'), batterySummary].filter(Boolean).join('\n')}
                </Text>
              )}
              <StopHint progress={progress} label={t('beacon.holdForControls')} />
            </View>
          </>
        )}
      </LongPressArea>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md },
});
