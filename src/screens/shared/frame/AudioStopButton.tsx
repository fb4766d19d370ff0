import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { colors, radii, spacing } from '../../../ui/tokens';
import { useTranslation } from '../../../ui/useTranslation';
import { useActivities } from './useActivities';

/** Stops the audio that plays behind a full-screen signal. Its opaque background is legible in both phases of a flash. */
export function AudioStopButton(): ReactNode {
  const { t } = useTranslation();
  const activity = useActivities().find(({ onStop }) => onStop);
  if (!activity?.onStop) return null;
  return (
    <View style={styles.background}>
      <Button
        icon={VolumeX}
        label={t('common.stopNamed', { name: activity.title })}
        onPress={activity.onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
