import type { StoreApi } from 'zustand/vanilla';
import type { PhonePlatform } from '../../../src/ports/Ports';
import type { FakeFrame, FakeMeshBus } from '../../fakes/createFakeMeshBus';
import type { FakeRadio } from '../../fakes/createFakeMeshTransport';
import { openChannel } from '../openChannel';
import { getOtherPhoneIds, LINKS, type PhoneId } from '../phoneIds';
import type { Environment } from '../sharedStores';

type RadioMessage =
  | { type: 'launched'; phoneId: PhoneId }
  | { type: 'presence'; phoneId: PhoneId; platform: PhonePlatform | null }
  | { type: 'frame'; frame: FakeFrame };

/** Attaches a phone to its window's `bus`, on which a proxy radio represents each phone in another window. */
export function createBroadcastRadio(
  phoneId: PhoneId,
  bus: FakeMeshBus,
  environment: StoreApi<Environment>,
): FakeRadio {
  const channel = openChannel<RadioMessage>('mesh');
  const radio = bus.createRadio(phoneId);
  const proxyRadios = new Map(getOtherPhoneIds(phoneId).map((id) => [id, createProxyRadio(id)]));
  let presence: PhonePlatform | null = null;

  function createProxyRadio(receiverId: PhoneId): FakeRadio {
    const proxyRadio = bus.createRadio(receiverId);
    proxyRadio.subscribe((event) => {
      if (event.type !== 'payloadReceived') return;
      channel.emit({ type: 'frame', frame: { senderId: phoneId, receiverId, bytes: event.bytes } });
    });
    return proxyRadio;
  }

  function announcePresence(platform: PhonePlatform | null): void {
    presence = platform;
    channel.emit({ type: 'presence', phoneId, platform });
  }

  function applyLinks({ links }: Environment): void {
    for (const { id, phoneIds } of LINKS) bus.setInRange(phoneIds[0], phoneIds[1], links[id]);
  }

  channel.subscribe((message) => {
    switch (message.type) {
      case 'launched':
        proxyRadios.get(message.phoneId)?.setPresence(null);
        announcePresence(presence);
        break;
      case 'presence':
        proxyRadios.get(message.phoneId)?.setPresence(message.platform);
        // This phone's previous window broadcast a null presence while closing.
        if (message.phoneId === phoneId && !message.platform && presence) announcePresence(presence);
        break;
      case 'frame':
        if (message.frame.receiverId === phoneId) bus.injectFrame(message.frame);
        break;
    }
  });
  applyLinks(environment.getState());
  environment.subscribe(applyLinks);
  addEventListener('pagehide', () => announcePresence(null));
  channel.emit({ type: 'launched', phoneId });

  return {
    ...radio,
    setPresence: (platform) => {
      announcePresence(platform);
      radio.setPresence(platform);
    },
  };
}
