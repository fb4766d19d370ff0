import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { readToolSettings, type ToolSettings, writeToolSettings } from '../../storage/toolSettingsRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';

/** A dragged slider causes at most one write per interval. */
const WRITE_INTERVAL_MS = 500;

export interface ToolSettingsService {
  store: StoreApi<ToolSettings>;
  updateSettings: (changes: Partial<ToolSettings>) => void;
  resetState: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
}

export function createToolSettingsService({
  clock,
  database,
  errorReporter,
}: Dependencies): ToolSettingsService {
  const store = createStore(() => readToolSettings(database));
  let cancelWrite: CancelTimer | undefined;

  function writeSettings(): void {
    cancelWrite = undefined;
    errorReporter.tryWrite('writeToolSettings', () => writeToolSettings(database, store.getState()));
  }

  return {
    store,
    updateSettings: (changes) => {
      store.setState(changes);
      cancelWrite ??= clock.startTimeout(writeSettings, WRITE_INTERVAL_MS);
    },
    resetState: () => {
      cancelWrite?.();
      cancelWrite = undefined;
      store.setState(readToolSettings(database), true);
    },
  };
}
