import type { Translate } from '../../i18n/Translate';
import type { Clipboard } from '../../ports/Clipboard';
import type { MapMarker, SettingsPage, SystemApps } from '../../ports/SystemApps';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { ToastService } from '../feedback/createToastService';

/** Every failure is logged. All methods but `openDialer` also show it in a toast. */
export interface SystemAppService {
  /** Resolves with whether the dialer opened. */
  openDialer: (phoneNumber: string) => Promise<boolean>;
  openMap: (marker: MapMarker) => void;
  openSettings: (page: SettingsPage) => void;
  copyText: (text: string) => void;
}

interface Dependencies {
  clipboard: Clipboard;
  errorReporter: ErrorReporter;
  systemApps: SystemApps;
  t: Translate;
  toasts: ToastService;
}

export function createSystemAppService(dependencies: Dependencies): SystemAppService {
  const { clipboard, errorReporter, systemApps, t, toasts } = dependencies;

  function reportFailure(operation: string, error: unknown, title: string, detail?: string): void {
    errorReporter.logError(operation, error);
    toasts.showToast({ tone: 'error', title, detail });
  }

  return {
    openDialer: async (phoneNumber) => {
      try {
        await systemApps.openDialer(phoneNumber);
        return true;
      } catch (error) {
        errorReporter.logError('openDialer', error);
        return false;
      }
    },
    openMap: (marker) => {
      systemApps.openMap(marker).catch((error: unknown) => {
        reportFailure('openMap', error, t('report.noMaps'), t('report.noMapsDetail'));
      });
    },
    openSettings: (page) => {
      systemApps.openSettings(page).catch((error: unknown) => {
        reportFailure(
          `openSettings(${page})`,
          error,
          t('common.settingsFailed'),
          t('common.settingsFailedDetail'),
        );
      });
    },
    copyText: (text) => {
      clipboard.copyText(text).then(
        () => toasts.showToast({ tone: 'success', title: t('location.copied') }),
        (error: unknown) => reportFailure('copyText', error, t('location.copyFailed')),
      );
    },
  };
}
