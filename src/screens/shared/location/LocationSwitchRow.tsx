import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isLocationShared } from '../../../services/incident/createContentSource';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useAllowPermission } from '../readiness/useAllowPermission';
import { useServices } from '../useServices';
import { useFixSummary } from './useFixSummary';
import { useLocationState } from './useLocationState';

/** Whether the mesh, QR and sound carry the user's location. Switching it on asks for the permission. */
export function LocationSwitchRow(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const allowPermission = useAllowPermission();
  const locationState = useLocationState();
  const { status, fix } = locationState;
  const isOn = useStore(settings.store, (state) => isLocationShared(state, locationState));
  const fixSummary = useFixSummary(fix);

  function describeLocation(): string {
    if (status === 'refused') return t('common.position.statuses.refused');
    if (!isOn) return t('send.positionStaysInText');
    if (status === 'undetermined') return t('send.locationAskedLater');
    if (status === 'switched-off' || status === 'failed') {
      return fixSummary ?? t(`common.position.statuses.${status}`);
    }
    return fixSummary ?? t('common.position.statuses.searching');
  }

  function setIncluded(locationIncluded: boolean): void {
    settings.updateSettings({ locationIncluded });
    if (locationIncluded && (status === 'undetermined' || status === 'refused')) allowPermission('location');
  }

  return (
    <SwitchRow
      icon={LocateFixed}
      title={t('send.includePosition')}
      detail={isOn ? `${describeLocation()}\n${t('send.positionIsPublic')}` : describeLocation()}
      isOn={isOn}
      onChange={setIncluded}
    />
  );
}
