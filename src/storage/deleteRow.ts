import type { Database, SqlValue } from '../ports/Database';

export type PresetTable = 'LightPreset' | 'MarqueePreset';

/** Deletes the row with `id`. Returns a function that inserts it again with its `rowid`, which orders the list. */
export function deleteRow(database: Database, table: PresetTable, id: string): () => void {
  const rows = database.getRows<Record<string, SqlValue>>(`SELECT rowid, * FROM ${table} WHERE id = ?`, [id]);
  database.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
  return () => {
    for (const row of rows) {
      const columns = Object.keys(row);
      const placeholders = columns.map(() => '?');
      database.run(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
        Object.values(row),
      );
    }
  };
}
