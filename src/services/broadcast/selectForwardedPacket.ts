import { getSequence, type StoredPacket } from '../../core/mesh/packet';
import { createForwardedPacket } from '../../core/mesh/packetMessage';
import type { InboxEntry } from '../../core/message/message';
import { omitTimesBeforeGap } from '../../core/message/omitTimesBeforeGap';
import type { AgeClock } from '../../core/steadyTime';
import { SECOND_MS } from '../../core/time';
import type { MeshRelay } from '../relay/MeshRelay';

/** Returns the newest revision of `entry` for any channel: the signed packet if it is stored, else an unsigned one. */
export function selectForwardedPacket(relay: MeshRelay, entry: InboxEntry, clock: AgeClock): StoredPacket {
  const stored = relay.getPacket(entry.id);
  if (stored && getSequence(stored.packet) > 0) return { ...stored, isOffered: true };
  const nowSteadyMs = clock.getSteadyMs();
  // The copy stands for the signed packet, which lacks an unconfirmed location.
  const location = entry.location?.isUnconfirmed ? null : entry.location;
  const packet = createForwardedPacket(
    omitTimesBeforeGap({ ...entry, location }, clock),
    relay.origin,
    nowSteadyMs,
  );
  const createdAtSteadyMs = nowSteadyMs - (packet.ageSeconds ?? 0) * SECOND_MS;
  return { packet, createdAtSteadyMs, isOwn: false, isOffered: true };
}
