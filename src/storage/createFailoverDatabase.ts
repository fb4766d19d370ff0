import type { Database, SqlValue } from '../ports/Database';
import { BEGIN_STATEMENT, rollBackTransaction } from './runTransaction';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /database disk image is malformed|file is not a database/;
/** SQLITE_IOERR. A write can get it from a full disk, which the user can remedy, so only a read fails over. */
const IO_ERROR_MESSAGE = /disk I\/O error/;

function isWriteFatal(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

function isReadFatal(error: unknown): boolean {
  return isWriteFatal(error) || IO_ERROR_MESSAGE.test(String(error));
}

/**
 * Uses `file` until an error shows that it is unreadable, and from then on the result of `openFallback`. The statement that
 * failed is repeated there, unless it is part of a transaction, which then fails as a whole.
 */
export function createFailoverDatabase(file: Database, openFallback: (cause: unknown) => Database): Database {
  let current = file;
  let isInTransaction = false;

  function runStatement<Result>(
    statement: (database: Database) => Result,
    isFatal: (error: unknown) => boolean,
  ): Result {
    try {
      return statement(current);
    } catch (error) {
      if (current !== file || !isFatal(error)) throw error;
      current = openFallback(error);
      if (!isInTransaction) return statement(current);
      rollBackTransaction(file);
      throw error;
    }
  }

  return {
    execute: (sql) => {
      isInTransaction = sql === BEGIN_STATEMENT;
      current.execute(sql);
    },
    run: (sql, parameters) => runStatement((database) => database.run(sql, parameters), isWriteFatal),
    getRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      runStatement((database) => database.getRows<Row>(sql, parameters), isReadFatal),
  };
}
