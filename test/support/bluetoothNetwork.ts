import { createFakeBluetoothMedium } from '../../dev/fakes/bluetooth/createFakeBluetoothMedium';
import { createFakeBluetoothRadio } from '../../dev/fakes/bluetooth/createFakeBluetoothRadio';
import { IDEAL_LINK_MODEL, type RadioFault } from '../../dev/fakes/bluetooth/linkModel';
import { createFakeProcess } from '../../dev/fakes/createFakeProcess';
import {
  createFakeDevice,
  type FakeDeviceInputs,
  setFakePermission,
  subscribeToDeviceValue,
} from '../../dev/fakes/fakeDevice';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import type { MeshTransportEvent } from '../../src/ports/MeshTransport';
import { createBluetoothTransport } from '../../src/services/bluetooth/createBluetoothTransport';
import { advanceSeconds } from './advanceSeconds';

/** Production link layers, without a relay, on fake radios. Peer ids are ordered as the phones are added. */
export function createBluetoothNetwork() {
  const clock = createSystemClock();
  const medium = createFakeBluetoothMedium();
  const phoneIds: string[] = [];

  function addPhone(inputs: Partial<FakeDeviceInputs> = {}) {
    const phoneId = String(phoneIds.length + 1).padStart(16, '0');
    const device = createFakeDevice(inputs);
    setFakePermission(device, 'nearby', 'granted');
    const appProcess = createFakeProcess(device, clock);
    const faults = new Set<RadioFault>();
    const model = { ...IDEAL_LINK_MODEL, shouldInjectFault: (fault: RadioFault) => faults.has(fault) };
    const radio = createFakeBluetoothRadio({
      appProcess,
      clock,
      device,
      model,
      station: medium.attachStation(phoneId),
    });
    const busyPeerIds = new Set<string>();
    const events: MeshTransportEvent[] = [];
    const peerIds = new Set<string>();
    const transport = createBluetoothTransport({
      appLifecycle: {
        getStatus: () => device.getState().appStatus,
        subscribe: (listener) => subscribeToDeviceValue(device, 'appStatus', listener),
      },
      clock: appProcess.clock,
      identity: { peerId: phoneId, platform: device.getState().platform },
      radio,
      randomSource: { getRandomBytes: (byteCount) => new Uint8Array(byteCount) },
      steadyClock: { getSteadyMs: clock.getUnixMs },
      t: (key) => key,
      isPeerIdle: (peerId) => !busyPeerIds.has(peerId),
    });
    transport.subscribe((event) => {
      events.push(event);
      if (event.type === 'peerFound') peerIds.add(event.peerId);
      if (event.type === 'peerLost') peerIds.delete(event.peerId);
    });
    phoneIds.push(phoneId);
    void transport.startMesh();

    return {
      phoneId,
      appProcess,
      busyPeerIds,
      device,
      faults,
      radio,
      transport,
      getPeerIds: () => [...peerIds],
      getEvents: (type: MeshTransportEvent['type']) => events.filter((event) => event.type === type),
      lockScreen: () => device.setState({ appStatus: 'background' }),
    };
  }

  type Phone = ReturnType<typeof addPhone>;

  /** Changes the range, then waits a second. */
  async function setInRange(first: Phone, second: Phone, isInRange = true) {
    medium.setInRange(first.phoneId, second.phoneId, isInRange);
    await advanceSeconds(1);
  }

  /** Returns two started phones that are not yet in range. */
  async function addPair(firstInputs: Partial<FakeDeviceInputs> = {}, secondInputs = firstInputs) {
    const phones = [addPhone(firstInputs), addPhone(secondInputs)];
    await advanceSeconds(0);
    return phones;
  }

  return { medium, addPhone, addPair, setInRange };
}
