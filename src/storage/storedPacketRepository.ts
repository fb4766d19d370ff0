import type { Packet, StoredPacket } from '../core/mesh/packet';
import type { Database } from '../ports/Database';

/** The packets were validated before they were written. A damaged row is left out, so a peer sends it again. */
export function readStoredPackets(database: Database, { isOwn }: { isOwn: boolean }): StoredPacket[] {
  return database
    .getRows<{ json: string; createdAtMs: number }>(
      'SELECT json, createdAtMs FROM StoredPacket WHERE own = ? AND json_valid(json)',
      [Number(isOwn)],
    )
    .map(({ json, createdAtMs }) => ({ packet: JSON.parse(json) as Packet, createdAtMs, isOwn }));
}

export function countRelayedPackets(database: Database, createdAfterMs: number): number {
  const [row] = database.getRows<{ packetCount: number }>(
    'SELECT COUNT(*) AS packetCount FROM StoredPacket WHERE own = 0 AND createdAtMs > ?',
    [createdAfterMs],
  );
  return row?.packetCount ?? 0;
}

export function writeStoredPacket(database: Database, { packet, createdAtMs, isOwn }: StoredPacket): void {
  database.run('REPLACE INTO StoredPacket (id, json, createdAtMs, own) VALUES (?, ?, ?, ?)', [
    packet.id,
    JSON.stringify(packet),
    createdAtMs,
    Number(isOwn),
  ]);
}

export function deleteStoredPacket(database: Database, id: string): void {
  database.run('DELETE FROM StoredPacket WHERE id = ?', [id]);
}
