import type { MeasuredCoordinates } from '../core/geo/location';
import type { Unsubscribe } from './Unsubscribe';

export interface LocationReading extends MeasuredCoordinates {
  /** Above sea level, or null if unknown. */
  altitudeMeters: number | null;
  /** May come from the satellites, and then differs from `Clock.getUnixMs` if the device's clock is wrong. */
  measuredAtUnixMs: number;
}

export interface LocationNotification {
  title: string;
  body: string;
}

/** Every method except `isEnabled` needs the location permission. At most one watch of each type may be open. */
export interface LocationSource {
  /** Whether the system's location switch is on. */
  isEnabled: () => Promise<boolean>;
  /** Does not start the GPS receiver. */
  getLastKnownFix: () => Promise<LocationReading | null>;
  /** Runs the GPS receiver and reports only new readings. In the background it needs `enableBackgroundUpdates`. */
  watchLocation: (listener: (reading: LocationReading) => void) => Promise<Unsubscribe>;
  /**
   * Lets `watchLocation` start and run while the app is in the background. Rejects unless the app is in the foreground.
   * Android shows `notification`. `onDelayedReading` receives occasional readings, possibly long after their timestamp.
   */
  enableBackgroundUpdates: (
    notification: LocationNotification,
    onDelayedReading: (reading: LocationReading) => void,
  ) => Promise<Unsubscribe>;
  /** Degrees clockwise from north. A device without a compass rejects or never calls `listener`. */
  watchHeading: (listener: (headingDegrees: number) => void) => Promise<Unsubscribe>;
}
