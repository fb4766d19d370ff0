import { type ReactNode, useSyncExternalStore } from 'react';
import { getOpenRevision } from '../../services/incident/IncidentService';
import { Callout } from '../../ui/Callout';
import { useTranslation } from '../../ui/useTranslation';
import { MuteNotice } from '../shared/alerts/MuteNotice';
import { CallButton } from '../shared/call/CallButton';
import { AppScreen } from '../shared/frame/AppScreen';
import { useFocusedStore } from '../shared/frame/useFocusedStore';
import { LocationCard } from '../shared/location/LocationCard';
import { useServices } from '../shared/useServices';
import { IncidentCard } from './IncidentCard';
import { MeshBadge } from './MeshBadge';
import { SetupCard } from './SetupCard';
import { SosButton } from './SosButton';
import { TileGrid } from './TileGrid';
import { UnreportedCard } from './UnreportedCard';

function HomeCards(): ReactNode {
  const { t } = useTranslation();
  const { isStoragePersistent, subscribeToFailover } = useServices();
  const isPersistent = useSyncExternalStore(subscribeToFailover, isStoragePersistent);
  return (
    <>
      <IncidentCard />
      <UnreportedCard />
      <MuteNotice />
      {!isPersistent && (
        <Callout isWarning title={t('home.storageFailed')} text={t('home.storageFailedDetail')} />
      )}
      <SetupCard />
      <LocationCard />
    </>
  );
}

// Constant elements, so that a change of the incident does not render the tiles.
const MESH_BADGE = <MeshBadge />;
const CONTENT = <TileGrid header={<HomeCards />} />;
const ACTIONS = (
  <>
    <CallButton />
    <SosButton />
  </>
);

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isBroadcastOnCard = useFocusedStore(
    useServices().incident.store,
    (state) => getOpenRevision(state) !== null && !state.activeChannels.includes('beacon'),
  );
  return (
    <AppScreen
      title={t('home.title')}
      headerAccessory={MESH_BADGE}
      hasBackButton={false}
      hasOwnScroll
      ownActivity={isBroadcastOnCard ? 'broadcast' : 'beacon'}
      actions={ACTIONS}
    >
      {CONTENT}
    </AppScreen>
  );
}
