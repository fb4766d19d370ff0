import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import type { LightMode } from '../../core/signal/light';
import { Callout } from '../../ui/Callout';
import { useTranslation } from '../../ui/useTranslation';
import { useLowBatteryPercent } from './useLowBatteryPercent';

interface Props {
  mode: LightMode;
  onChangeMode: (mode: LightMode) => void;
}

export function LowBatteryHint({ mode, onChangeMode }: Props): ReactNode {
  const { t } = useTranslation();
  const percent = useLowBatteryPercent();
  if (percent === null) return null;
  const isMorse = mode === 'morse';
  return (
    <Callout
      isWarning
      icon={BatteryLow}
      title={t('light.lowBattery.title', { percent })}
      text={t(isMorse ? 'light.lowBattery.morseText' : 'light.lowBattery.text')}
      action={
        isMorse ? undefined : { label: t('light.lowBattery.useMorse'), onPress: () => onChangeMode('morse') }
      }
    />
  );
}
