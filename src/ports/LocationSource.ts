import type { MeasuredCoordinates } from '../core/geo/location';
import type { Unsubscribe } from './Unsubscribe';

export interface LocationReading extends MeasuredCoordinates {
  /** Above sea level, or null if unknown. */
  altitudeMeters: number | null;
  /** May come from the satellites, and then differs from `Clock.getUnixMs` if the device's clock is wrong. */
  measuredAtUnixMs: number;
}

/** Every method except `isEnabled` needs the location permission. */
export interface LocationSource {
  /** Whether the system's location switch is on. */
  isEnabled: () => Promise<boolean>;
  /** Does not start the GPS receiver. */
  getLastKnownFix: () => Promise<LocationReading | null>;
  watchLocation: (listener: (reading: LocationReading) => void) => Promise<Unsubscribe>;
  /** Degrees clockwise from north. A device without a compass rejects or never calls `listener`. */
  watchHeading: (listener: (headingDegrees: number) => void) => Promise<Unsubscribe>;
}
