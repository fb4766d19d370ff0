import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { getCountryNumbers } from '../../../core/emergency/emergencyNumbers';
import { getCountryName, searchCountries } from '../../../i18n/countries';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';

const MAX_RESULT_COUNT = 8;

/** Lists the detected countries until the user types a name. */
export function CountrySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, language } = useTranslation();
  const { country } = useServices();
  const { countryCode, source } = useStore(country.store);
  const [detectedCodes] = useState(country.getDetectedCountryCodes);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = searchCountries(query, language);
  const countries = isSearching
    ? matches.slice(0, MAX_RESULT_COUNT)
    : [...new Set([countryCode ?? [], detectedCodes].flat())].map((code) => ({
        code,
        name: getCountryName(code, language),
      }));

  function chooseCountry(code: string | null): void {
    country.chooseCountry(code);
    onClose();
  }

  return (
    <Sheet
      title={t('call.country.title')}
      onClose={onClose}
      actions={<Button label={t('common.cancel')} onPress={onClose} />}
    >
      <Field label={t('call.country.search')} value={query} onChange={setQuery} />
      <Column>
        {countries.map(({ code, name }) => (
          <ListRow
            key={code}
            title={name}
            value={getCountryNumbers(code)[0].phoneNumber}
            trailing={code === countryCode ? <Icon icon={Check} tone="accent" /> : undefined}
            onPress={() => chooseCountry(code)}
          />
        ))}
        {source === 'chosen' && !isSearching && (
          <ListRow title={t('call.country.automatic')} onPress={() => chooseCountry(null)} />
        )}
      </Column>
      {isSearching && matches.length === 0 && <Text tone="secondary">{t('call.country.noMatch')}</Text>}
      {matches.length > MAX_RESULT_COUNT && <Text tone="secondary">{t('call.country.moreMatches')}</Text>}
    </Sheet>
  );
}
