import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getOpenRevision } from '../../services/incident/IncidentService';
import { Callout } from '../../ui/Callout';
import { useTranslation } from '../../ui/useTranslation';
import { MuteNotice } from '../shared/alerts/MuteNotice';
import { CallButton } from '../shared/call/CallButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { LocationCard } from '../shared/location/LocationCard';
import { useServices } from '../shared/useServices';
import { IncidentCard } from './IncidentCard';
import { MeshBadge } from './MeshBadge';
import { SetupCard } from './SetupCard';
import { SosButton } from './SosButton';
import { TileGrid } from './TileGrid';
import { UnreportedCard } from './UnreportedCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { incident, isStoragePersistent } = useServices();
  const isBroadcastOnCard = useStore(
    incident.store,
    (state) => getOpenRevision(state) !== null && !state.activeChannels.includes('beacon'),
  );
  return (
    <AppScreen
      title={t('home.title')}
      headerAccessory={<MeshBadge />}
      hasBackButton={false}
      hasOwnScroll
      ownActivity={isBroadcastOnCard ? 'broadcast' : 'beacon'}
      actions={
        <>
          <CallButton />
          <SosButton />
        </>
      }
    >
      <TileGrid
        header={
          <>
            <IncidentCard />
            <UnreportedCard />
            <MuteNotice />
            {!isStoragePersistent() && (
              <Callout isWarning title={t('home.storageFailed')} text={t('home.storageFailedDetail')} />
            )}
            <SetupCard />
            <LocationCard />
          </>
        }
      />
    </AppScreen>
  );
}
