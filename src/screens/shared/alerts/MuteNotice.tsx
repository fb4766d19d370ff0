import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { CardRow } from '../../../ui/CardRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { useMutedMinuteCount } from './useMutedMinuteCount';

/** Renders only while alerts are muted. */
export function MuteNotice(): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const minuteCount = useMutedMinuteCount();
  if (minuteCount === 0) return null;
  return (
    <CardRow
      icon={BellOff}
      title={t('alerts.muted', { minuteCount })}
      detail={t('alerts.unmuteHint')}
      onPress={alerts.unmuteAlerts}
      trailing={false}
    />
  );
}
