import { randomBytes } from 'node:crypto';
import {
  createFakeBluetoothMedium,
  type FakeBluetoothMedium,
} from '../../dev/fakes/bluetooth/createFakeBluetoothMedium';
import { createFakeBluetoothRadio } from '../../dev/fakes/bluetooth/createFakeBluetoothRadio';
import { IDEAL_LINK_MODEL } from '../../dev/fakes/bluetooth/linkModel';
import { createFakeAudioOutput } from '../../dev/fakes/createFakeAudioOutput';
import { createFakeBillingAccount, createFakeBillingClient } from '../../dev/fakes/createFakeBillingClient';
import { createFakeDatabaseProvider } from '../../dev/fakes/createFakeDatabaseProvider';
import { createFakeLocationSource } from '../../dev/fakes/createFakeLocationSource';
import { createFakeMeshBus, type FakeMeshBus } from '../../dev/fakes/createFakeMeshBus';
import { createFakeMeshTransport } from '../../dev/fakes/createFakeMeshTransport';
import { createFakeMicrophone } from '../../dev/fakes/createFakeMicrophone';
import { createFakeProcess } from '../../dev/fakes/createFakeProcess';
import { createFakeQrCamera } from '../../dev/fakes/createFakeQrCamera';
import { createFakeSystemPorts, type FakeSystemEvent } from '../../dev/fakes/createFakeSystemPorts';
import { createFakeTorch } from '../../dev/fakes/createFakeTorch';
import { createFakeDeviceClock, rebootFakeDevice } from '../../dev/fakes/fakeClocks';
import { createFakeDevice, type FakeDeviceInputs, IDLE_DEVICE_OUTPUTS } from '../../dev/fakes/fakeDevice';
import { createProcessClock, createProcessLifetime, createProcessStore } from '../../dev/fakes/processScope';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import { createEmitter } from '../../src/core/createEmitter';
import type { PlaybackRequest } from '../../src/ports/AudioOutput';
import type { Ports } from '../../src/ports/Ports';
import { getSqlJs } from './sqlJs';

export interface TestHardwareOptions extends Partial<FakeDeviceInputs> {
  phoneId?: string;
  bus?: FakeMeshBus;
  /**
   * With a medium, the phone links over Bluetooth and is suspended while locked. Without one, it holds a
   * platform lease and links over `bus`, where a test can read, drop and inject whole frames.
   */
  bluetoothMedium?: FakeBluetoothMedium;
  /** The initial `wallClockOffsetMs` of the device. */
  clockOffsetMs?: number;
}

/** One phone's fake hardware, on Jest's fake timers. The device state and the database outlive `createPorts`. */
export function createTestHardware(options: TestHardwareOptions = {}) {
  const {
    phoneId = 'A',
    bus = createFakeMeshBus(createSystemClock()),
    bluetoothMedium,
    clockOffsetMs = 0,
    ...inputs
  } = options;
  const sqlJs = getSqlJs();
  const device = createFakeDevice({ wallClockOffsetMs: clockOffsetMs, ...inputs });
  const trueClock = createSystemClock();
  const microphoneInput = createEmitter<[Float32Array, number]>();
  const cameraInput = createEmitter<string>();
  let appProcess = createProcessLifetime();

  const hardware = {
    phoneId,
    bus,
    bluetoothMedium,
    device,
    billingAccount: createFakeBillingAccount(),
    databaseFile: new sqlJs.Database(),
    systemEvents: [] as FakeSystemEvent[],
    playbackRequests: [] as PlaybackRequest[],
    loggedErrors: [] as { operation: string; error: unknown }[],
    feedMicrophone: (samples: Float32Array, sampleRateHz: number) =>
      microphoneInput.emit([samples, sampleRateHz]),
    showCodeToCamera: cameraInput.emit,
    eraseDatabaseFile: () => {
      hardware.databaseFile = new sqlJs.Database();
    },
    /** Resets the boot clock. Restart the app afterwards. */
    rebootDevice: () => rebootFakeDevice(device, trueClock),
    createPorts,
  };

  /** Returns the ports of a new app process, after killing the previous one. */
  function createPorts(): Ports {
    appProcess.abort();
    appProcess = createProcessLifetime();
    const { signal } = appProcess;
    device.setState(IDLE_DEVICE_OUTPUTS);
    const clock = createProcessClock(signal, createFakeDeviceClock(device, trueClock));
    const processDevice = createProcessStore(signal, device);
    const fakeProcess = createFakeProcess(processDevice, clock);

    return {
      ...createFakeSystemPorts(processDevice, (event) => hardware.systemEvents.push(event), trueClock),
      platform: device.getState().platform,
      audioOutput: createFakeAudioOutput(processDevice, clock, (request) => {
        hardware.playbackRequests.push(request);
        return () => undefined;
      }),
      billingClient: createFakeBillingClient({
        account: createProcessStore(signal, hardware.billingAccount),
        clock,
        isOffline: () => device.getState().isAirplaneModeOn,
      }),
      bluetoothRadio: createFakeBluetoothRadio({
        appProcess: fakeProcess,
        clock,
        device: processDevice,
        model: IDEAL_LINK_MODEL,
        station: (bluetoothMedium ?? createFakeBluetoothMedium()).attachStation(phoneId),
      }),
      clock: bluetoothMedium ? fakeProcess.clock : clock,
      databaseProvider: createFakeDatabaseProvider({ sqlJs, file: hardware.databaseFile, device }),
      locationSource: createFakeLocationSource(processDevice, clock),
      logger: { logError: (operation, error) => hardware.loggedErrors.push({ operation, error }) },
      meshTransport: createFakeMeshTransport(processDevice, bus.createRadio(phoneId)),
      microphone: createFakeMicrophone(processDevice, (listener) =>
        microphoneInput.subscribe(([samples, sampleRateHz]) => {
          if (!signal.aborted) listener(samples, sampleRateHz);
        }),
      ),
      QrCamera: createFakeQrCamera(processDevice, cameraInput.subscribe),
      randomSource: { getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) },
      torch: createFakeTorch(processDevice, clock),
    };
  }

  return hardware;
}

export type TestHardware = ReturnType<typeof createTestHardware>;
