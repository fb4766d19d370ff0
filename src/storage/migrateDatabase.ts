import type { Database } from '../ports/Database';
import { runTransaction } from './runTransaction';
import { SCHEMA_VERSION_1 } from './schema/version1';
import { SCHEMA_VERSION_2 } from './schema/version2';
import { SCHEMA_VERSION_3 } from './schema/version3';

/** Element N upgrades schema version N to N + 1. A released element never changes. */
export const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1, SCHEMA_VERSION_2, SCHEMA_VERSION_3];

export function getSchemaVersion(database: Database): number {
  const [row] = database.getRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies each missing migration in its own transaction. Throws for a database from a newer release. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): void {
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new RangeError(`schemaVersion must be at most ${migrations.length}; received ${schemaVersion}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < schemaVersion) continue;
    runTransaction(database, () => database.execute(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}
