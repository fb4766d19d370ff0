import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { canUseOtherCarriers, type EmergencyNumber } from '../../../core/emergency/emergencyNumbers';
import type { MessageLocation } from '../../../core/message/message';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { CountryRow } from './CountryRow';
import { CasualtyCoordinates, OwnCoordinates } from './DispatcherCoordinates';
import { useEmergencyNumbers } from './useEmergencyNumbers';

interface Props {
  mainNumber: EmergencyNumber;
  casualtyLocation: MessageLocation | null;
  onChangeCountry: () => void;
  onClose: () => void;
}

/** Stays open during the call, so that the user can return to it and read out the coordinates. */
export function CallSheet({ mainNumber, casualtyLocation, onChangeCountry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { systemApps } = useServices();
  const { isTextLarge } = useTheme();
  const { chosenNumber, countryNumbers } = useEmergencyNumbers();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);
  const allNumbers = chosenNumber?.service === 'private' ? [...countryNumbers, chosenNumber] : countryNumbers;
  const otherNumbers = allNumbers.filter(({ phoneNumber }) => phoneNumber !== mainNumber.phoneNumber);
  const hasEmergencyRouting = canUseOtherCarriers(mainNumber);

  function openDialer(phoneNumber: string): void {
    setFailedNumber(null);
    void systemApps.openDialer(phoneNumber).then((isOpen) => {
      if (!isOpen) setFailedNumber(phoneNumber);
    });
  }

  return (
    <Sheet
      title={t(`call.confirm.${mainNumber.service}`)}
      body={hasEmergencyRouting ? undefined : t('call.ownCarrierAdvice')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.close')} onPress={onClose} />
          {failedNumber === null ? (
            <Button
              variant="primary"
              icon={Phone}
              label={t('call.callNow', { phoneNumber: mainNumber.phoneNumber })}
              onPress={() => openDialer(mainNumber.phoneNumber)}
            />
          ) : (
            <Callout
              isWarning
              title={t('call.failed')}
              text={t('call.failedDetail', { phoneNumber: failedNumber })}
            />
          )}
        </>
      }
    >
      <Column gap="sm">
        {/* At a large text size, the country would push the coordinates out of view. */}
        {!isTextLarge && <CountryRow onPress={onChangeCountry} />}
        {casualtyLocation ? <CasualtyCoordinates location={casualtyLocation} /> : <OwnCoordinates />}
        {isTextLarge && <CountryRow onPress={onChangeCountry} />}
      </Column>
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
      {hasEmergencyRouting && (
        <Text variant="detail" tone="secondary">
          {t('call.advice')}
        </Text>
      )}
    </Sheet>
  );
}
