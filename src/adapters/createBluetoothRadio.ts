import { BluetoothRadioModule, type NativeRadioEvent } from '../../modules/bluetooth-radio';
import type { BluetoothRadio, RadioEvent } from '../ports/BluetoothRadio';
import type { Logger } from '../ports/Logger';

function toRadioEvent(event: NativeRadioEvent): RadioEvent {
  return event.type === 'deviceDiscovered' ? { ...event, serviceData: event.serviceData ?? null } : event;
}

export function createBluetoothRadio(logger: Logger): BluetoothRadio {
  let outgoingLinkCount = 0;

  /** The native side reports radio failures as events, so a rejection here is a programming error. */
  function logRejection(operation: string, promise: Promise<void>): void {
    promise.catch((error: unknown) => logger.logError(operation, error));
  }

  return {
    startRadio: ({ overflowFilter, ...config }) =>
      BluetoothRadioModule.startRadio({
        ...config,
        // A record's fields are converted without typed array support on Android.
        overflowFilterData: [...overflowFilter.data],
        overflowFilterMask: [...overflowFilter.mask],
      }),
    stopRadio: () => BluetoothRadioModule.stopRadio(),
    restartScan: (mode) =>
      logRejection('restartScan', BluetoothRadioModule.restartScan(mode === 'low-latency')),
    startAdvertising: (mode, serviceData) =>
      logRejection(
        'startAdvertising',
        BluetoothRadioModule.startAdvertising(mode === 'low-latency', serviceData),
      ),
    openLink: (deviceId) => {
      outgoingLinkCount += 1;
      const linkId = `outgoing-${outgoingLinkCount}`;
      logRejection('openLink', BluetoothRadioModule.openLink(linkId, deviceId));
      return linkId;
    },
    closeLink: (linkId) => logRejection('closeLink', BluetoothRadioModule.closeLink(linkId)),
    sendChunk: (linkId, bytes) => BluetoothRadioModule.sendChunk(linkId, bytes),
    extendWakeLock: (durationMs) =>
      logRejection('extendWakeLock', BluetoothRadioModule.extendWakeLock(durationMs)),
    subscribe: (listener) => {
      const subscription = BluetoothRadioModule.addListener('onRadioEvent', (event) =>
        listener(toRadioEvent(event)),
      );
      return () => subscription.remove();
    },
  };
}
