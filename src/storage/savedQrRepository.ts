import type { SavedQrCode } from '../core/qr/maker';
import type { Database } from '../ports/Database';

/** Returns the newest code first. */
export function readSavedQrCodes(database: Database): SavedQrCode[] {
  return database.getRows<SavedQrCode>(
    'SELECT id, text, createdAt FROM SavedQr ORDER BY createdAt DESC, rowid DESC',
  );
}

export function writeSavedQrCode(database: Database, { id, text, createdAt }: SavedQrCode): void {
  database.run('REPLACE INTO SavedQr (id, text, createdAt) VALUES (?, ?, ?)', [id, text, createdAt]);
}

export function deleteSavedQrCode(database: Database, id: string): void {
  database.run('DELETE FROM SavedQr WHERE id = ?', [id]);
}
