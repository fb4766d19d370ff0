import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { Database, DatabaseProvider, SqlValue } from '../../src/ports/Database';
import type { FakeDevice } from './fakeDevice';

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE|VACUUM)/i;

/** Wraps a sql.js connection. `onWrite` runs before each statement that changes rows, and may throw. */
export function wrapSqlJsDatabase(connection: SqlJsDatabase, onWrite?: () => void): Database {
  function reportWrite(sql: string): void {
    if (WRITE_STATEMENT.test(sql)) onWrite?.();
  }

  return {
    execute: (sql) => {
      reportWrite(sql);
      connection.exec(sql);
    },
    run: (sql, parameters = []) => {
      reportWrite(sql);
      connection.run(sql, parameters);
    },
    getRows: <Row>(sql: string, parameters: SqlValue[] = []) => {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

interface Options {
  sqlJs: SqlJsStatic;
  /** The phone's database file. Passing the same one again simulates a restart. */
  file: SqlJsDatabase;
  device: FakeDevice;
  /** Runs before each statement that changes rows of `file`. */
  onWrite?: () => void;
}

export function createFakeDatabaseProvider({ sqlJs, file, device, onWrite }: Options): DatabaseProvider {
  return {
    openFileDatabase: () =>
      wrapSqlJsDatabase(file, () => {
        if (device.getState().isDiskFull) throw new Error('database or disk is full');
        onWrite?.();
      }),
    openMemoryDatabase: () => wrapSqlJsDatabase(new sqlJs.Database()),
  };
}
