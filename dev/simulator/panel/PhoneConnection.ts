import type { StoreApi } from 'zustand/vanilla';
import type { PhoneCommand } from '../phoneCommands';
import type { PhoneId } from '../phoneIds';
import type { Environment, PhoneStores } from '../sharedStores';

/** The panel's replicas of one phone's stores, and its command channel. */
export interface PhoneConnection extends PhoneStores {
  id: PhoneId;
  sendCommand: (command: PhoneCommand) => void;
}

export interface PhoneProps {
  phone: PhoneConnection;
}

export interface SimulatorProps {
  phones: PhoneConnection[];
  environment: StoreApi<Environment>;
  selectedId: PhoneId;
  onSelect: (phoneId: PhoneId) => void;
}
