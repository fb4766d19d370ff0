import type { SettingsPage } from '../../ports/SystemApps';
import { useServices } from './useServices';

/** Returns a function that opens a page of the system settings, and tells the user if that fails. */
export function useOpenSettings(): (page: SettingsPage) => void {
  const { errorReporter, ports, t, toasts } = useServices();
  return (page) => {
    ports.systemApps.openSettings(page).catch((error: unknown) => {
      errorReporter.logError(`openSettings(${page})`, error);
      toasts.showToast({
        tone: 'error',
        title: t('common.settingsFailed'),
        detail: t('common.settingsFailedDetail'),
      });
    });
  };
}
