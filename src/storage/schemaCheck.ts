import crc32 from 'crc/calculators/crc32';
import type { Database } from '../ports/Database';
import { getSchemaVersion, migrateDatabase, MIGRATIONS } from './migrateDatabase';

// `quick_check` accepts any schema that parses, such as one with a flipped bit in a column name.
// `application_id` caches the checksum of an intact schema, so that a launch need not build the reference.

function computeSchemaChecksum(database: Database): number {
  const [row] = database.getRows<{ columnList: string | null }>(
    `SELECT group_concat(definition) AS columnList FROM (
       SELECT tables.name || '.' || columns.name || ' ' || columns.type AS definition
       FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' ORDER BY definition
     )`,
  );
  // `application_id` is a signed 32-bit integer.
  return crc32(new TextEncoder().encode(row?.columnList ?? '')) | 0;
}

/** Throws unless `database` has the columns that the migrations up to its version create. It only reads. */
export function checkSchema(database: Database, openEmptyDatabase: () => Database): void {
  const checksum = computeSchemaChecksum(database);
  const [row] = database.getRows<{ application_id: number }>('PRAGMA application_id');
  if (row?.application_id === checksum) return;

  const schemaVersion = getSchemaVersion(database);
  const reference = openEmptyDatabase();
  migrateDatabase(reference, MIGRATIONS.slice(0, schemaVersion));
  if (computeSchemaChecksum(reference) !== checksum) {
    throw new Error(`the columns differ from those of schemaVersion ${schemaVersion}`);
  }
}

export function writeSchemaChecksum(database: Database): void {
  database.execute(`PRAGMA application_id = ${computeSchemaChecksum(database)}`);
}
