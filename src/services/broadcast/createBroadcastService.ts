import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports/Unsubscribe';
import { convertToStoredPacket } from '../incident/createIncidentRecords';
import type { IncidentService, TransmissionLease } from '../incident/IncidentService';
import { enableMesh } from './enableMesh';
import {
  type BroadcastProgress,
  type PacketBroadcast,
  type PacketBroadcastDependencies,
  startPacketBroadcast,
} from './startPacketBroadcast';

export interface BroadcastState {
  /** Null while the user's message is not being broadcast. */
  progress: BroadcastProgress | null;
}

/** Transmits the revisions of the incident service by mesh. */
export interface BroadcastService {
  store: StoreApi<BroadcastState>;
  /** Call it after `openIncident` or `closeIncident`. A running broadcast continues. It enables the mesh. */
  startBroadcast: () => void;
  stopBroadcast: () => void;
  /** Call it while a screen shows the progress. An acknowledged "Safe" is repeated only until no screen does. */
  observeProgress: () => Unsubscribe;
}

interface Dependencies extends PacketBroadcastDependencies {
  incident: IncidentService;
}

export function createBroadcastService(dependencies: Dependencies): BroadcastService {
  const { incident, settings } = dependencies;
  const store = createStore<BroadcastState>(() => ({ progress: null }));
  let observerCount = 0;
  let session: { id: string; broadcast: PacketBroadcast; lease: TransmissionLease } | undefined;

  function stopBroadcast(): void {
    if (!session) return;
    const { broadcast, lease } = session;
    session = undefined;
    broadcast.stopBroadcast();
    store.setState({ progress: null });
    lease.release();
  }

  function startBroadcast(): void {
    const { revision } = incident.store.getState();
    if (!revision)
      throw new Error('startBroadcast requires a revision; call openIncident or closeIncident first');
    if (session?.id === revision.id) {
      enableMesh(settings);
      return;
    }
    stopBroadcast();
    const stored = { ...convertToStoredPacket(revision), isOffered: revision.kind === 'safe' };
    const lease = incident.acquireLease({ channel: 'mesh', onEnd: stopBroadcast });
    const broadcast = startPacketBroadcast(dependencies, stored, {
      isObserved: () => observerCount > 0,
      onProgress: (progress) => {
        if (progress.acknowledgedPeerCount > 0) lease.markDelivered();
        store.setState({ progress });
      },
      onFinish: stopBroadcast,
    });
    session = { id: revision.id, broadcast, lease };
    store.setState({ progress: broadcast.getProgress() });
  }

  function changeObserverCount(change: number): void {
    observerCount += change;
    session?.broadcast.updateBroadcast();
  }

  // A lease continues when the incident service replaces a superseded incident with a new one.
  incident.store.subscribe(({ revision }) => {
    if (session && revision && session.id !== revision.id) startBroadcast();
  });

  return {
    store,
    startBroadcast,
    stopBroadcast,
    observeProgress: () => {
      changeObserverCount(1);
      return () => changeObserverCount(-1);
    },
  };
}
