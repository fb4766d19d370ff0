import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { PermissionCheck, ReadinessCheck } from '../../services/readiness/getReadinessChecks';
import { useTranslation } from '../../ui/useTranslation';
import { useCountryName, useEmergencyNumbers } from '../shared/call/useEmergencyNumbers';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { useAllowPermission } from '../shared/readiness/useAllowPermission';
import { useServices } from '../shared/useServices';
import { ActionRow, type RowAction } from './ActionRow';

function usePermissionAction(): (check: PermissionCheck) => RowAction | undefined {
  const { t } = useTranslation();
  const { platform } = useServices();
  const allowPermission = useAllowPermission();
  const { openSettings } = useServices().systemApps;

  return ({ id, state }) => {
    if (state === 'undetermined') return { label: t('readiness.allow'), onPress: () => allowPermission(id) };
    if (state === 'switched-off')
      return { label: t('mesh.turnOnLocation'), onPress: () => openSettings('location') };
    if (state !== 'refused') return undefined;
    // iOS never repeats a prompt.
    const onPress = platform === 'ios' ? () => openSettings('app') : () => allowPermission(id);
    return { label: t('common.openSettings'), onPress };
  };
}

function useCheckDescription(check: ReadinessCheck): { detail: string; action?: RowAction } {
  const { t } = useTranslation();
  const allowPermission = useAllowPermission();
  const { settings } = useServices();
  const meshStatus = useMeshStatus();
  const { primaryNumber, source } = useEmergencyNumbers();
  const countryName = useCountryName();
  const getPermissionAction = usePermissionAction();

  if (check.id === 'mesh') {
    const { warning } = meshStatus;
    if (!warning) return { detail: t('readiness.meshRunning') };
    return { detail: `${warning.title}\n${warning.body}`, action: warning.action };
  }
  if (check.id === 'locationIncluded') {
    if (check.isReady) return { detail: t('readiness.locationIncludedStates.ready') };
    return {
      detail: t('readiness.locationIncludedStates.notReady'),
      action: {
        label: t('readiness.turnOn'),
        onPress: () => settings.updateSettings({ locationIncluded: true }),
      },
    };
  }
  if (check.id === 'battery') {
    return {
      detail: t(`readiness.batteryStates.${check.isReady ? 'ready' : 'notReady'}`, {
        percent: check.percent,
      }),
    };
  }
  if (check.id === 'volume') {
    return { detail: t(`readiness.volumeStates.${check.state}`, { percent: check.percent }) };
  }
  if (check.id === 'emergencyNumber') {
    return {
      detail: t(`readiness.numberStates.${check.state}`, {
        phoneNumber: primaryNumber.phoneNumber,
        countryName,
        source: t(`call.country.sources.${source}`),
      }),
      action: { label: t('readiness.change'), onPress: () => router.navigate('/settings/emergency-number') },
    };
  }
  if (check.id === 'resetExemption') {
    if (check.isReady) return { detail: t('readiness.resetExemptionStates.ready') };
    return {
      detail: t('readiness.resetExemptionStates.notReady'),
      action: { label: t('common.openSettings'), onPress: () => allowPermission('resetExemption') },
    };
  }
  return {
    detail: t(`readiness.permissionStates.${check.state}`, { purpose: t(`readiness.purposes.${check.id}`) }),
    action: getPermissionAction(check),
  };
}

export function CheckRow({ check }: { check: ReadinessCheck }): ReactNode {
  const { t } = useTranslation();
  const description = useCheckDescription(check);
  return (
    <ActionRow
      {...description}
      icon={check.isReady ? Check : CircleAlert}
      iconTone={check.isReady ? 'secondary' : 'accent'}
      title={t(`readiness.titles.${check.id}`)}
      stateLabel={t(check.isReady ? 'readiness.ready' : 'readiness.notReady')}
    />
  );
}
