import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../../../src/services/Services';
import type { FakeSystemEvent } from '../../fakes/createFakeSystemPorts';
import type { PhoneCommand } from '../phoneCommands';
import type { Environment, PhoneStores } from '../sharedStores';

/** The handle that browser tests and the developer console use. */
export interface SimulatedPhone extends PhoneStores {
  environment: StoreApi<Environment>;
  services: Services;
  /** Every request to the system since the app's launch. */
  systemEvents: FakeSystemEvent[];
  runCommand: (command: PhoneCommand) => void;
}

declare global {
  interface Window {
    simulatedPhone?: SimulatedPhone;
  }
}
