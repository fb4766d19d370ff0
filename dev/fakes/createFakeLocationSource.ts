import type { LocationFix } from '../../src/core/geo/location';
import type { Clock } from '../../src/ports/Clock';
import type { LocationSource } from '../../src/ports/LocationSource';
import { type FakeDevice, subscribeToDeviceValue } from './fakeDevice';

const FIX_INTERVAL_MS = 1000;

export function createFakeLocationSource(device: FakeDevice, clock: Clock): LocationSource {
  function getFix(): LocationFix | null {
    const { location, isLocationOn, permissions } = device.getState();
    if (!location || !isLocationOn || permissions.location !== 'granted') return null;
    return { ...location, timeMs: clock.getUnixMs() };
  }

  return {
    isEnabled: () => Promise.resolve(device.getState().isLocationOn),
    getLastKnownFix: () => Promise.resolve(getFix()),
    watchLocation: (listener) => {
      device.setState({ isGpsRunning: true });
      const cancelTimer = clock.startInterval(() => {
        const fix = getFix();
        if (fix) listener(fix);
      }, FIX_INTERVAL_MS);
      return Promise.resolve(() => {
        cancelTimer();
        device.setState({ isGpsRunning: false });
      });
    },
    watchHeading: (listener) => {
      function reportHeading(headingDegrees: number | null): void {
        if (headingDegrees !== null) listener(headingDegrees);
      }
      reportHeading(device.getState().headingDegrees);
      return Promise.resolve(subscribeToDeviceValue(device, 'headingDegrees', reportHeading));
    },
  };
}
