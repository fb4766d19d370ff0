import { CHARACTERISTIC_UUID, createOverflowFilter, SERVICE_UUID } from '../../core/bluetooth/gattProfile';
import type { PeerIdentity } from '../../core/bluetooth/linkFrame';
import { createEmitter } from '../../core/createEmitter';
import type { Translate } from '../../i18n/Translate';
import type { AppLifecycle } from '../../ports/AppLifecycle';
import type { BluetoothRadio, RadioConfig, RadioEvent } from '../../ports/BluetoothRadio';
import type { Clock } from '../../ports/Clock';
import type { MeshTransport, MeshTransportEvent, MeshTransportStatus } from '../../ports/MeshTransport';
import type { RandomSource } from '../../ports/RandomSource';
import type { SteadyClock } from '../time/createSteadyClock';
import { createLinkTable } from './createLinkTable';
import { createLinkTimers } from './createLinkTimers';
import { type Connector, startConnector } from './startConnector';
import { type Discovery, startDiscovery } from './startDiscovery';

/** The link layer: peers and frames on top of `BluetoothRadio`. */
export interface BluetoothTransport extends MeshTransport {
  /** While sending, the phone scans at low latency and rotates its links faster. */
  setSending: (isSending: boolean) => void;
  /** Call when a packet is stored, so that the phone looks for peers that lack it. */
  handleNewPacket: () => void;
  /** Includes links that wait for the peer's `hello`. */
  getLinkCount: () => number;
  /** Call after `identity.peerId` has changed. */
  restartAdvertising: () => void;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  identity: PeerIdentity;
  radio: BluetoothRadio;
  randomSource: RandomSource;
  steadyClock: Pick<SteadyClock, 'getSteadyMs'>;
  t: Translate;
  /** Returns whether `peerId` has acknowledged every packet. */
  isPeerIdle: (peerId: string) => boolean;
}

function createRadioConfig(t: Translate): RadioConfig {
  const channelName = t('mesh.service.channelName');
  const title = t('mesh.service.pausedTitle');
  return {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: CHARACTERISTIC_UUID,
    overflowFilter: createOverflowFilter(SERVICE_UUID),
    serviceNotification: { channelName, title: t('mesh.service.title'), body: t('mesh.service.body') },
    bluetoothOffNotification: { channelName, title, body: t('mesh.bodies.bluetooth-off') },
    locationOffNotification: { channelName, title, body: t('mesh.bodies.location-off') },
    relaunchNotification: { channelName, title, body: t('mesh.service.relaunchBody') },
  };
}

export function createBluetoothTransport(dependencies: Dependencies): BluetoothTransport {
  const { appLifecycle, clock, identity, radio, randomSource, steadyClock, t, isPeerIdle } = dependencies;
  const { platform } = identity;
  const events = createEmitter<MeshTransportEvent>();
  const timers = createLinkTimers({ clock, radio, steadyClock });
  const links = createLinkTable({ identity, radio, timers, isPeerIdle, emitEvent: events.emit });
  let isStarted = false;
  let isSending = false;
  let radioStatus: MeshTransportStatus = 'stopped';
  /** Exists while `radioStatus` is `running`. */
  let session: { connector: Connector; discovery: Discovery } | null = null;

  function reportStatus(): void {
    events.emit({
      type: 'statusChanged',
      status: session?.discovery.isScanFailing() ? 'failed' : radioStatus,
    });
  }

  function startSession(): void {
    const shared = { appLifecycle, radio, timers, isSending: () => isSending };
    const discovery = startDiscovery({ ...shared, identity, onScanRecovered: reportStatus });
    // An iOS scan reports each device once, so only a new scan finds a disconnected device again.
    const onDisconnection = platform === 'ios' ? discovery.restartScan : () => undefined;
    const connector = startConnector({ ...shared, links, platform, randomSource, onDisconnection });
    session = { connector, discovery };
  }

  function stopSession(): void {
    session?.connector.stopConnector();
    session?.discovery.stopDiscovery();
    session = null;
    // A reset of the Bluetooth stack ends the links without callbacks.
    links.clearLinks();
  }

  function applyRadioStatus(status: MeshTransportStatus): void {
    radioStatus = status;
    if (status !== 'running') stopSession();
    else if (!session) startSession();
    reportStatus();
  }

  function handleRadioEvent(event: RadioEvent): void {
    if (isStarted && event.type === 'statusChanged') applyRadioStatus(event.status);
    if (!session) return;
    if (event.type === 'radioFailed') {
      session.discovery.handleFailure(event.operation);
      reportStatus();
    }
    if (event.type === 'linkOpened') links.addLink(event);
    if (event.type === 'chunkReceived') links.getLink(event.linkId)?.receiveChunk(event.bytes);
    if (event.type === 'linkClosed') links.getLink(event.linkId)?.handleDisconnection();
    session.connector.handleRadioEvent(event);
  }

  radio.subscribe(handleRadioEvent);
  appLifecycle.subscribe((appStatus) => {
    if (appStatus !== 'inactive') session?.discovery.updateMode();
  });

  return {
    startMesh: () => {
      isStarted = true;
      return radio.startRadio(createRadioConfig(t));
    },
    stopMesh: () => {
      isStarted = false;
      applyRadioStatus('stopped');
      return radio.stopRadio();
    },
    sendFrame: links.sendFrame,
    extendWakeLock: radio.extendWakeLock,
    subscribe: events.subscribe,
    setSending: (value) => {
      if (value === isSending) return;
      isSending = value;
      session?.discovery.updateMode();
    },
    getLinkCount: links.getLinkCount,
    restartAdvertising: () => session?.discovery.startAdvertising(),
    handleNewPacket: () => session?.connector.handleNewPacket(),
  };
}
