import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAllowPermission } from './useAllowPermission';
import { useFixSummary } from './useFixSummary';
import { useServices } from './useServices';

/** Whether calls for help carry the user's location. Switching it on asks for the permission. */
export function LocationSwitchRow(): ReactNode {
  const { t } = useTranslation();
  const { location, sender, settings } = useServices();
  const allowPermission = useAllowPermission();
  const { status, fix } = useStore(location.store);
  const isPermitted = status !== 'undetermined' && status !== 'refused';
  const isOn = useStore(settings.store, (state) => state.locationIncluded) && isPermitted;
  const fixSummary =
    useFixSummary(fix) ?? t(`common.position.statuses.${status === 'idle' ? 'searching' : status}`);

  function setIncluded(isIncluded: boolean): void {
    sender.setLocationIncluded(isIncluded);
    if (isIncluded && !isPermitted) allowPermission('location');
  }

  const lines = [(isOn || status === 'refused') && fixSummary, t('send.positionIsPublic')];
  return (
    <SwitchRow
      icon={LocateFixed}
      title={t('send.includePosition')}
      detail={lines.filter(Boolean).join('\n')}
      isOn={isOn}
      onChange={setIncluded}
    />
  );
}
