import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useEmergencyNumbers } from './useEmergencyNumbers';
import { useServices } from './useServices';

function CallSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { errorReporter, ports, toasts } = useServices();
  const { primaryNumber, regionalNumbers } = useEmergencyNumbers();
  const otherNumbers = regionalNumbers.filter(({ phoneNumber }) => phoneNumber !== primaryNumber);
  const primaryService = regionalNumbers.find(({ phoneNumber }) => phoneNumber === primaryNumber)?.service;

  function openDialer(phoneNumber: string): void {
    onClose();
    ports.systemApps.openDialer(phoneNumber).catch((error: unknown) => {
      errorReporter.logError('openDialer', error);
      toasts.showToast({
        tone: 'error',
        title: t('call.failed'),
        detail: t('call.failedDetail', { phoneNumber }),
      });
    });
  }

  return (
    <Sheet
      title={t(`call.confirm.${primaryService ?? 'general'}`)}
      body={t('call.advice')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="primary"
            icon={Phone}
            label={t('call.callNow', { phoneNumber: primaryNumber })}
            onPress={() => openDialer(primaryNumber)}
          />
        </>
      }
    >
      {otherNumbers.length > 0 && (
        <Section title={t('call.otherNumbers')} gap="none">
          {otherNumbers.map(({ phoneNumber, service }) => (
            <ListRow
              key={phoneNumber}
              title={t(`call.services.${service}`)}
              value={phoneNumber}
              trailing={<Icon icon={Phone} tone="accent" />}
              onPress={() => openDialer(phoneNumber)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

/** Asks for confirmation first, because iOS dials an emergency number immediately. */
export function CallButton(): ReactNode {
  const { t } = useTranslation();
  const { primaryNumber } = useEmergencyNumbers();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        icon={Phone}
        label={t('call.call', { phoneNumber: primaryNumber })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CallSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
