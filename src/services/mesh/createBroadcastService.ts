import { createStore } from 'zustand/vanilla';
import { areCoordinatesValid, type LocationFix } from '../../core/geo/location';
import { getSequence, type StoredPacket } from '../../core/mesh/packet';
import { convertToMessage } from '../../core/mesh/packetMessage';
import { isExpired } from '../../core/mesh/relayRules';
import type { MessageLocation } from '../../core/message/message';
import { isSafeText } from '../../core/message/templates';
import type {
  ActiveBroadcast,
  BroadcastRequest,
  BroadcastService,
  BroadcastState,
  OutgoingMessage,
} from './BroadcastService';
import { createForwarder } from './createForwarder';
import type { MeshNode } from './createMeshNode';
import { createOwnMessages } from './createOwnMessages';
import { enableMesh } from './enableMesh';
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
  /** The latest fix since the broadcast started. Its `locatedAtSteadyMs` is on the steady clock. */
  let latestLocation: MessageLocation | null = null;

  // Before the forwarder subscribes, because `replaceSupersededBroadcast` reads the previous state.
  packetStore.subscribe(() => {
    replaceSupersededBroadcast();
    if (ownMessages.eraseObsoleteKeys()) publishState();
  });
  const forwarder = createForwarder(context, node, publishState);
  let interruptedId = ownMessages.recoverInterruptedId();
  const store = createStore(getState);

  function describeMessage({ packet, createdAtMs }: StoredPacket): OutgoingMessage {
    const { id, text, senderTag, location } = convertToMessage(packet, createdAtMs);
    const isLocationShared = ownMessages.getKeys().some((key) => key.id === id && key.isLocationShared);
    return { id, text, senderTag, ts: packet.ts, location, isLocationShared };
  }

  function describeBroadcast(repeater: Repeater | undefined): ActiveBroadcast | null {
    const stored = repeater && packetStore.getPacket(repeater.id);
    if (!stored) return null;
    return {
      ...describeMessage(stored),
      ...repeater.getProgress(),
      isForwarded: repeater !== ownRepeater,
    };
  }

  function getState(): BroadcastState {
    const forwardedBroadcast = describeBroadcast(forwarder.getRepeater());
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

  function convertFix({ lat, lon, accuracyMeters, measuredAtSteadyMs }: LocationFix): MessageLocation | null {
    if (!areCoordinatesValid({ lat, lon })) return null;
    return { lat, lon, accuracyMeters, locatedAtSteadyMs: measuredAtSteadyMs };
  }

  function startOwnRepeater(id: string): void {
    enableMesh(settings);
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
    if (stored && isSafeText(stored.packet.text) && isExpired(stored, steadyClock.getSteadyMs()))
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
    const id = ownRepeater?.id ?? interruptedId;
    if (id === undefined) return;
    latestLocation = null;
    ownMessages.setLocationShared(id, isLocationShared);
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

  /**
   * An earlier launch may have sent a "Safe" that it could not write. When a peer returns it, the resumed
   * call for help must continue, so it becomes a new message.
   */
  function replaceSupersededBroadcast(): void {
    const stored = ownRepeater && packetStore.getOwnPacket(ownRepeater.id);
    const published = store.getState().activeBroadcast;
    if (!stored || published?.id !== stored.packet.id) return;
    if (isSafeText(published.text) || !isSafeText(stored.packet.text)) return;
    startBroadcast({ ...published, locationFix: null });
  }

  return {
    store,
    startBroadcast,
    updateLocation,
    setLocationShared,
    stopBroadcast: () => {
      if (ownRepeater) endOwnBroadcast();
      else forwarder.stopForwarding();
      publishState();
    },
    sendSafe,
    pauseBroadcast,
    resumeBroadcast,
    dismissInterruptedBroadcast: () => {
      if (!ownRepeater) endOwnBroadcast();
      publishState();
    },
    forwardMessage: forwarder.forwardMessage,
    stopForwarding: forwarder.stopForwarding,
    resetState: () => {
      // The keys go first, so that ending the broadcast writes none back into the erased database.
      ownMessages.resetState();
      endOwnBroadcast();
      forwarder.stopForwarding();
    },
  };
}
