import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { PhoneId } from '../phoneIds';

const SAVE_DELAY_MS = 100;

/** A sql.js database that is saved in localStorage, as one character per byte. */
export interface DatabaseFile {
  connection: SqlJsDatabase;
  /** Saves from a timer, when no transaction is open. */
  scheduleSave: () => void;
  /** Deletes the saved copy. No later write is saved. */
  deleteFile: () => void;
}

function exportBytes(connection: SqlJsDatabase): Uint8Array {
  const secureDelete = Number(connection.exec('PRAGMA secure_delete')[0]?.values[0]?.[0]);
  const bytes = connection.export();
  // `export` reopens the connection, which resets its pragmas.
  connection.exec(`PRAGMA secure_delete = ${secureDelete}`);
  return bytes;
}

export function openDatabaseFile(sqlJs: SqlJsStatic, phoneId: PhoneId, onSave: () => void): DatabaseFile {
  const key = `${phoneId}/database`;
  const savedBytes = Uint8Array.from(localStorage.getItem(key) ?? '', (character) => character.charCodeAt(0));
  const connection = new sqlJs.Database(savedBytes);
  let hasUnsavedWrites = false;
  let isDeleted = false;

  function saveFile(): void {
    if (!hasUnsavedWrites || isDeleted) return;
    hasUnsavedWrites = false;
    localStorage.setItem(
      key,
      Array.from(exportBytes(connection), (byte) => String.fromCharCode(byte)).join(''),
    );
    onSave();
  }

  addEventListener('pagehide', saveFile);

  return {
    connection,
    scheduleSave: () => {
      if (!hasUnsavedWrites) setTimeout(saveFile, SAVE_DELAY_MS);
      hasUnsavedWrites = true;
    },
    deleteFile: () => {
      isDeleted = true;
      localStorage.removeItem(key);
    },
  };
}
