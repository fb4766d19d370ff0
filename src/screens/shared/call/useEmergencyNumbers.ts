import { useStore } from 'zustand';
import {
  type EmergencyNumber,
  getCountryNumbers,
  resolveChosenNumber,
} from '../../../core/emergency/emergencyNumbers';
import { getCountryName } from '../../../i18n/countries';
import type { CountryState } from '../../../services/country/createCountryService';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

interface EmergencyNumbers extends CountryState {
  countryNumbers: readonly [EmergencyNumber, ...EmergencyNumber[]];
  /** The user's number, if it applies in this country. */
  chosenNumber: EmergencyNumber | null;
  /** `chosenNumber`, or else the country's default. */
  primaryNumber: EmergencyNumber;
}

export function useEmergencyNumbers(): EmergencyNumbers {
  const { country, settings } = useServices();
  const { countryCode, source } = useStore(country.store);
  const phoneNumber = useStore(settings.store, (state) => state.emergencyNumber);
  const numberCountryCode = useStore(settings.store, (state) => state.emergencyNumberCountryCode);
  const countryNumbers = getCountryNumbers(countryCode);
  const chosenNumber = resolveChosenNumber(
    phoneNumber === null ? null : { phoneNumber, countryCode: numberCountryCode },
    countryCode,
  );
  return {
    countryCode,
    source,
    countryNumbers,
    chosenNumber,
    primaryNumber: chosenNumber ?? countryNumbers[0],
  };
}

export function useCountryName(): string {
  const { t, language } = useTranslation();
  const countryCode = useStore(useServices().country.store, (state) => state.countryCode);
  return countryCode === null ? t('call.country.unknown') : getCountryName(countryCode, language);
}
