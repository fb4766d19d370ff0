import type { Packet, StoredPacket } from '../core/mesh/packet';
import type { Database } from '../ports/Database';

interface Row {
  json: string;
  createdAtSteadyMs: number;
  own: number;
  offered: number;
  sourcePeerId: string | null;
}

/** A row whose JSON is corrupt is skipped, so a peer sends the packet again. */
const INTACT_ROW = `iif(
  json_valid(json),
  json ->> 'id' = id AND json_type(json, '$.text') = 'text' AND json ->> 'ttl' BETWEEN 1 AND 5
    AND json ->> 'hops' BETWEEN 0 AND 5 AND json ->> 'ts' IS NOT NULL,
  0
)`;

/** The packet was validated before it was written. */
function convertRow({ json, createdAtSteadyMs, own, offered, sourcePeerId }: Row): StoredPacket {
  const stored = {
    packet: JSON.parse(json) as Packet,
    createdAtSteadyMs,
    isOwn: own === 1,
    isOffered: offered === 1,
  };
  return sourcePeerId === null ? stored : { ...stored, sourcePeerId };
}

export function readStoredPacket(database: Database, id: string): StoredPacket | undefined {
  return database
    .getRows<Row>(`SELECT * FROM StoredPacket WHERE id = ? AND ${INTACT_ROW}`, [id])
    .map(convertRow)[0];
}

/** Returns up to `rowCount` packets in order of id, starting after `previousId`. */
export function readStoredPackets(database: Database, previousId: string, rowCount: number): StoredPacket[] {
  return database
    .getRows<Row>(`SELECT * FROM StoredPacket WHERE id > ? AND ${INTACT_ROW} ORDER BY id LIMIT ?`, [
      previousId,
      rowCount,
    ])
    .map(convertRow);
}

export function writeStoredPacket(database: Database, stored: StoredPacket): void {
  database.run(
    `REPLACE INTO StoredPacket (id, json, createdAtSteadyMs, own, offered, sourcePeerId)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      stored.packet.id,
      JSON.stringify(stored.packet),
      stored.createdAtSteadyMs,
      Number(stored.isOwn),
      Number(stored.isOffered),
      stored.sourcePeerId ?? null,
    ],
  );
}

export function deleteStoredPacket(database: Database, id: string): void {
  database.run('DELETE FROM StoredPacket WHERE id = ?', [id]);
}

/** The mark is in `SeenPacket`, which `deleteUserRows` keeps, so that no peer restores the user's own packets. */
export function markOwnPacketId(database: Database, id: string, nowSteadyMs: number): void {
  database.run(
    `INSERT INTO SeenPacket (id, firstSeenAt, lastSeenAt, own) VALUES (?1, ?2, ?2, 1)
     ON CONFLICT (id) DO UPDATE SET lastSeenAt = ?2, own = 1`,
    [id, nowSteadyMs],
  );
}

export function isOwnPacketId(database: Database, id: string): boolean {
  return database.getRows('SELECT 1 FROM SeenPacket WHERE id = ? AND own = 1', [id]).length > 0;
}
