import { useStore } from 'zustand';
import { isFixableProblem, isMeshRunning, type MeshStatus } from '../../../services/mesh/meshState';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface StatusText {
  title: string;
  body: string;
  /** The action that starts the mesh, if the user has one. */
  action?: { label: string; onPress: () => void };
}

interface MeshStatusDescription extends StatusText {
  status: MeshStatus;
  peerCount: number;
  /** The mesh is searching or connected. */
  isRunning: boolean;
  /** Why the mesh, or Bluetooth beside a connected platform transport, does not run. */
  warning: StatusText | null;
}

export function useMeshStatus(): MeshStatusDescription {
  const { t } = useTranslation();
  const { mesh, permissions, platform, settings } = useServices();
  const { openSettings } = useServices().systemApps;
  const status = useStore(mesh.store, (state) => state.status);
  const peerCount = useStore(mesh.store, (state) => state.peerCount);
  const bluetoothStatus = useStore(mesh.store, (state) => state.bluetoothStatus);
  const canPrompt = useStore(permissions.store, (state) => state.nearby === 'undetermined');
  const isRunning = isMeshRunning(status);

  function getAction(value: MeshStatus): StatusText['action'] {
    switch (value) {
      case 'off':
        return { label: t('mesh.turnOn'), onPress: () => settings.updateSettings({ meshEnabled: true }) };
      case 'permission-refused':
        return canPrompt
          ? { label: t('mesh.allow'), onPress: mesh.retryStart }
          : { label: t('common.openSettings'), onPress: () => openSettings('app') };
      case 'bluetooth-off':
        return { label: t('mesh.turnOnBluetooth'), onPress: () => openSettings('bluetooth') };
      case 'location-off':
        return { label: t('mesh.turnOnLocation'), onPress: () => openSettings('location') };
      case 'failed':
        return { label: t('common.tryAgain'), onPress: mesh.retryStart };
      case 'connected':
      case 'searching':
      case 'unsupported':
        return undefined;
    }
  }

  function describeStatus(value: MeshStatus): StatusText {
    return {
      title:
        value === 'connected' ? t('mesh.phonesInRange', { count: peerCount }) : t(`mesh.titles.${value}`),
      body:
        value === 'permission-refused' ? t(`mesh.bodies.${value}.${platform}`) : t(`mesh.bodies.${value}`),
      action: getAction(value),
    };
  }

  function getWarning(): StatusText | null {
    if (!isRunning) return describeStatus(status);
    return isFixableProblem(bluetoothStatus) ? describeStatus(bluetoothStatus) : null;
  }

  return { ...describeStatus(status), status, peerCount, isRunning, warning: getWarning() };
}
