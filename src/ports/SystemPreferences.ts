import type { Unsubscribe } from './Unsubscribe';

export interface Preferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** An IANA name, such as `Asia/Tokyo`. */
  timeZone: string | null;
  isMetric: boolean;
  /** 1 is the default text size. */
  fontScale: number;
  isMotionReduced: boolean;
}

export interface SystemPreferences {
  getPreferences: () => Preferences;
  subscribe: (listener: (preferences: Preferences) => void) => Unsubscribe;
}
