import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Statement } from '../../ui/Statement';
import { AppScreen } from '../shared/frame/AppScreen';
import { useServices } from '../shared/useServices';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.privacy' });
  const { platform } = useServices();
  return (
    <AppScreen title={t('title')}>
      <Column gap="xl">
        <Statement icon={Smartphone} title={t('storageTitle')} body={t('storageBody')} />
        <Statement icon={Radio} title={t('broadcastTitle')} body={t('broadcastBody')} />
        <Statement icon={Bluetooth} title={t('bluetoothTitle')} body={t('bluetoothBody')} />
        <Statement icon={MicOff} title={t('sensorsTitle')} body={t('sensorsBody')} />
        <Statement icon={Store} title={t('storeTitle')} body={t(`storeBody.${platform}`)} />
        {platform === 'android' && (
          <Statement icon={ChartColumn} title={t('nearbyTitle')} body={t('nearbyBody')} />
        )}
        <Statement icon={Languages} title={t('translationsTitle')} body={t('translationsBody')} />
      </Column>
    </AppScreen>
  );
}
