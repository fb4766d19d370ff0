import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../ui/StatusBadge';
import { sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';

export function MeshBadge(): ReactNode {
  const { t } = useTranslation();
  const { status, peerCount, title } = useMeshStatus();
  const text = t(`mesh.badges.${status}`, { count: peerCount });
  return (
    <Touchable
      label={[text, title !== text && title]}
      onPress={() => router.navigate('/receive')}
      style={styles.target}
    >
      <StatusBadge text={text} isActive={status === 'connected'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
