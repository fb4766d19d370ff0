import { randomBytes } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import type { StoreApi } from 'zustand/vanilla';
import { createFakeAudioOutput } from '../../dev/fakes/createFakeAudioOutput';
import { createFakeBillingAccount, createFakeBillingClient } from '../../dev/fakes/createFakeBillingClient';
import { createFakeDatabaseProvider } from '../../dev/fakes/createFakeDatabaseProvider';
import { createFakeLocationSource } from '../../dev/fakes/createFakeLocationSource';
import { createFakeMeshBus, type FakeMeshBus } from '../../dev/fakes/createFakeMeshBus';
import { createFakeMeshTransport } from '../../dev/fakes/createFakeMeshTransport';
import { createFakeMicrophone } from '../../dev/fakes/createFakeMicrophone';
import { createFakeQrCamera } from '../../dev/fakes/createFakeQrCamera';
import { createFakeSystemPorts, type FakeSystemEvent } from '../../dev/fakes/createFakeSystemPorts';
import { createFakeTorch } from '../../dev/fakes/createFakeTorch';
import { createFakeDeviceClock, rebootFakeDevice } from '../../dev/fakes/fakeClocks';
import { createFakeDevice, type FakeDeviceInputs, IDLE_DEVICE_OUTPUTS } from '../../dev/fakes/fakeDevice';
import { createSystemClock } from '../../src/adapters/createSystemClock';
import { createEmitter } from '../../src/core/createEmitter';
import type { PlaybackRequest } from '../../src/ports/AudioOutput';
import type { Clock } from '../../src/ports/Clock';
import type { Ports } from '../../src/ports/Ports';
import { getSqlJs } from './sqlJs';

export interface TestHardwareOptions extends Partial<FakeDeviceInputs> {
  phoneId?: string;
  bus?: FakeMeshBus;
  /** The initial `wallClockOffsetMs` of the device. */
  clockOffsetMs?: number;
}

/** Returns a clock whose timers stop firing once `signal` is aborted, as those of a killed process do. */
function createProcessClock(signal: AbortSignal, clock: Clock): Clock {
  const guardCallback = (callback: () => void) => () => {
    if (!signal.aborted) callback();
  };
  return {
    ...clock,
    startTimeout: (callback, delayMs) => clock.startTimeout(guardCallback(callback), delayMs),
    startInterval: (callback, intervalMs) => {
      const cancelInterval = clock.startInterval(guardCallback(callback), intervalMs);
      signal.addEventListener('abort', cancelInterval);
      return cancelInterval;
    },
  };
}

/** Returns a view of `store` whose listeners are removed once `signal` is aborted. */
function createProcessStore<State>(signal: AbortSignal, store: StoreApi<State>): StoreApi<State> {
  return {
    ...store,
    subscribe: (listener) => {
      const unsubscribe = store.subscribe(listener);
      signal.addEventListener('abort', unsubscribe);
      return unsubscribe;
    },
  };
}

/** One phone's fake hardware, on Jest's fake timers. The device state and the database outlive `createPorts`. */
export function createTestHardware(options: TestHardwareOptions = {}) {
  const {
    phoneId = 'A',
    bus = createFakeMeshBus(createSystemClock()),
    clockOffsetMs = 0,
    ...inputs
  } = options;
  const sqlJs = getSqlJs();
  const device = createFakeDevice({ wallClockOffsetMs: clockOffsetMs, ...inputs });
  const trueClock = createSystemClock();
  const microphoneInput = createEmitter<[Float32Array, number]>();
  const cameraInput = createEmitter<string>();
  let appProcess = new AbortController();

  const hardware = {
    phoneId,
    bus,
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
    appProcess = new AbortController();
    const { signal } = appProcess;
    setMaxListeners(Infinity, signal);
    device.setState(IDLE_DEVICE_OUTPUTS);
    const clock = createProcessClock(signal, createFakeDeviceClock(device, trueClock));
    const processDevice = createProcessStore(signal, device);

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
      clock,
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
