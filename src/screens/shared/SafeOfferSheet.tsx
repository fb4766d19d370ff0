import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useServices } from './useServices';

interface Props {
  onDecline: () => void;
  onSent: () => void;
}

/** Shown after a call for help stops. */
export function SafeOfferSheet({ onDecline, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();

  function sendSafe(): void {
    sender.sendMessage('mesh', TEMPLATE_TEXTS.safe);
    onSent();
  }

  return (
    <Sheet
      title={t('send.safeOffer.title')}
      body={t('send.safeOffer.body')}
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
