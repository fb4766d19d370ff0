import { createEmitter } from '../../../src/core/createEmitter';
import { SECOND_MS } from '../../../src/core/time';
import type { BluetoothRadio, RadioConfig, RadioEvent } from '../../../src/ports/BluetoothRadio';
import type { Clock } from '../../../src/ports/Clock';
import type { MeshTransportStatus } from '../../../src/ports/MeshTransport';
import type { FakeProcess } from '../createFakeProcess';
import type { FakeDevice, FakeDeviceState } from '../fakeDevice';
import { createFakeAdvertiser, type FakeAdvertiser } from './createFakeAdvertiser';
import type { Station } from './createFakeBluetoothMedium';
import { createFakeConnections, type FakeConnections } from './createFakeConnections';
import { createFakeScanner, type FakeScanner } from './createFakeScanner';
import type { LinkModel } from './linkModel';

const EVENT_WAKE_LOCK_MS = 2 * SECOND_MS;

export interface FakeBluetoothRadio extends BluetoothRadio {
  /** Includes attempts. */
  getLinkIds: () => string[];
}

interface Options {
  appProcess: Pick<FakeProcess, 'extendWakeLock' | 'resumeForEvent'>;
  /** Its timers must also run while the app is suspended. */
  clock: Clock;
  device: FakeDevice;
  model: LinkModel;
  station: Station;
}

function getStartedStatus(state: FakeDeviceState): MeshTransportStatus {
  if (!state.isMeshSupported) return 'unsupported';
  if (state.permissions.nearby !== 'granted') return 'permission-refused';
  return state.isBluetoothOn ? 'running' : 'bluetooth-off';
}

/** Switching `isBluetoothOn` off resets the stack: the links end without their callbacks. */
export function createFakeBluetoothRadio({
  appProcess,
  clock,
  device,
  model,
  station,
}: Options): FakeBluetoothRadio {
  const events = createEmitter<RadioEvent>();
  const idPrefix = `${station.phoneId}-${clock.getUnixMs().toString(36)}`;
  let idCount = 0;
  /** Null while stopped. */
  let startedConfig: RadioConfig | null = null;
  let reportedStatus: MeshTransportStatus | null = 'stopped';
  /** Null unless the status is `running`. */
  let stack: (FakeAdvertiser & FakeConnections & FakeScanner) | null = null;

  function createId(): string {
    idCount += 1;
    return `${idPrefix}-${idCount}`;
  }

  function runInApp(callback: () => void, wakeLockMs = EVENT_WAKE_LOCK_MS): void {
    void Promise.resolve().then(() => {
      appProcess.resumeForEvent(wakeLockMs);
      callback();
    });
  }

  function emitEvent(event: RadioEvent, wakeLockMs?: number): void {
    runInApp(() => events.emit(event), wakeLockMs);
  }

  function startStack(config: RadioConfig): void {
    const hardware = { clock, config, device, model, station, createId, emitEvent, runInApp };
    const advertiser = createFakeAdvertiser(hardware);
    const connections = createFakeConnections(hardware, advertiser.getCentralAddress);
    stack = { ...advertiser, ...connections, ...createFakeScanner(hardware) };
  }

  function stopStack(): void {
    if (!stack) return;
    stack.stopAdvertiser();
    stack.stopConnections();
    stack.stopScanner();
    stack = null;
    station.sendPayload(null, { type: 'reset', reason: 'disconnected' });
  }

  function updateStatus(): void {
    const status = startedConfig ? getStartedStatus(device.getState()) : 'stopped';
    if (status === reportedStatus) return;
    reportedStatus = status;
    if (status !== 'running') stopStack();
    else if (startedConfig && !stack) startStack(startedConfig);
    emitEvent({ type: 'statusChanged', status });
  }

  function setConfig(config: RadioConfig | null): Promise<void> {
    startedConfig = config;
    reportedStatus = null;
    updateStatus();
    return Promise.resolve();
  }

  function openLink(deviceId: string): string {
    if (stack) return stack.openLink(deviceId);
    const linkId = createId();
    emitEvent({ type: 'linkClosed', linkId, reason: 'failed' });
    return linkId;
  }

  device.subscribe(updateStatus);

  return {
    startRadio: setConfig,
    stopRadio: () => setConfig(null),
    restartScan: (mode) => stack?.restartScan(mode),
    startAdvertising: (_mode, serviceData) => stack?.startAdvertising(serviceData),
    openLink,
    closeLink: (linkId) => stack?.closeLink(linkId),
    sendChunk: (linkId, bytes) =>
      stack?.sendChunk(linkId, bytes) ?? Promise.reject(new Error('the radio is not running')),
    extendWakeLock: appProcess.extendWakeLock,
    subscribe: events.subscribe,
    getLinkIds: () => stack?.getLinkIds() ?? [],
  };
}
