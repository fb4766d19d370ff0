import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LongPressArea } from '../../ui/LongPressArea';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { FullScreen } from '../shared/frame/FullScreen';
import { FlashSurface } from '../shared/signal/FlashSurface';
import { StopHint } from '../shared/signal/StopHint';
import { useSignalLifetime } from '../shared/signal/useSignalLifetime';
import { useServices } from '../shared/useServices';
import { TorchStatus } from './TorchStatus';
import { useLowBatteryPercent } from './useLowBatteryPercent';

export function LightSignalScreen(): ReactNode {
  const { t } = useTranslation();
  const { light } = useServices();
  const insets = useSafeAreaInsets();
  const session = useStore(light.store, (state) => state.session);
  const percent = useLowBatteryPercent();
  useSignalLifetime(session !== null, light.stopLight);
  if (!session) return null;

  const notes: string[] = [];
  if (session.isTorchLost) notes.push(t('light.running.flashLost'));
  if (percent !== null) {
    notes.push(
      t(session.mode === 'morse' ? 'light.lowBattery.runningMorse' : 'light.lowBattery.running', { percent }),
    );
  }
  const hasNotes = notes.length > 0;

  return (
    <FullScreen>
      <LongPressArea
        label={[t('common.holdToStop'), ...notes].join(', ')}
        onLongPress={light.stopLight}
        style={styles.area}
      >
        {(progress) => (
          <>
            <View
              style={[
                styles.signal,
                { paddingTop: insets.top, paddingBottom: spacing.lg + (hasNotes ? 0 : insets.bottom) },
              ]}
            >
              {session.isScreenActive ? (
                <FlashSurface
                  pattern={session.pattern}
                  startedAtMonotonicMs={session.startedAtMonotonicMs}
                  color={session.colorHex}
                />
              ) : (
                <TorchStatus session={session} />
              )}
              <StopHint progress={progress} />
            </View>
            {hasNotes && (
              <View style={[styles.notes, { paddingBottom: spacing.sm + insets.bottom }]}>
                <Text variant="caption" align="center">
                  {notes.join('\n')}
                </Text>
              </View>
            )}
          </>
        )}
      </LongPressArea>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  signal: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.screenMargin },
  notes: { paddingTop: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
