import { router, useFocusEffect } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCardStyle } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { RowContent } from '../../ui/RowContent';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { useTranslation } from '../../ui/useTranslation';
import { useOpenRevision } from '../shared/incident/useOpenRevision';
import { useServices } from '../shared/useServices';

/** Opens the guided set-up while a permission of an SOS is missing. An open incident hides it. */
export function SetupCard(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useServices();
  const permissionName = useStore(setup.store, (state) => state.promptedPermission);
  const hasOpenIncident = useOpenRevision() !== null;
  const isCompactHeight = useIsCompactHeight();
  const cardStyle = useCardStyle();
  useFocusEffect(setup.refreshPermissions);
  if (permissionName === null || hasOpenIncident) return null;

  const title = t('readiness.setup.cardTitle');
  const detail = isCompactHeight ? undefined : t(`readiness.nextSteps.${permissionName}`);
  return (
    <View style={[cardStyle, styles.card]}>
      <Touchable label={[title, detail]} onPress={() => router.navigate('/setup')} style={styles.content}>
        <RowContent icon={ShieldAlert} title={title} detail={detail} />
      </Touchable>
      <IconButton icon={X} label={t('readiness.setup.dismiss')} onPress={setup.dismissPrompt} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.none,
    paddingVertical: spacing.xs,
    paddingEnd: spacing.none,
  },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
