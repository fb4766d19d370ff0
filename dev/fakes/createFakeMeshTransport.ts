import { createEmitter } from '../../src/core/createEmitter';
import type { MeshTransport, MeshTransportEvent, MeshTransportStatus } from '../../src/ports/MeshTransport';
import type { PhonePlatform } from '../../src/ports/Ports';
import { type FakeDevice, type FakeDeviceState, setFakePermission } from './fakeDevice';

/** One phone's attachment to a simulated radio medium. */
export interface FakeRadio {
  /** Makes the phone discoverable by phones of `platform`, or by none if it is null. */
  setPresence: (platform: PhonePlatform | null) => void;
  sendFrame: (peerId: string, bytes: Uint8Array) => void;
  subscribe: MeshTransport['subscribe'];
}

function getStartedStatus(state: FakeDeviceState): MeshTransportStatus {
  if (!state.isMeshSupported) return 'unsupported';
  if (state.platform === 'android' && !state.hasPlayServices) return 'unsupported';
  if (state.permissions.nearby !== 'granted') return 'permission-refused';
  if (state.platform === 'android' && !state.isBluetoothOn) return 'bluetooth-off';
  return 'running';
}

/** iOS cannot report these two conditions: the transport stays `running` and finds no peer. */
function isRadioUsable(state: FakeDeviceState): boolean {
  return state.platform === 'android' || (state.isWifiOn && state.appStatus !== 'background');
}

export function createFakeMeshTransport(device: FakeDevice, radio: FakeRadio): MeshTransport {
  const events = createEmitter<MeshTransportEvent>();
  let isStarted = false;
  let reportedStatus: MeshTransportStatus | null = 'stopped';
  let presence: PhonePlatform | null = null;

  function updateRadio(): void {
    const state = device.getState();
    const status = isStarted ? getStartedStatus(state) : 'stopped';
    if (status !== reportedStatus) {
      reportedStatus = status;
      events.emit({ type: 'statusChanged', status });
    }
    const nextPresence = status === 'running' && isRadioUsable(state) ? state.platform : null;
    if (nextPresence === presence) return;
    presence = nextPresence;
    radio.setPresence(presence);
  }

  function setStarted(value: boolean): Promise<void> {
    isStarted = value;
    reportedStatus = null;
    updateRadio();
    return Promise.resolve();
  }

  device.subscribe(updateRadio);
  radio.subscribe(events.emit);

  return {
    startMesh: () => {
      const { platform, permissions, permissionAnswer } = device.getState();
      // iOS shows its Local Network prompt on the first use of the radio.
      if (platform === 'ios' && permissions.nearby === 'undetermined') {
        setFakePermission(device, 'nearby', permissionAnswer);
      }
      return setStarted(true);
    },
    stopMesh: () => setStarted(false),
    sendFrame: (peerId, bytes) => {
      radio.sendFrame(peerId, bytes);
      return Promise.resolve();
    },
    extendWakeLock: () => undefined,
    subscribe: events.subscribe,
  };
}
