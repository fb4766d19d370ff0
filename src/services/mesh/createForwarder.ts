import type { StoredPacket } from '../../core/mesh/packet';
import { createForwardedPacket } from '../../core/mesh/packetMessage';
import { isExpired, mergePacket } from '../../core/mesh/relayRules';
import type { InboxEntry } from '../../core/message/message';
import { isSafeText } from '../../core/message/templates';
import type { MeshNode } from './createMeshNode';
import { enableMesh } from './enableMesh';
import type { MeshContext } from './MeshContext';
import { type Repeater, startRepeater } from './startRepeater';

/** Broadcasts one inbox entry under its sender's id, until the sender is safe or the packet expires. */
export interface Forwarder {
  getRepeater: () => Repeater | undefined;
  forwardMessage: (entry: InboxEntry) => boolean;
  stopForwarding: () => void;
}

export function createForwarder(context: MeshContext, node: MeshNode, onChange: () => void): Forwarder {
  const { packetStore, steadyClock } = context;
  let repeater: Repeater | undefined;

  function stopForwarding(): void {
    repeater?.stopRepeater();
    repeater = undefined;
    onChange();
  }

  function isFinished(stored: StoredPacket | undefined): boolean {
    return !stored || isSafeText(stored.packet.text) || isExpired(stored, steadyClock.getSteadyMs());
  }

  function updateForwarding(): void {
    if (!repeater) return;
    if (isFinished(packetStore.getPacket(repeater.id))) stopForwarding();
    else onChange();
  }

  function forwardMessage(entry: InboxEntry): boolean {
    const held = packetStore.getPacket(entry.id);
    if (entry.kind === 'safe' || held?.isOwn || (held && isSafeText(held.packet.text))) return false;
    stopForwarding();
    enableMesh(context.settings);
    const copy = createForwardedPacket(entry, context.origin, steadyClock.getSteadyMs());
    // A signed revision that is held, or arrives later, has the higher sequence and so replaces the copy.
    packetStore.saveOutgoingPacket(mergePacket(copy, held, steadyClock.getSteadyMs()));
    repeater = startRepeater(context, node, { id: entry.id, minSequence: 0, onProgress: updateForwarding });
    onChange();
    return true;
  }

  packetStore.subscribe(updateForwarding);

  return { getRepeater: () => repeater, forwardMessage, stopForwarding };
}
