import type { LocationFix } from '../core/geo/location';
import type { Unsubscribe } from './Unsubscribe';

/** Every method except `isEnabled` needs the location permission. */
export interface LocationSource {
  /** Whether the system's location switch is on. */
  isEnabled: () => Promise<boolean>;
  /** Does not start the GPS receiver. */
  getLastKnownFix: () => Promise<LocationFix | null>;
  watchLocation: (listener: (fix: LocationFix) => void) => Promise<Unsubscribe>;
  /** Degrees clockwise from north. A device without a compass rejects or never calls `listener`. */
  watchHeading: (listener: (headingDegrees: number) => void) => Promise<Unsubscribe>;
}
