import type { RadioConfig, RadioEvent } from '../../../src/ports/BluetoothRadio';
import type { Clock } from '../../../src/ports/Clock';
import type { FakeDevice } from '../fakeDevice';
import type { Station } from './createFakeBluetoothMedium';
import type { LinkModel } from './linkModel';

/** The shared dependencies of a running fake radio's components. */
export interface RadioHardware {
  /** Its timers also run while the app is suspended. */
  clock: Clock;
  config: RadioConfig;
  device: FakeDevice;
  model: LinkModel;
  station: Station;
  /** Returns an address or link id that no phone has used. */
  createId: () => string;
  /** Resumes the app and delivers `event` asynchronously. */
  emitEvent: (event: RadioEvent, wakeLockMs?: number) => void;
  /** Resumes the app and calls `callback` asynchronously, in order with the events. */
  runInApp: (callback: () => void) => void;
}
