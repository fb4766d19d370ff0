import type { SettingsService } from '../settings/createSettingsService';

/** A request to send by mesh overrides the `meshEnabled` setting. */
export function enableMesh(settings: SettingsService): void {
  if (!settings.store.getState().meshEnabled) settings.updateSettings({ meshEnabled: true });
}
