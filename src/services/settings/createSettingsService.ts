import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../ports/Clock';
import type { Database } from '../../ports/Database';
import { readSettings, type Settings, writeSettings } from '../../storage/settingsRepository';
import type { ErrorReporter } from '../feedback/createErrorReporter';

/** Increment when the notice's meaning changes: every user must then acknowledge it again. */
const NOTICE_VERSION = 1;

export interface SettingsService {
  store: StoreApi<Settings>;
  /** The change applies to this launch even if it cannot be written. */
  updateSettings: (changes: Partial<Settings>) => void;
  acknowledgeNotice: () => void;
  /** Reads the settings from the database again. */
  resetState: () => void;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  errorReporter: ErrorReporter;
}

export function isNoticeAcknowledged(settings: Settings): boolean {
  return settings.safetyAckAt !== null && settings.noticeVersion === NOTICE_VERSION;
}

export function createSettingsService({ clock, database, errorReporter }: Dependencies): SettingsService {
  const store = createStore(() => readSettings(database));

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    errorReporter.tryWrite('updateSettings', () => writeSettings(database, store.getState()));
  }

  return {
    store,
    updateSettings,
    acknowledgeNotice: () =>
      updateSettings({ safetyAckAt: clock.getUnixMs(), noticeVersion: NOTICE_VERSION }),
    resetState: () => store.setState(readSettings(database)),
  };
}
