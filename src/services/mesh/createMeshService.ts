import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE_MS } from '../../core/time';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { Clock } from '../../ports/Clock';
import type { Logger } from '../../ports/Logger';
import type { PermissionName } from '../../ports/Permissions';
import type { MeshNode } from '../relay/MeshRelay';
import { isNoticeAcknowledged, type SettingsService } from '../settings/createSettingsService';
import type { PermissionService } from '../system/createPermissionService';
import type { TransportName } from './createCompositeTransport';
import type { MeshTransports } from './createMeshTransports';
import { createTransportSupervisor } from './createTransportSupervisor';
import { getEnabledStatus, type MeshState } from './meshState';

/** As long as a phone keeps a Bluetooth address. */
const PEER_ID_LIFETIME_MS = 15 * MINUTE_MS;

export interface MeshService {
  store: StoreApi<MeshState>;
  /** Asks for the permission again if the system allows it, and starts the radios. */
  retryStart: () => void;
  /** Runs the platform transport until the returned function is called. It also runs while a packet is repeated. */
  acquirePlatformLease: () => () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  logger: Logger;
  node: MeshNode;
  permissions: PermissionService;
  settings: SettingsService;
  transports: MeshTransports;
}

/** Runs the transports while the notice is acknowledged and the mesh is switched on. */
export function createMeshService(dependencies: Dependencies): MeshService {
  const { appLifecycle, clock, logger, node, permissions, settings, transports } = dependencies;
  const supervisorOptions = { clock, logger, onStatusChanged: publishState };
  const bluetooth = createTransportSupervisor({ ...supervisorOptions, transport: transports.bluetooth });
  const platform = createTransportSupervisor({ ...supervisorOptions, transport: transports.platform });
  const leases = new Set<symbol>();
  let isEnabled = false;
  let isSending = false;
  /** A prompt itself takes the app off the screen, so a return to the screen prompts only once. */
  let hasPrompted = false;
  const store = createStore(getState);

  function countPeers(name: TransportName): number {
    return transports.composite.getPeers().filter((peer) => peer.transportNames.includes(name)).length;
  }

  function getState(): MeshState {
    const state = {
      peerCount: transports.composite.getPeers().length,
      relayedMessageCount: node.getRelayedMessageCount(),
      bluetoothStatus: bluetooth.getStatus(),
      bluetoothPeerCount: countPeers('bluetooth'),
      platformStatus: platform.getStatus(),
      platformPeerCount: countPeers('platform'),
    };
    return { ...state, status: isEnabled ? getEnabledStatus(state) : 'off' };
  }

  function publishState(): void {
    const state = getState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function updatePlatformTransport(): void {
    const isNeeded = bluetooth.getStatus() !== 'stopped' && (isSending || leases.size > 0);
    if (!isNeeded) platform.stopTransport();
    else if (platform.getStatus() !== 'running') platform.startTransport();
  }

  /** Without the permission, a transport reports `permission-refused`. */
  function startTransports(): void {
    if (!isEnabled) return;
    bluetooth.startTransport();
    updatePlatformTransport();
  }

  /** Returns whether `name` is granted. A permission that the system has reset is `undetermined`. */
  async function requestIfUndetermined(name: PermissionName): Promise<boolean> {
    const status = await permissions.refreshPermission(name);
    // Android records a request from the background as a permanent refusal.
    if (status !== 'undetermined' || !isEnabled || appLifecycle.getStatus() === 'background')
      return status === 'granted';
    return (await permissions.requestPermission(name)) === 'granted';
  }

  async function promptAndStart(): Promise<void> {
    hasPrompted = appLifecycle.getStatus() !== 'background';
    const isGranted = await requestIfUndetermined('nearby');
    startTransports();
    if (isGranted && !isSending) await requestIfUndetermined('notifications');
  }

  function applySettings(): void {
    const wasEnabled = isEnabled;
    isEnabled = isNoticeAcknowledged(settings.store.getState()) && settings.store.getState().meshEnabled;
    if (isEnabled === wasEnabled) return;
    if (isEnabled) void promptAndStart();
    else {
      bluetooth.stopTransport();
      platform.stopTransport();
      node.closeLinks();
    }
    publishState();
  }

  function handleRelayChange(): void {
    transports.bluetooth.handleNewPacket();
    publishState();
    if (node.isRepeating() === isSending) return;
    isSending = node.isRepeating();
    transports.bluetooth.setSending(isSending);
    updatePlatformTransport();
    if (isSending && bluetooth.getStatus() !== 'running') void promptAndStart();
  }

  function acquirePlatformLease(): () => void {
    const lease = Symbol('lease');
    leases.add(lease);
    updatePlatformTransport();
    return () => {
      leases.delete(lease);
      updatePlatformTransport();
    };
  }

  /** A sender counts the phones that store its message by peer id, so such a phone keeps its id. */
  function renewPeerIdIfUnused(): void {
    if (node.getRelayedMessageCount() === 0) transports.renewPeerId();
  }

  clock.startInterval(renewPeerIdIfUnused, PEER_ID_LIFETIME_MS);
  transports.composite.subscribe(node.handleTransportEvent);
  transports.composite.subscribeToPeers(publishState);
  node.subscribe(handleRelayChange);
  settings.store.subscribe(applySettings);
  appLifecycle.subscribe((appStatus) => {
    if (appStatus !== 'active' || !isEnabled) return;
    if (hasPrompted) startTransports();
    else void promptAndStart();
  });
  permissions.store.subscribe(({ nearby }, previous) => {
    if (nearby === 'granted' && previous.nearby !== 'granted') startTransports();
  });
  applySettings();
  handleRelayChange();

  return { store, retryStart: () => void promptAndStart(), acquirePlatformLease };
}
