import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TEMPLATE_TEXTS } from '../../../core/message/templates';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface Props {
  onDecline: () => void;
  onSent: () => void;
}

/** Shown after a distress transmission stops. */
export function SafePromptSheet({ onDecline, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { incident, sender } = useServices();
  const isDelivered = useStore(incident.store, (state) => state.isDelivered);

  function sendSafe(): void {
    sender.sendMessage('mesh', TEMPLATE_TEXTS.safe);
    onSent();
  }

  return (
    <Sheet
      title={t('send.safeOffer.title')}
      body={t(isDelivered ? 'send.safeOffer.body' : 'send.safeOffer.undeliveredBody')}
      onClose={onDecline}
      actions={
        <>
          <Button label={t('send.safeOffer.decline')} onPress={onDecline} />
          <Button
            variant="primary"
            icon={CircleCheck}
            label={t('send.safeOffer.accept')}
            onPress={sendSafe}
          />
        </>
      }
    />
  );
}
