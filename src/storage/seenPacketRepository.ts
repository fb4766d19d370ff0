import type { Database } from '../ports/Database';

export function isPacketSeen(database: Database, id: string): boolean {
  return database.getRows('SELECT 1 FROM SeenPacket WHERE id = ?', [id]).length > 0;
}

export function markPacketSeen(database: Database, id: string, nowMs: number): void {
  database.run(
    `INSERT INTO SeenPacket (id, firstSeenAt, lastSeenAt) VALUES (?1, ?2, ?2)
     ON CONFLICT (id) DO UPDATE SET lastSeenAt = ?2`,
    [id, nowMs],
  );
}

export function deletePacketsSeenBefore(database: Database, timeMs: number): void {
  database.run('DELETE FROM SeenPacket WHERE lastSeenAt < ?', [timeMs]);
}
