import { wrapSqlJsDatabase } from '../../dev/fakes/createFakeDatabaseProvider';
import { getSqlJs } from '../../test/support/sqlJs';
import type { Database } from '../ports/Database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = "CREATE TABLE Item (name TEXT); INSERT INTO Item VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE Item ADD COLUMN size INTEGER DEFAULT 1';

const createDatabase = () => wrapSqlJsDatabase(new (getSqlJs().Database)());
const getVersion = (database: Database) =>
  database.getRows<{ user_version: number }>('PRAGMA user_version')[0].user_version;

it('applies only the missing migrations and keeps the rows', () => {
  const database = createDatabase();
  migrateDatabase(database, [CREATE_TABLE]);

  migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(database.getRows('SELECT * FROM Item')).toEqual([{ name: 'kept', size: 1 }]);
});

it('rolls back a migration that fails', () => {
  const database = createDatabase();

  expect(() => migrateDatabase(database, [CREATE_TABLE, 'DELETE FROM Item; INVALID'])).toThrow(
    'syntax error',
  );

  expect([getVersion(database), database.getRows('SELECT * FROM Item')]).toEqual([1, [{ name: 'kept' }]]);
});

it('refuses a database from a newer release', () => {
  const database = createDatabase();
  migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(() => migrateDatabase(database, [CREATE_TABLE])).toThrow(
    'schemaVersion must be at most 1; received 2',
  );
});
