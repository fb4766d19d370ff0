import { createEmitter, type Emitter } from '../core/createEmitter';
import type { Database, DatabaseProvider } from '../ports/Database';
import type { Logger } from '../ports/Logger';
import { createFailoverDatabase } from './createFailoverDatabase';
import { getSchemaVersion, migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { checkSchema, writeSchemaChecksum } from './schemaCheck';

export interface Storage {
  database: Database;
  /** False once the file has failed and `database` is in memory. */
  isPersistent: () => boolean;
  /** Reports a failure of the open file, during the statement that failed. */
  subscribeToFailover: Emitter<void>['subscribe'];
}

/** Omits the tables that grow with the mesh, so that launch does not slow down. Their corruption causes a failover. */
const INTEGRITY_CHECK_SQL = `
  SELECT quick_check FROM sqlite_master AS tables, pragma_quick_check(tables.name)
  WHERE tables.type = 'table' AND tables.name NOT IN ('InboxMessage', 'Reply', 'SeenPacket', 'StoredPacket')
`;

function checkIntegrity(database: Database): void {
  const corruption = database
    .getRows<{ quick_check: string }>(INTEGRITY_CHECK_SQL)
    .find((row) => row.quick_check !== 'ok');
  if (corruption) throw new Error(`PRAGMA quick_check returned "${corruption.quick_check}"`);
}

function prepareDatabase(database: Database): Database {
  database.execute('PRAGMA secure_delete = ON');
  if (getSchemaVersion(database) !== MIGRATIONS.length) {
    migrateDatabase(database);
    writeSchemaChecksum(database);
  }
  database.execute('PRAGMA journal_mode = WAL');
  return database;
}

/** Opens the database file. If it fails, now or later, the app runs in memory, so that the signals and the mesh still work. */
export function openStorage(databaseProvider: DatabaseProvider, logger: Logger): Storage {
  const failures = createEmitter();
  let isPersistent = true;

  function openFallback(cause: unknown): Database {
    logger.logError('openStorage', cause);
    isPersistent = false;
    failures.emit();
    return prepareDatabase(databaseProvider.openMemoryDatabase());
  }

  function openDatabase(): Database {
    try {
      const file = databaseProvider.openFileDatabase();
      // The checks only read, so a corrupt file is not modified.
      checkIntegrity(file);
      checkSchema(file, databaseProvider.openMemoryDatabase);
      return createFailoverDatabase(prepareDatabase(file), openFallback);
    } catch (error) {
      return openFallback(error);
    }
  }

  return {
    database: openDatabase(),
    isPersistent: () => isPersistent,
    subscribeToFailover: failures.subscribe,
  };
}
