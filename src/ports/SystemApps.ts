/** `bluetooth` and `location` exist on Android only; iOS opens the app's own page for all three. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemApps {
  /** iOS places an emergency call immediately. Rejects on a device that cannot make calls. */
  openDialer: (phoneNumber: string) => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}
