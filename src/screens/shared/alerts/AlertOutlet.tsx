import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DistressAlert, SafeAlert } from '../../../core/message/MessageAlert';
import { describeUpdateAlert } from '../../../i18n/describeAlert';
import { IconButton } from '../../../ui/IconButton';
import { Toast } from '../../../ui/Toast';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { DistressBanner } from './DistressBanner';

const UPDATE_ICONS = { safe: CircleCheck, reply: Footprints };

/** `canOpen` is false over a full-screen signal, which an accidental tap must not close. */
export function AlertOutlet({ canOpen = true }: { canOpen?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const alert = useStore(alerts.store, (state) => state.alert);
  if (!alert) return null;

  function openAlert(openedAlert: DistressAlert | SafeAlert): void {
    alerts.dismissAlert();
    if (openedAlert.type === 'distress' && openedAlert.entryCount > 1) router.navigate('/inbox');
    else router.navigate({ pathname: '/message', params: { id: openedAlert.entry.id } });
  }

  const onOpen = canOpen && alert.type !== 'reply' ? () => openAlert(alert) : undefined;
  if (alert.type === 'distress') return <DistressBanner alert={alert} onOpen={onOpen} />;
  return (
    <Toast
      {...describeUpdateAlert(t, alert)}
      icon={UPDATE_ICONS[alert.type]}
      isHighlighted
      action={onOpen && { label: t('common.open'), onPress: onOpen }}
      accessory={<IconButton icon={X} label={t('common.dismiss')} onPress={alerts.dismissAlert} />}
    />
  );
}
