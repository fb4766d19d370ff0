import type { StoreApi } from 'zustand/vanilla';
import {
  type MediumMessage,
  createFakeBluetoothMedium,
  type Station,
} from '../../fakes/bluetooth/createFakeBluetoothMedium';
import { openChannel } from '../openChannel';
import { LINKS, type PhoneId } from '../phoneIds';
import type { Environment } from '../sharedStores';

/** Attaches a phone to its window's Bluetooth medium, which exchanges every message with the other windows. */
export function createBroadcastStation(phoneId: PhoneId, environment: StoreApi<Environment>): Station {
  const channel = openChannel<MediumMessage>('bluetooth');
  const medium = createFakeBluetoothMedium();
  let advertisementMessage: MediumMessage | null = null;

  function applyLinks({ links }: Environment): void {
    for (const { id, phoneIds } of LINKS) medium.setInRange(phoneIds[0], phoneIds[1], links[id]);
  }

  medium.subscribeToMessages((message) => {
    if (message.senderId !== phoneId) return;
    if (message.payload.type === 'advertise') advertisementMessage = message;
    if (message.payload.type === 'reset') advertisementMessage = null;
    channel.emit(message);
  });
  channel.subscribe((message) => {
    if (message.senderId !== phoneId) medium.transmitMessage(message);
    // Resends the advertisement: a `reset` comes from a new window, which lacks it, or from this phone's previous one.
    if (message.payload.type === 'reset' && advertisementMessage) channel.emit(advertisementMessage);
  });
  applyLinks(environment.getState());
  environment.subscribe(applyLinks);

  const station = medium.attachStation(phoneId);
  addEventListener('pagehide', () => station.sendPayload(null, { type: 'reset', reason: 'disconnected' }));
  return station;
}
