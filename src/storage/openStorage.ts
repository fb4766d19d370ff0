import type { Database, DatabaseProvider } from '../ports/Database';
import type { Logger } from '../ports/Logger';
import { migrateDatabase } from './migrateDatabase';

export interface Storage {
  database: Database;
  /** False when the file could not be opened and `database` is in memory. */
  isPersistent: boolean;
}

function checkIntegrity(database: Database): void {
  const [row] = database.getRows<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new Error(`PRAGMA quick_check returned "${row?.quick_check ?? ''}"`);
}

function prepareDatabase(database: Database): Database {
  // The check only reads, so a corrupt file stays untouched.
  checkIntegrity(database);
  database.execute('PRAGMA secure_delete = ON');
  migrateDatabase(database);
  database.execute('PRAGMA journal_mode = WAL');
  return database;
}

/** Opens the database file. If that fails, the app runs on an in-memory database, so that rescue never waits. */
export function openStorage(databaseProvider: DatabaseProvider, logger: Logger): Storage {
  try {
    return { database: prepareDatabase(databaseProvider.openFileDatabase()), isPersistent: true };
  } catch (error) {
    logger.logError('openStorage', error);
    return { database: prepareDatabase(databaseProvider.openMemoryDatabase()), isPersistent: false };
  }
}
