import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getFixQuality } from '../../core/geo/fixQuality';
import type { LocationState } from '../../services/location/createLocationService';
import { useAllowPermission } from './useAllowPermission';
import { useClockValue } from './useClockValue';
import { useOpenSettings } from './useOpenSettings';
import { useServices } from './useServices';

type ProblemType =
  'undetermined' | 'refused' | 'switched-off' | 'failed' | 'searching' | 'stale' | 'approximate';

export interface LocationProblem {
  type: ProblemType;
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

function getProblemType({ status, fix }: LocationState, nowSteadyMs: number): ProblemType | null {
  if (status !== 'idle' && status !== 'searching' && status !== 'located') return status;
  if (!fix) return 'searching';
  const { isStale, isApproximate } = getFixQuality(fix, nowSteadyMs);
  if (isStale) return 'stale';
  return isApproximate ? 'approximate' : null;
}

/** Returns why the user's position is missing or unreliable, or null. For a screen that runs the GPS receiver. */
export function useLocationProblem(): LocationProblem | null {
  const { t } = useTranslation();
  const allowPermission = useAllowPermission();
  const openSettings = useOpenSettings();
  const { location, steadyClock } = useServices();
  const state = useStore(location.store);
  const type = useClockValue(() => getProblemType(state, steadyClock.getSteadyMs()));
  if (type === null) return null;

  const actions: Partial<Record<ProblemType, LocationProblem['action']>> = {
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
