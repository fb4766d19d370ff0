import { isValidFix, type LocationFix } from '../../core/geo/location';
import { shouldReplaceFix } from '../../core/geo/shouldReplaceFix';
import { SECOND_MS } from '../../core/time';
import type { LocationReading } from '../../ports/LocationSource';
import type { SteadyClock } from '../time/createSteadyClock';

/** A cached reading that is dated further ahead was measured on another clock, so its age is unknown. */
const MAX_CLOCK_SKEW_MS = 5 * SECOND_MS;

/** Dates readings on the steady clock and keeps the best one. Each `add` returns whether the fix changed. */
export interface FixSelector {
  getFix: () => LocationFix | null;
  addLiveReading: (reading: LocationReading) => boolean;
  addCachedReading: (reading: LocationReading) => boolean;
  clearFix: () => void;
}

export function createFixSelector(steadyClock: SteadyClock): FixSelector {
  let currentFix: LocationFix | null = null;
  /** Steady time minus the timestamp of the last live reading. */
  let liveOffsetMs = Infinity;

  function addReading(reading: LocationReading, measuredAtSteadyMs: number): boolean {
    if (!isValidFix(reading)) return false;
    if (currentFix && !shouldReplaceFix(currentFix, reading)) return false;
    const { lat, lon, accuracyMeters, altitudeMeters } = reading;
    currentFix = { lat, lon, accuracyMeters, altitudeMeters, measuredAtSteadyMs };
    return true;
  }

  function addLiveReading(reading: LocationReading): boolean {
    const nowSteadyMs = steadyClock.getSteadyMs();
    liveOffsetMs = nowSteadyMs - reading.measuredAtUnixMs;
    return addReading(reading, nowSteadyMs);
  }

  function addCachedReading(reading: LocationReading): boolean {
    const nowSteadyMs = steadyClock.getSteadyMs();
    // The timestamp is on the device's clock or the satellites'. The earlier result never understates the age.
    const measuredAtSteadyMs = Math.min(
      steadyClock.convertFromUnixMs(reading.measuredAtUnixMs),
      reading.measuredAtUnixMs + liveOffsetMs,
    );
    if (measuredAtSteadyMs > nowSteadyMs + MAX_CLOCK_SKEW_MS) return false;
    if (currentFix && measuredAtSteadyMs <= currentFix.measuredAtSteadyMs) return false;
    return addReading(reading, Math.min(measuredAtSteadyMs, nowSteadyMs));
  }

  return {
    getFix: () => currentFix,
    addLiveReading,
    addCachedReading,
    clearFix: () => {
      currentFix = null;
    },
  };
}
