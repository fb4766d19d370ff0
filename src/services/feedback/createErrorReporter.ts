import type { Translate } from '../../i18n/Translate';
import type { Logger } from '../../ports/Logger';
import type { ToastService } from './createToastService';

export interface ErrorReporter {
  /** Runs a database write. On failure it logs the error, shows an error toast and returns false. */
  tryWrite: (operation: string, write: () => void) => boolean;
  /** `tryWrite` without the toast, for a retry or a write whose failure loses no user data. */
  tryWriteSilently: ErrorReporter['tryWrite'];
  /** Logs the rejection of a device call that has no consequence for the user to act on. */
  logRejection: (operation: string, promise: Promise<unknown>) => void;
  logError: Logger['logError'];
  /** Shows an error toast for a failed database file, after which data is kept in memory only. */
  reportFailover: () => void;
}

interface Dependencies {
  logger: Logger;
  toasts: ToastService;
  t: Translate;
}

export function createErrorReporter({ logger, toasts, t }: Dependencies): ErrorReporter {
  function tryWriteSilently(operation: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      logger.logError(operation, error);
      return false;
    }
  }

  return {
    tryWrite: (operation, write) => {
      if (tryWriteSilently(operation, write)) return true;
      toasts.showToast({
        tone: 'error',
        title: t('common.saveFailed'),
        detail: t('common.saveFailedDetail'),
      });
      return false;
    },
    tryWriteSilently,
    logRejection: (operation, promise) => {
      promise.catch((error: unknown) => logger.logError(operation, error));
    },
    logError: logger.logError,
    reportFailover: () =>
      toasts.showToast({
        tone: 'error',
        title: t('home.storageFailed'),
        detail: t('home.storageFailedDetail'),
      }),
  };
}
