import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { hasListedNumbers } from '../../../core/emergency/emergencyNumbers';
import { CardRow } from '../../../ui/CardRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { useCountryName } from './useEmergencyNumbers';

export function CountryRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { countryCode, source } = useStore(useServices().country.store);
  const isUnlisted = countryCode !== null && !hasListedNumbers(countryCode);
  const lines = [t(`call.country.sources.${source}`), isUnlisted && t('call.country.unlisted')];
  return (
    <CardRow
      icon={Globe}
      title={useCountryName()}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
