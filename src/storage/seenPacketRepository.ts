import { getIdPrefix, isIdPrefix } from '../core/message/idPrefix';
import type { Database } from '../ports/Database';

/** Also matches a stored prefix of `id`, and a stored id that starts with the prefix `id`. */
export function isPacketSeen(database: Database, id: string): boolean {
  const rows = isIdPrefix(id)
    ? database.getRows(`SELECT 1 FROM SeenPacket WHERE id BETWEEN ?1 AND ?1 || '~' LIMIT 1`, [id])
    : database.getRows('SELECT 1 FROM SeenPacket WHERE id IN (?, ?)', [id, getIdPrefix(id)]);
  return rows.length > 0;
}

export function markPacketSeen(database: Database, id: string, nowSteadyMs: number): void {
  database.run(
    `INSERT INTO SeenPacket (id, firstSeenAt, lastSeenAt) VALUES (?1, ?2, ?2)
     ON CONFLICT (id) DO UPDATE SET lastSeenAt = ?2`,
    [id, nowSteadyMs],
  );
}

export function deletePacketsSeenBefore(database: Database, timeSteadyMs: number): void {
  database.run('DELETE FROM SeenPacket WHERE lastSeenAt < ?', [timeSteadyMs]);
}
