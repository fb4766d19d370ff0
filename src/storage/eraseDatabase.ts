import type { Database } from '../ports/Database';
import { runTransaction } from './runTransaction';

/** Empties every table in one transaction. `SeenPacket` keeps its random ids, so that peers do not refill the inbox. */
export function deleteUserRows(database: Database): void {
  const tables = database.getRows<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name != 'SeenPacket'`,
  );
  runTransaction(database, () => {
    for (const { name } of tables) database.run(`DELETE FROM "${name}"`);
  });
}

function truncateWriteAheadLog(database: Database): void {
  const [result] = database.getRows<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (result?.busy !== 0) throw new Error(`PRAGMA wal_checkpoint returned busy = ${String(result?.busy)}`);
}

/** Removes the bytes of deleted rows from the database file and from its write-ahead log. */
export function compactDatabase(database: Database): void {
  // VACUUM needs free disk space. The first checkpoint releases some, and discards the old pages even if VACUUM fails.
  truncateWriteAheadLog(database);
  database.execute('VACUUM');
  truncateWriteAheadLog(database);
}
