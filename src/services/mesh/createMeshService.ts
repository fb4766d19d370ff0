import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { MeshTransportEvent, MeshTransportStatus } from '../../ports/MeshTransport';
import type { BaseServices } from '../createBaseServices';
import { isNoticeAcknowledged } from '../createSettingsService';
import type { MeshNode } from '../relay/MeshRelay';

export type MeshStatus =
  | 'off'
  | 'permission-refused'
  | 'bluetooth-off'
  | 'location-off'
  | 'unsupported'
  | 'failed'
  | 'searching'
  | 'connected';

export interface MeshState {
  status: MeshStatus;
  peerCount: number;
  /** The packets of other people that this phone holds. */
  relayedMessageCount: number;
}

export interface MeshService {
  store: StoreApi<MeshState>;
  /** Asks for the permission again if the system allows it, and starts the radio. */
  retryStart: () => void;
}

/** `if-undetermined` keeps a launch from asking again a user who refused. */
type PromptPolicy = 'always' | 'if-undetermined' | 'never';

/** Runs the radio while the notice is acknowledged and the mesh is switched on. */
export function createMeshService(context: BaseServices, node: MeshNode): MeshService {
  const { errorReporter, permissions, settings, t } = context;
  const { appLifecycle, meshTransport } = context.ports;
  let isEnabled = false;
  let transportStatus: MeshTransportStatus | 'starting' = 'stopped';
  /** Identifies the start in progress. Stopping clears it, which abandons that start. */
  let pendingStart: symbol | undefined;
  const store = createStore(getState);

  function getStatus(): MeshStatus {
    if (!isEnabled) return 'off';
    if (transportStatus === 'stopped') return 'failed';
    if (transportStatus !== 'starting' && transportStatus !== 'running') return transportStatus;
    return node.getPeerCount() > 0 ? 'connected' : 'searching';
  }

  function getState(): MeshState {
    return {
      status: getStatus(),
      peerCount: node.getPeerCount(),
      relayedMessageCount: node.getRelayedMessageCount(),
    };
  }

  function publishState(): void {
    const state = getState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  async function requestPermissions(policy: PromptPolicy): Promise<void> {
    if (policy === 'never') return;
    if (policy === 'if-undetermined' && (await permissions.refreshPermission('nearby')) !== 'undetermined')
      return;
    const status = await permissions.requestPermission('nearby');
    if (status === 'granted') void permissions.requestPermission('notifications');
  }

  async function startTransport(policy: PromptPolicy): Promise<void> {
    if (!isEnabled || pendingStart || transportStatus === 'running') return;
    const start = Symbol('start');
    pendingStart = start;
    if (transportStatus === 'stopped') transportStatus = 'starting';
    publishState();

    await requestPermissions(policy);
    if (pendingStart !== start) return;
    try {
      // Without the permission the transport reports `permission-refused`.
      await meshTransport.startMesh({
        title: t('mesh.service.title'),
        body: t('mesh.service.body'),
        channelName: t('mesh.service.channelName'),
      });
    } catch (error) {
      errorReporter.logError('startMesh', error);
      if (pendingStart === start) transportStatus = 'stopped';
    }
    if (pendingStart === start) pendingStart = undefined;
    publishState();
  }

  function stopTransport(): void {
    pendingStart = undefined;
    transportStatus = 'stopped';
    node.closeLinks();
    errorReporter.logRejection('stopMesh', meshTransport.stopMesh());
    publishState();
  }

  function applySettings(policy: PromptPolicy): void {
    const wasEnabled = isEnabled;
    isEnabled = isNoticeAcknowledged(settings.store.getState()) && settings.store.getState().meshEnabled;
    if (isEnabled === wasEnabled) return;
    if (isEnabled) void startTransport(policy);
    else stopTransport();
  }

  function handleTransportEvent(event: MeshTransportEvent): void {
    if (!isEnabled) return;
    node.handleTransportEvent(event);
    if (event.type === 'payloadReceived') return;
    if (event.type === 'statusChanged') {
      // During a start, `stopped` is the late answer to the previous stop.
      transportStatus = event.status === 'stopped' && pendingStart ? 'starting' : event.status;
    }
    publishState();
  }

  meshTransport.subscribe(handleTransportEvent);
  node.subscribe(publishState);
  settings.store.subscribe(() => applySettings('always'));
  appLifecycle.subscribe((appStatus) => {
    if (appStatus === 'active') void startTransport('never');
  });
  permissions.store.subscribe(({ nearby }, previous) => {
    if (nearby === 'granted' && previous.nearby !== 'granted') void startTransport('never');
  });
  applySettings('if-undetermined');

  return { store, retryStart: () => void startTransport('always') };
}
