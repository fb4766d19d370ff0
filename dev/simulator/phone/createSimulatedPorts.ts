import type { StoreApi } from 'zustand/vanilla';
import { createSystemClock } from '../../../src/adapters/createSystemClock';
import type { DatabaseProvider } from '../../../src/ports/Database';
import type { Logger } from '../../../src/ports/Logger';
import type { Ports } from '../../../src/ports/Ports';
import { createFakeBluetoothRadio } from '../../fakes/bluetooth/createFakeBluetoothRadio';
import { createRealisticLinkModel, IDEAL_LINK_MODEL } from '../../fakes/bluetooth/linkModel';
import { createFakeAudioOutput } from '../../fakes/createFakeAudioOutput';
import { createFakeBillingClient } from '../../fakes/createFakeBillingClient';
import { createFakeLocationSource } from '../../fakes/createFakeLocationSource';
import type { FakeMeshBus } from '../../fakes/createFakeMeshBus';
import { createFakeMeshTransport } from '../../fakes/createFakeMeshTransport';
import { createFakeMicrophone } from '../../fakes/createFakeMicrophone';
import { createFakeProcess } from '../../fakes/createFakeProcess';
import { createFakeSystemPorts, type FakeSystemEvent } from '../../fakes/createFakeSystemPorts';
import { createFakeTorch } from '../../fakes/createFakeTorch';
import { createFakeDeviceClock } from '../../fakes/fakeClocks';
import { createLoudspeaker } from '../audio/createLoudspeaker';
import { createMicrophoneInput } from '../audio/createMicrophoneInput';
import { createSimulatedCamera } from '../camera/createSimulatedCamera';
import { getSharedMonotonicMs } from '../getSharedMonotonicMs';
import type { PhoneId } from '../phoneIds';
import type { Environment, PhoneStores } from '../sharedStores';
import { createBroadcastRadio } from './createBroadcastRadio';
import { createBroadcastStation } from './createBroadcastStation';

interface Options {
  phoneId: PhoneId;
  stores: PhoneStores;
  environment: StoreApi<Environment>;
  bus: FakeMeshBus;
  databaseProvider: DatabaseProvider;
  onSystemEvent: (event: FakeSystemEvent) => void;
}

export function createSimulatedPorts(options: Options): Ports {
  const { phoneId, stores, environment, bus, databaseProvider, onSystemEvent } = options;
  const { device, billingAccount, peripherals } = stores;
  const trueClock = createSystemClock();
  const clock = createFakeDeviceClock(device, trueClock);
  const appProcess = createFakeProcess(device, clock);
  const logger: Logger = {
    // Expo covers the page with an overlay on console.error, which would hide the app's own error state.
    logError: (operation, error) => console.warn(`Phone ${phoneId}: ${operation} failed`, error),
  };

  return {
    ...createFakeSystemPorts(device, onSystemEvent, trueClock),
    platform: device.getState().platform,
    audioOutput: createFakeAudioOutput(device, clock, createLoudspeaker(device, environment)),
    billingClient: createFakeBillingClient({
      account: billingAccount,
      clock,
      isOffline: () => device.getState().isAirplaneModeOn,
    }),
    bluetoothRadio: createFakeBluetoothRadio({
      appProcess,
      clock,
      device,
      model: environment.getState().isRadioIdeal ? IDEAL_LINK_MODEL : createRealisticLinkModel(Math.random),
      station: createBroadcastStation(phoneId, environment),
    }),
    clock: appProcess.clock,
    databaseProvider,
    locationSource: createFakeLocationSource(device, clock),
    logger,
    meshTransport: createFakeMeshTransport(device, createBroadcastRadio(phoneId, bus, environment)),
    microphone: createFakeMicrophone(device, createMicrophoneInput({ environment, logger, peripherals })),
    QrCamera: createSimulatedCamera(phoneId, stores),
    randomSource: { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    // The control panel draws the torch from another window.
    torch: createFakeTorch(device, { ...clock, getMonotonicMs: getSharedMonotonicMs }),
  };
}
