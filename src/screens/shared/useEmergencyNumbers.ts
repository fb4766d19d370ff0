import { useStore } from 'zustand';
import { type EmergencyNumber, getCountryNumbers } from '../../core/emergency/emergencyNumbers';
import { useServices } from './useServices';

interface EmergencyNumbers {
  /** The number that the user set, or else the region's default. */
  primaryNumber: string;
  regionalNumbers: readonly EmergencyNumber[];
}

export function useEmergencyNumbers(): EmergencyNumbers {
  const { localization, settings } = useServices();
  const regionCode = useStore(localization.store, (state) => state.regionCode);
  const customNumber = useStore(settings.store, (state) => state.emergencyNumber);
  const regionalNumbers = getCountryNumbers(regionCode);
  return { primaryNumber: customNumber ?? regionalNumbers[0].phoneNumber, regionalNumbers };
}
