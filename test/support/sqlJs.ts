import initSqlJs from 'sql.js';
import type { SqlJsStatic } from 'sql.js';

let sqlJs: SqlJsStatic;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

export function getSqlJs() {
  return sqlJs;
}
