import { MINUTE_MS, SECOND_MS } from '../../../src/core/time';
import type { CancelTimer } from '../../../src/ports/Clock';
import { subscribeToDeviceValue } from '../fakeDevice';
import type { RadioHardware } from './RadioHardware';

const ADDRESS_LIFETIME_MS = 15 * MINUTE_MS;
const FAST_ADDRESS_LIFETIME_MS = 5 * SECOND_MS;
const INTERNAL_ERROR_CODE = 4;

export interface FakeAdvertiser {
  startAdvertising: (serviceData: Uint8Array) => void;
  /** Android connects from another address than the one that it advertises. */
  getCentralAddress: () => string;
  stopAdvertiser: () => void;
}

export function createFakeAdvertiser(hardware: RadioHardware): FakeAdvertiser {
  const { clock, config, device, model, station, createId, emitEvent } = hardware;
  const { platform } = device.getState();
  const isIos = platform === 'ios';
  let address = createId();
  /** Null while not advertising. */
  let serviceData: Uint8Array | null = null;
  let cancelRotation: CancelTimer | undefined;

  function publishAdvertisement(): void {
    const advertisement = serviceData && {
      address,
      platform,
      serviceUuid: config.serviceUuid,
      serviceData: isIos ? null : serviceData,
      isInOverflowArea: isIos && device.getState().appStatus === 'background',
    };
    station.sendPayload(null, { type: 'advertise', advertisement });
  }

  function rotateAddress(): void {
    address = createId();
    publishAdvertisement();
  }

  function startAdvertising(data: Uint8Array): void {
    if (isIos && (serviceData || device.getState().appStatus === 'background')) return;
    cancelRotation?.();
    serviceData = model.shouldInjectFault('advertising-error') ? null : data;
    rotateAddress();
    if (!serviceData) {
      emitEvent({ type: 'radioFailed', operation: 'advertise', errorCode: INTERNAL_ERROR_CODE });
      return;
    }
    const isRotationFast = !isIos && model.shouldInjectFault('fast-address-rotation');
    cancelRotation = clock.startInterval(
      rotateAddress,
      isRotationFast ? FAST_ADDRESS_LIFETIME_MS : ADDRESS_LIFETIME_MS,
    );
  }

  const unsubscribe = subscribeToDeviceValue(device, 'appStatus', publishAdvertisement);

  return {
    startAdvertising,
    getCentralAddress: () => (isIos ? address : `${address}/central`),
    stopAdvertiser: () => {
      unsubscribe();
      cancelRotation?.();
    },
  };
}
