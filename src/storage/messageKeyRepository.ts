import type { Database } from '../ports/Database';

/** The signing key of a message that this user can still revise. */
export interface MessageKey {
  id: string;
  secretKey: Uint8Array;
  isLocationShared: boolean;
  /** True at launch means that the broadcast was interrupted. */
  isBroadcasting: boolean;
}

interface MessageKeyRow {
  id: string;
  secretKey: Uint8Array;
  locationShared: number;
  broadcasting: number;
}

/** Returns the oldest first. */
export function readMessageKeys(database: Database): MessageKey[] {
  return database
    .getRows<MessageKeyRow>('SELECT * FROM MessageKey ORDER BY rowid')
    .map(({ id, secretKey, locationShared, broadcasting }) => ({
      id,
      secretKey,
      isLocationShared: locationShared === 1,
      isBroadcasting: broadcasting === 1,
    }));
}

export function writeMessageKey(database: Database, key: MessageKey): void {
  database.run(
    `INSERT INTO MessageKey (id, secretKey, locationShared, broadcasting) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT (id) DO UPDATE SET locationShared = ?3, broadcasting = ?4`,
    [key.id, key.secretKey, Number(key.isLocationShared), Number(key.isBroadcasting)],
  );
}

export function deleteMessageKey(database: Database, id: string): void {
  database.run('DELETE FROM MessageKey WHERE id = ?', [id]);
}
