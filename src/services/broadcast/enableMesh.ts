import type { SettingsService } from '../createSettingsService';

/** Asking to send by mesh overrides the switch in Settings. */
export function enableMesh(settings: SettingsService): void {
  if (!settings.store.getState().meshEnabled) settings.updateSettings({ meshEnabled: true });
}
