import { createStore } from 'zustand/vanilla';
import { areCoordinatesValid, type LocationFix } from '../../core/geo/location';
import { getSequence, type StoredPacket } from '../../core/mesh/packet';
import { convertToMessage, createForwardedPacket } from '../../core/mesh/packetMessage';
import { isExpired, mergePacket } from '../../core/mesh/relayRules';
import type { InboxEntry, MessageLocation } from '../../core/message/message';
import { isSafeText } from '../../core/message/templates';
import type {
  ActiveBroadcast,
  BroadcastRequest,
  BroadcastService,
  BroadcastState,
  OutgoingMessage,
} from './BroadcastService';
import type { MeshNode } from './createMeshNode';
import { createOwnMessages } from './createOwnMessages';
import type { MeshContext } from './MeshContext';
import { requireMessageText, requireSenderTag } from './requireValidText';
import { type Repeater, startRepeater } from './startRepeater';

export function createBroadcastService(
  context: MeshContext,
  node: MeshNode,
): BroadcastService & { resetState: () => void } {
  const { packetStore, settings, steadyClock } = context;
  const ownMessages = createOwnMessages(context);
  let ownRepeater: Repeater | undefined;
  let forwardRepeater: Repeater | undefined;
  /** The latest fix since the broadcast started. Its `locatedAt` is on the steady clock. */
  let latestLocation: MessageLocation | null = null;

  ownMessages.eraseObsoleteKeys();
  let interruptedId = ownMessages.getKeys().findLast((key) => key.isBroadcasting)?.id;
  const store = createStore(getState);

  function describeMessage({ packet, createdAtMs }: StoredPacket): OutgoingMessage {
    const { id, text, senderTag, location } = convertToMessage(
      packet,
      steadyClock.convertToWallMs(createdAtMs),
    );
    const isLocationShared = ownMessages.getKeys().some((key) => key.id === id && key.isLocationShared);
    return { id, text, senderTag, ts: packet.ts, location, isLocationShared };
  }

  function describeBroadcast(repeater: Repeater | undefined): ActiveBroadcast | null {
    const stored = repeater && packetStore.getPacket(repeater.id);
    if (!stored) return null;
    return {
      ...describeMessage(stored),
      ...repeater.getProgress(),
      isForwarded: repeater === forwardRepeater,
    };
  }

  function getState(): BroadcastState {
    const forwardedBroadcast = describeBroadcast(forwardRepeater);
    const openMessages = ownMessages
      .getKeys()
      .flatMap(({ id }) => packetStore.getOwnPacket(id) ?? [])
      .map(describeMessage);
    return {
      activeBroadcast: describeBroadcast(ownRepeater) ?? forwardedBroadcast,
      forwardedBroadcast,
      interruptedBroadcast: openMessages.find(({ id }) => id === interruptedId) ?? null,
      openMessages,
    };
  }

  function publishState(): void {
    store.setState(getState());
  }

  function convertFix({ lat, lon, accuracyMeters, timeMs }: LocationFix): MessageLocation | null {
    if (!areCoordinatesValid({ lat, lon })) return null;
    return { lat, lon, accuracyMeters, locatedAt: steadyClock.convertFromWallMs(timeMs) };
  }

  /** Asking to send by mesh overrides the switch in Settings. */
  function enableMesh(): void {
    if (!settings.store.getState().meshEnabled) settings.updateSettings({ meshEnabled: true });
  }

  function startOwnRepeater(id: string): void {
    enableMesh();
    const packet = packetStore.getOwnPacket(id)?.packet;
    ownRepeater = startRepeater(context, node, {
      id,
      // A phone that holds only the call for help has not received "Safe".
      minSequence: packet && isSafeText(packet.text) ? getSequence(packet) : 1,
      onBeforeRepeat: () => ownMessages.reviseIfDue(id, latestLocation),
      onFirstAcknowledgement: () => ownMessages.markAcknowledged(id),
      onProgress: updateOwnBroadcast,
    });
    publishState();
  }

  /** Ends the user's broadcast, whether it is running or interrupted. */
  function endOwnBroadcast(): void {
    const id = ownRepeater?.id ?? interruptedId;
    ownRepeater?.stopRepeater();
    ownRepeater = undefined;
    interruptedId = undefined;
    latestLocation = null;
    if (id !== undefined) ownMessages.markStopped(id);
  }

  /** "Safe" has no key and so no hourly revision: its broadcast ends when it expires. */
  function updateOwnBroadcast(): void {
    const stored = ownRepeater && packetStore.getOwnPacket(ownRepeater.id);
    if (stored && isSafeText(stored.packet.text) && isExpired(stored, steadyClock.getTimeMs()))
      endOwnBroadcast();
    publishState();
  }

  function sendSafe(senderTag: string | null): void {
    const tag = requireSenderTag(senderTag);
    endOwnBroadcast();
    startOwnRepeater(ownMessages.issueSafe(tag));
  }

  function startBroadcast({ isLocationShared, locationFix, ...request }: BroadcastRequest): void {
    const text = requireMessageText(request.text);
    const tag = requireSenderTag(request.senderTag);
    if (isSafeText(text)) {
      sendSafe(tag);
      return;
    }
    endOwnBroadcast();
    const location = locationFix && convertFix(locationFix);
    startOwnRepeater(ownMessages.createMessage({ text, tag, isLocationShared, location }));
  }

  function updateLocation(fix: LocationFix): void {
    if (!ownRepeater) return;
    latestLocation = convertFix(fix) ?? latestLocation;
    if (!ownMessages.reviseIfDue(ownRepeater.id, latestLocation)) return;
    node.broadcastPacket(ownRepeater.id);
    publishState();
  }

  function setLocationShared(isLocationShared: boolean): void {
    if (!ownRepeater) return;
    latestLocation = null;
    ownMessages.setLocationShared(ownRepeater.id, isLocationShared);
    publishState();
  }

  function pauseBroadcast(): void {
    if (!ownRepeater) return;
    interruptedId = ownRepeater.id;
    ownRepeater.stopRepeater();
    ownRepeater = undefined;
    latestLocation = null;
    publishState();
  }

  function resumeBroadcast(): void {
    const id = getState().interruptedBroadcast?.id;
    if (id === undefined) return;
    interruptedId = undefined;
    ownMessages.reviseIfDue(id, null);
    startOwnRepeater(id);
  }

  function stopForwarding(): void {
    forwardRepeater?.stopRepeater();
    forwardRepeater = undefined;
    publishState();
  }

  function forwardMessage(entry: InboxEntry): boolean {
    const held = packetStore.getPacket(entry.id);
    if (entry.isSafe || held?.isOwn || (held && isSafeText(held.packet.text))) return false;
    stopForwarding();
    enableMesh();
    const copy = createForwardedPacket(entry, context.origin, context.ports.clock.getTimeMs());
    // A signed revision that is held, or arrives later, has the higher sequence and so replaces the copy.
    packetStore.saveOutgoingPacket(mergePacket(copy, held, steadyClock.getTimeMs()));
    forwardRepeater = startRepeater(context, node, {
      id: entry.id,
      minSequence: 0,
      onProgress: updateForwarding,
    });
    publishState();
    return true;
  }

  /** Forwarding ends by itself when the sender is safe or the packet expires. */
  function updateForwarding(): void {
    if (!forwardRepeater) return;
    const stored = packetStore.getPacket(forwardRepeater.id);
    if (!stored || isSafeText(stored.packet.text) || isExpired(stored, steadyClock.getTimeMs()))
      stopForwarding();
    else publishState();
  }

  packetStore.subscribe(() => {
    updateForwarding();
    if (ownMessages.eraseObsoleteKeys()) publishState();
  });

  return {
    store,
    startBroadcast,
    updateLocation,
    setLocationShared,
    stopBroadcast: () => {
      if (ownRepeater) endOwnBroadcast();
      else stopForwarding();
      publishState();
    },
    sendSafe,
    pauseBroadcast,
    resumeBroadcast,
    dismissInterruptedBroadcast: () => {
      if (!ownRepeater) endOwnBroadcast();
      publishState();
    },
    forwardMessage,
    stopForwarding,
    resetState: () => {
      // The keys go first, so that ending the broadcast writes none back into the erased database.
      ownMessages.resetState();
      endOwnBroadcast();
      stopForwarding();
    },
  };
}
