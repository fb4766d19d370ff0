/** `bluetooth` and `location` exist on Android only; iOS opens the app's own page for all three. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SmsDraft {
  /** In E.164 form. Null lets the user choose. */
  recipient: string | null;
  body: string;
}

export interface SystemApps {
  /** iOS places an emergency call immediately. Rejects on a device that cannot make calls. */
  openDialer: (phoneNumber: string) => Promise<void>;
  /** Settles when the composer closes. Rejects if it cannot open or send; resolving does not mean sent. */
  openSmsComposer: (draft: SmsDraft) => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}
