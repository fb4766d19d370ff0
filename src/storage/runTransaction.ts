import type { Database } from '../ports/Database';

/** Commits every write of `operation`, or none if it throws. Transactions do not nest. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execute('BEGIN');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and a bare ROLLBACK would then throw and hide `error`.
    // The savepoint opens a transaction in that case.
    database.execute('SAVEPOINT failure; ROLLBACK');
    throw error;
  }
}
