import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { listRowStyles } from '../../ui/ListRow';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTranslation } from '../../ui/useTranslation';
import { CountryRow } from '../shared/call/CountryRow';
import { CountrySheet } from '../shared/call/CountrySheet';
import { useEmergencyNumbers } from '../shared/call/useEmergencyNumbers';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';
import { PhoneNumberSheet } from './PhoneNumberSheet';

interface OptionProps {
  title: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

function NumberOption({ title, detail, isSelected, onPress }: OptionProps): ReactNode {
  const mark = <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'accent' : 'secondary'} />;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, detail]}
      onPress={onPress}
      style={listRowStyles.row}
    >
      <RowContent title={title} detail={detail} trailing={mark} />
    </Touchable>
  );
}

export function EmergencyNumberScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { playHaptic } = useTheme();
  const { countryCode, countryNumbers, primaryNumber } = useEmergencyNumbers();
  const [openSheet, setOpenSheet] = useState<'number' | 'country' | null>(null);
  const isCustom = primaryNumber.service === 'private';

  function selectNumber(emergencyNumber: string | null): void {
    setOpenSheet(null);
    playHaptic('selection');
    settings.updateSettings({ emergencyNumber, emergencyNumberCountryCode: countryCode });
  }

  return (
    <AppScreen title={t('settings.emergencyNumber.title')}>
      <CountryRow onPress={() => setOpenSheet('country')} />
      <View role="radiogroup" aria-label={t('settings.emergencyNumber.title')}>
        {countryNumbers.map(({ phoneNumber, service }, index) => {
          const isDefault = index === 0;
          const serviceName = t(`call.services.${service}`);
          return (
            <NumberOption
              key={phoneNumber}
              title={phoneNumber}
              detail={
                isDefault
                  ? t('settings.emergencyNumber.regionDefault', { service: serviceName })
                  : serviceName
              }
              isSelected={phoneNumber === primaryNumber.phoneNumber}
              // The default is stored as null, so that it follows an update of the table.
              onPress={() => selectNumber(isDefault ? null : phoneNumber)}
            />
          );
        })}
        <NumberOption
          title={isCustom ? primaryNumber.phoneNumber : t('settings.emergencyNumber.custom')}
          detail={t(
            isCustom ? 'settings.emergencyNumber.customChosen' : 'settings.emergencyNumber.customDetail',
          )}
          isSelected={isCustom}
          onPress={() => setOpenSheet('number')}
        />
      </View>
      <Text variant="detail" tone="secondary">
        {t('settings.emergencyNumber.body')}
      </Text>
      {openSheet === 'country' && <CountrySheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'number' && (
        <PhoneNumberSheet
          initialInput={isCustom ? primaryNumber.phoneNumber : ''}
          onSave={selectNumber}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </AppScreen>
  );
}
