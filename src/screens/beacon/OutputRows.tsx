import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS, SECOND_MS } from '../../core/time';
import type { BeaconPlan } from '../../services/beacon/beaconState';
import { SwitchRow } from '../../ui/SwitchRow';
import { useTranslation } from '../../ui/useTranslation';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';
import { useClockValue } from '../shared/time/useClockValue';
import { useServices } from '../shared/useServices';
import { useBatterySummary } from './useBatterySummary';
import { MIN_COUNTDOWN_MS } from './useNextSignalText';

interface Props {
  plan: BeaconPlan;
}

export function LightRow({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const status = useStore(beacon.store, (state) => state.lightStatus);
  return (
    <SwitchRow
      icon={Flashlight}
      title={t('beacon.light')}
      detail={status === 'torch' ? t(`beacon.rhythms.${plan.rhythm}`) : t(`beacon.statuses.${status}`)}
      isOn={plan.isLightEnabled}
      onChange={(isLightEnabled) => beacon.updateConfiguration({ isLightEnabled })}
    />
  );
}

export function WhistleRow({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const status = useStore(beacon.store, (state) => state.whistleStatus);
  const detail = useClockValue(() => {
    if (status !== 'playing') return t(`beacon.statuses.${status}`);
    const gapMs = beacon.getWhistleGapMs() ?? 0;
    if (gapMs < MIN_COUNTDOWN_MS) return t('beacon.whistleSounding');
    if (gapMs > MINUTE_MS) return t('beacon.whistleQuietMinutes', { count: Math.ceil(gapMs / MINUTE_MS) });
    return t('beacon.whistleQuiet', { count: Math.ceil(gapMs / SECOND_MS) });
  });
  return (
    <SwitchRow
      icon={Volume2}
      title={t('beacon.whistle')}
      detail={detail}
      isOn={plan.isWhistleEnabled}
      onChange={(isWhistleEnabled) => beacon.updateConfiguration({ isWhistleEnabled })}
    />
  );
}

export function BroadcastRow({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const { title } = useMeshStatus();
  return (
    <SwitchRow
      icon={Waypoints}
      title={t('beacon.nearbyPhones')}
      detail={plan.isBroadcastEnabled ? title : t('beacon.statuses.off')}
      isOn={plan.isBroadcastEnabled}
      onChange={(isBroadcastEnabled) => beacon.updateConfiguration({ isBroadcastEnabled })}
    />
  );
}

export function PowerSavingRow({ plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { beacon } = useServices();
  const batterySummary = useBatterySummary();
  return (
    <SwitchRow
      icon={BatteryMedium}
      title={t('beacon.powerSaving')}
      detail={[batterySummary, t('beacon.powerSavingDetail')].filter(Boolean).join('\n')}
      isOn={plan.isPowerSavingEnabled}
      onChange={(isPowerSavingEnabled) => beacon.updateConfiguration({ isPowerSavingEnabled })}
    />
  );
}
