import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useStore } from 'zustand';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { useTranslation } from '../../ui/useTranslation';
import { useLocationProblem } from '../shared/location/useLocationProblem';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { useAllowPermission } from '../shared/readiness/useAllowPermission';
import { usePlaybackProblem } from '../shared/signal/usePlaybackProblem';
import { useServices } from '../shared/useServices';

const POWER_SAVING_HINT_PERCENT = 20;

/** In descending severity. Problems that the user cannot fix come last, so that they hide no other. */
const PROBLEM_ORDER = [
  'all-off',
  'mesh-blocked',
  'whistle',
  'location-blocked',
  'battery',
  'camera-refused',
  'screen-light',
  'location-weak',
  'mesh-unsupported',
] as const;

export interface BeaconProblem {
  id: (typeof PROBLEM_ORDER)[number];
  icon: LucideIcon;
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

function useSwitchProblem({
  isLightEnabled,
  isWhistleEnabled,
  isBroadcastEnabled,
}: BeaconPlan): BeaconProblem | null {
  const { t } = useTranslation();
  const { beacon } = useServices();
  if (isLightEnabled || isWhistleEnabled || isBroadcastEnabled) return null;
  const enableOutputs = (): void =>
    beacon.updateConfiguration({ isLightEnabled: true, isWhistleEnabled: true, isBroadcastEnabled: true });
  return {
    id: 'all-off',
    icon: TriangleAlert,
    title: t('beacon.nothingRunning'),
    text: t('beacon.problems.allOff.text'),
    action: { label: t('beacon.problems.allOff.action'), onPress: enableOutputs },
  };
}

function useMeshProblem({ isBroadcastEnabled }: BeaconPlan): BeaconProblem | null {
  const { isRunning, title, body, action } = useMeshStatus();
  if (!isBroadcastEnabled || isRunning) return null;
  return { id: action ? 'mesh-blocked' : 'mesh-unsupported', icon: Waypoints, title, text: body, action };
}

function useWhistleProblem(): BeaconProblem | null {
  const status = useStore(useServices().beacon.store, (state) => state.whistleStatus);
  const problem = usePlaybackProblem();
  return problem && (status === 'playing' || status === 'waiting') ? { ...problem, id: 'whistle' } : null;
}

function useSharedLocationProblem(): BeaconProblem | null {
  const isIncluded = useStore(useServices().settings.store, (state) => state.locationIncluded);
  const problem = useLocationProblem();
  if (!problem || !isIncluded) return null;
  const { type, title, body, action } = problem;
  const isDegraded = type === 'searching' || type === 'stale' || type === 'approximate' || !action;
  return {
    id: isDegraded ? 'location-weak' : 'location-blocked',
    icon: LocateOff,
    title,
    text: body,
    action,
  };
}

function useBatteryProblem({ isPowerSavingEnabled }: BeaconPlan): BeaconProblem | null {
  const { t } = useTranslation();
  const { battery, beacon } = useServices();
  const { levelPercent, isCharging } = useStore(battery.store);
  if (
    isPowerSavingEnabled ||
    isCharging ||
    levelPercent === null ||
    levelPercent > POWER_SAVING_HINT_PERCENT
  ) {
    return null;
  }
  return {
    id: 'battery',
    icon: BatteryLow,
    title: t('beacon.batteryLevel', { value: levelPercent }),
    text: t('beacon.problems.battery.text'),
    action: {
      label: t('beacon.problems.battery.action'),
      onPress: () => beacon.updateConfiguration({ isPowerSavingEnabled: true }),
    },
  };
}

function useLightProblem(): BeaconProblem | null {
  const { t } = useTranslation();
  const { beacon, torch } = useServices();
  const allowPermission = useAllowPermission();
  const isScreenLight = useStore(beacon.store, (state) => state.lightStatus === 'screen');
  const availability = useStore(torch.store, (state) => state.availability);
  if (!isScreenLight) return null;
  if (availability === 'camera-refused') {
    return {
      id: 'camera-refused',
      icon: FlashlightOff,
      title: t('beacon.problems.cameraRefused.title'),
      text: t('beacon.problems.cameraRefused.text'),
      action: { label: t('beacon.problems.cameraRefused.action'), onPress: () => allowPermission('camera') },
    };
  }
  return {
    id: 'screen-light',
    icon: FlashlightOff,
    title: t(
      availability === 'no-flash' ? 'beacon.problems.noFlash.title' : 'beacon.problems.noFlash.failedTitle',
    ),
    text: t('beacon.problems.noFlash.text'),
    action: { label: t('beacon.flashScreen'), onPress: () => router.navigate('/beacon-signal') },
  };
}

/** Returns the beacon's current problems in `PROBLEM_ORDER`. */
export function useBeaconProblems(plan: BeaconPlan): BeaconProblem[] {
  const problems = [
    useSwitchProblem(plan),
    useMeshProblem(plan),
    useWhistleProblem(),
    useSharedLocationProblem(),
    useBatteryProblem(plan),
    useLightProblem(),
  ];
  return problems
    .filter((problem) => problem !== null)
    .sort((first, second) => PROBLEM_ORDER.indexOf(first.id) - PROBLEM_ORDER.indexOf(second.id));
}
