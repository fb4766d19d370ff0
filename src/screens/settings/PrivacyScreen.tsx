import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Statement } from '../../ui/Statement';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <AppScreen title={t('settings.privacy.title')}>
      <Column gap="xl">
        <Statement
          icon={Smartphone}
          title={t('settings.privacy.storageTitle')}
          body={t('settings.privacy.storageBody')}
        />
        <Statement
          icon={Radio}
          title={t('settings.privacy.broadcastTitle')}
          body={t('settings.privacy.broadcastBody')}
        />
        <Statement
          icon={Bluetooth}
          title={t('settings.privacy.bluetoothTitle')}
          body={t('settings.privacy.bluetoothBody')}
        />
        <Statement
          icon={MicOff}
          title={t('settings.privacy.sensorsTitle')}
          body={t('settings.privacy.sensorsBody')}
        />
        <Statement
          icon={Store}
          title={t('settings.privacy.storeTitle')}
          body={t(`settings.privacy.storeBody.${platform}`)}
        />
        {platform === 'android' && (
          <Statement
            icon={ChartColumn}
            title={t('settings.privacy.nearbyTitle')}
            body={t('settings.privacy.nearbyBody')}
          />
        )}
        <Statement
          icon={Languages}
          title={t('settings.privacy.translationsTitle')}
          body={t('settings.privacy.translationsBody')}
        />
      </Column>
    </AppScreen>
  );
}
