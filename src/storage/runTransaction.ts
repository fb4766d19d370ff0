import type { Database } from '../ports/Database';

export const BEGIN_STATEMENT = 'BEGIN';

export function rollBackTransaction(database: Database): void {
  // SQLite rolls back by itself on a full disk, and a bare ROLLBACK would then throw and hide that error.
  // The savepoint opens a transaction in that case.
  database.execute('SAVEPOINT failure; ROLLBACK');
}

/** Commits every write of `operation`, or none if it throws. Transactions do not nest. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execute(BEGIN_STATEMENT);
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}
