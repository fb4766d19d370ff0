import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../ui/Callout';
import { AppScreen } from '../shared/AppScreen';
import { CallButton } from '../shared/CallButton';
import { LocationCard } from '../shared/LocationCard';
import { useServices } from '../shared/useServices';
import { MeshBadge } from './MeshBadge';
import { ResumeOffer } from './ResumeOffer';
import { SosButton } from './SosButton';
import { TileGrid } from './TileGrid';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isStoragePersistent } = useServices();
  return (
    <AppScreen
      title={t('home.title')}
      headerAccessory={<MeshBadge />}
      hasBackButton={false}
      ownActivity="beacon"
      actions={
        <>
          <CallButton />
          <SosButton />
        </>
      }
    >
      <ResumeOffer />
      {!isStoragePersistent && (
        <Callout isWarning title={t('home.storageFailed')} text={t('home.storageFailedDetail')} />
      )}
      <LocationCard />
      <TileGrid />
    </AppScreen>
  );
}
