import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { BackupExclusionModule } from '../../modules/backup-exclusion';
import type { Database, DatabaseProvider, SqlValue } from '../ports/Database';
import type { Logger } from '../ports/Logger';

const DATABASE_FILE_NAME = 'beacon.db';

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => {
      connection.runSync(sql, parameters);
    },
    getRows: <Row>(sql: string, parameters: SqlValue[] = []) => connection.getAllSync<Row>(sql, parameters),
  };
}

export function createDatabaseProvider(logger: Logger): DatabaseProvider {
  /** The database must open even if the exclusion fails. The next launch retries it. */
  function excludeFromBackup(): void {
    try {
      BackupExclusionModule?.excludeDirectory(defaultDatabaseDirectory as string);
    } catch (error) {
      logger.logError('excludeFromBackup', error);
    }
  }

  return {
    openFileDatabase: () => {
      excludeFromBackup();
      return wrapConnection(openDatabaseSync(DATABASE_FILE_NAME));
    },
    // By default expo-sqlite shares one connection per name.
    openMemoryDatabase: () => wrapConnection(openDatabaseSync(':memory:', { useNewConnection: true })),
  };
}
