/** `bluetooth` and `location` exist on Android only; iOS opens the app's own page for all three. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SmsDraft {
  /** In E.164 form. Null lets the user choose. */
  recipient: string | null;
  body: string;
}

export interface MapMarker {
  lat: number;
  lon: number;
  /** Must not contain parentheses, which delimit it on Android. */
  label: string;
}

export interface SystemApps {
  /** iOS places an emergency call immediately. Rejects on a device that cannot make calls. */
  openDialer: (phoneNumber: string) => Promise<void>;
  /** Settles when the composer closes. Rejects if it cannot open or send; resolving does not mean sent. */
  openSmsComposer: (draft: SmsDraft) => Promise<void>;
  /** Rejects if no app can show a map. */
  openMap: (marker: MapMarker) => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}
