export type SqlValue = string | number | Uint8Array | null;

/** One synchronous SQLite connection. Every method throws when SQLite reports an error. */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => void;
  run: (sql: string, parameters?: SqlValue[]) => void;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
}

export interface DatabaseProvider {
  openFileDatabase: () => Database;
  openMemoryDatabase: () => Database;
}
