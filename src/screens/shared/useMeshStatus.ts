import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MeshStatus } from '../../services/mesh/createMeshService';
import { useOpenSettings } from './useOpenSettings';
import { useServices } from './useServices';

interface MeshStatusDescription {
  status: MeshStatus;
  peerCount: number;
  /** The radio is searching or connected. */
  isRunning: boolean;
  title: string;
  body: string;
  /** The step that gets the mesh running, if the user can take one. */
  action?: { label: string; onPress: () => void };
}

export function useMeshStatus(): MeshStatusDescription {
  const { t } = useTranslation();
  const { mesh, ports, settings } = useServices();
  const openSettings = useOpenSettings();
  const status = useStore(mesh.store, (state) => state.status);
  const peerCount = useStore(mesh.store, (state) => state.peerCount);

  const actions: Partial<Record<MeshStatus, MeshStatusDescription['action']>> = {
    off: { label: t('mesh.turnOn'), onPress: () => settings.updateSettings({ meshEnabled: true }) },
    'permission-refused': { label: t('common.openSettings'), onPress: () => openSettings('app') },
    'bluetooth-off': { label: t('mesh.turnOnBluetooth'), onPress: () => openSettings('bluetooth') },
    'location-off': { label: t('mesh.turnOnLocation'), onPress: () => openSettings('location') },
    failed: { label: t('common.tryAgain'), onPress: mesh.retryStart },
  };
  const dependsOnPlatform =
    status === 'searching' || status === 'connected' || status === 'permission-refused';

  return {
    status,
    peerCount,
    isRunning: status === 'searching' || status === 'connected',
    title:
      status === 'connected' ? t('mesh.phonesInRange', { count: peerCount }) : t(`mesh.titles.${status}`),
    body: dependsOnPlatform ? t(`mesh.bodies.${status}.${ports.platform}`) : t(`mesh.bodies.${status}`),
    action: actions[status],
  };
}
