import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MessageAlert } from '../../core/message/MessageAlert';
import { describeAlert } from '../../i18n/describeAlert';
import { IconButton } from '../../ui/IconButton';
import { Toast } from '../../ui/Toast';
import { useServices } from './useServices';

const ALERT_ICONS = { help: Siren, safe: CircleCheck, reply: Footprints };

function openAlert(alert: Exclude<MessageAlert, { type: 'reply' }>): void {
  if (alert.type === 'help' && alert.messageCount > 1) router.navigate('/inbox');
  else router.push({ pathname: '/message', params: { id: alert.entryId } });
}

/** `canOpen` is false over a full-screen signal, which a stray tap must not leave. */
export function AlertOutlet({ canOpen = true }: { canOpen?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const alert = useStore(alerts.store, (state) => state.alert);
  if (!alert) return null;

  const action =
    canOpen && alert.type !== 'reply'
      ? {
          label: t('common.open'),
          onPress: () => {
            alerts.dismissAlert();
            openAlert(alert);
          },
        }
      : undefined;
  return (
    <Toast
      {...describeAlert(t, alert)}
      icon={ALERT_ICONS[alert.type]}
      isHighlighted
      action={action}
      accessory={<IconButton icon={X} label={t('common.dismiss')} onPress={alerts.dismissAlert} />}
    />
  );
}
