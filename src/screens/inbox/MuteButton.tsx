import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useTranslation } from '../../ui/useTranslation';
import { useMutedMinuteCount } from '../shared/alerts/useMutedMinuteCount';
import { useServices } from '../shared/useServices';

export function MuteButton(): ReactNode {
  const { t } = useTranslation();
  const { alerts, toasts } = useServices();
  const isMuted = useMutedMinuteCount() > 0;

  function muteAlerts(): void {
    alerts.muteAlerts();
    toasts.showToast({
      tone: 'success',
      title: t('alerts.mutedForHour'),
      detail: t('alerts.mutedDetail'),
      action: { label: t('common.undo'), onPress: alerts.unmuteAlerts },
    });
  }

  function unmuteAlerts(): void {
    alerts.unmuteAlerts();
    toasts.showToast({ tone: 'success', title: t('alerts.unmuted') });
  }

  return isMuted ? (
    <IconButton isFilled icon={BellOff} label={t('alerts.unmute')} onPress={unmuteAlerts} />
  ) : (
    <IconButton icon={Bell} label={t('alerts.mute')} onPress={muteAlerts} />
  );
}
