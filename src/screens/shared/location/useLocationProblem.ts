import { getLocationProblemType, type LocationProblemType } from '../../../services/location/locationState';
import { useTranslation } from '../../../ui/useTranslation';
import { useAllowPermission } from '../readiness/useAllowPermission';
import { useClockValue } from '../time/useClockValue';
import { useServices } from '../useServices';
import { useLocationState } from './useLocationState';

export interface LocationProblem {
  type: LocationProblemType;
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

/** Returns why the user's location is missing or unreliable, or null. For a screen that runs the GPS receiver. */
export function useLocationProblem(): LocationProblem | null {
  const { t } = useTranslation();
  const allowPermission = useAllowPermission();
  const { openSettings } = useServices().systemApps;
  const { steadyClock } = useServices();
  const state = useLocationState();
  const type = useClockValue(() => getLocationProblemType(state, steadyClock.getSteadyMs()));
  if (type === null) return null;

  const actions: Partial<Record<LocationProblemType, LocationProblem['action']>> = {
    undetermined: { label: t('location.allow'), onPress: () => allowPermission('location') },
    refused: { label: t('common.openSettings'), onPress: () => allowPermission('location') },
    'switched-off': { label: t('location.turnOn'), onPress: () => openSettings('location') },
    approximate: { label: t('common.openSettings'), onPress: () => openSettings('app') },
  };
  return {
    type,
    title: t(`location.problems.${type}.title`),
    body: t(`location.problems.${type}.body`),
    action: actions[type],
  };
}
