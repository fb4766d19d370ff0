import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useServices } from './useServices';

/** Shown after a call for help stops. Accepting replaces the current screen with the sending screen. */
export function SafeOfferSheet({ onDecline }: { onDecline: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sender } = useServices();

  function sendSafe(): void {
    sender.sendMessage('mesh', TEMPLATE_TEXTS.safe);
    router.replace('/sending');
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
