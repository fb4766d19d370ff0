import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import type { MessageLocation } from '../../../core/message/message';
import { Button } from '../../../ui/Button';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { CallSheet } from './CallSheet';
import { CountrySheet } from './CountrySheet';
import { useEmergencyNumbers } from './useEmergencyNumbers';

interface Props {
  /** Lists the general or ambulance number first, also if the user chose another. */
  isMedical?: boolean;
  /** The location of a received message. Without it, the sheet shows the user's. */
  casualtyLocation?: MessageLocation | null;
}

/** Asks for confirmation first, because iOS dials an emergency number immediately. */
export function CallButton({ isMedical = false, casualtyLocation = null }: Props): ReactNode {
  const { t } = useTranslation();
  const { country } = useServices();
  const { countryNumbers, primaryNumber } = useEmergencyNumbers();
  const [openSheet, setOpenSheet] = useState<'call' | 'country' | null>(null);
  const mainNumber = isMedical ? countryNumbers[0] : primaryNumber;

  function openCallSheet(): void {
    country.refreshCountry();
    setOpenSheet('call');
  }

  return (
    <>
      <Button
        icon={Phone}
        label={t('call.call', { phoneNumber: mainNumber.phoneNumber })}
        onPress={openCallSheet}
      />
      {openSheet === 'call' && (
        <CallSheet
          mainNumber={mainNumber}
          casualtyLocation={casualtyLocation}
          onChangeCountry={() => setOpenSheet('country')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'country' && <CountrySheet onClose={openCallSheet} />}
    </>
  );
}
