import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TextError } from '../../core/message/text';
import { parseMakerText, type SavedQrCode } from '../../core/qr/maker';
import type { Database } from '../../ports/Database';
import type { Ports } from '../../ports/Ports';
import { deleteSavedQrCode, readSavedQrCodes, writeSavedQrCode } from '../../storage/savedQrRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import { createRandomId } from '../utilities/createRandomId';

type SaveCodeResult =
  | { outcome: 'saved'; code: SavedQrCode }
  | { outcome: 'invalid'; error: TextError }
  | { outcome: 'save-failed' };

/** A failed write shows the error toast and changes nothing. */
export interface SavedQrCodeService {
  /** Newest first. */
  store: StoreApi<{ codes: readonly SavedQrCode[] }>;
  /** Text that is already saved moves to the top of the list. */
  saveCode: (input: string) => SaveCodeResult;
  /** Returns whether it succeeded. */
  deleteCode: (id: string) => boolean;
  /** Undoes `deleteCode`. Returns whether it succeeded. */
  restoreCode: (code: SavedQrCode) => boolean;
  /** Reloads `codes` from the database. */
  resetState: () => void;
}

interface Dependencies {
  database: Database;
  errorReporter: ErrorReporter;
  ports: Pick<Ports, 'clock' | 'randomSource'>;
}

export function createSavedQrCodeService({
  database,
  errorReporter,
  ports,
}: Dependencies): SavedQrCodeService {
  const store: SavedQrCodeService['store'] = createStore(() => ({ codes: readSavedQrCodes(database) }));

  function reloadFromDatabase(): void {
    store.setState({ codes: readSavedQrCodes(database) });
  }

  function writeCode(code: SavedQrCode): boolean {
    const isWritten = errorReporter.tryWrite('writeSavedQrCode', () => writeSavedQrCode(database, code));
    if (isWritten) reloadFromDatabase();
    return isWritten;
  }

  function deleteCode(id: string): boolean {
    const isDeleted = errorReporter.tryWrite('deleteSavedQrCode', () => deleteSavedQrCode(database, id));
    if (isDeleted) reloadFromDatabase();
    return isDeleted;
  }

  function saveCode(input: string): SaveCodeResult {
    const parsedText = parseMakerText(input);
    if (!parsedText.isValid) return { outcome: 'invalid', error: parsedText.error };

    const { text } = parsedText;
    const existingCode = store.getState().codes.find((code) => code.text === text);
    const id = existingCode?.id ?? createRandomId(ports.randomSource);
    const code = { id, text, createdAt: ports.clock.getUnixMs() };
    return writeCode(code) ? { outcome: 'saved', code } : { outcome: 'save-failed' };
  }

  return { store, saveCode, deleteCode, restoreCode: writeCode, resetState: reloadFromDatabase };
}
