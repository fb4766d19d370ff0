import type { Clock } from '../../src/ports/Clock';
import type { LocationReading, LocationSource } from '../../src/ports/LocationSource';
import { type FakeDevice, subscribeToDeviceValue } from './fakeDevice';

const FIX_INTERVAL_MS = 1000;

export function createFakeLocationSource(device: FakeDevice, clock: Clock): LocationSource {
  let areBackgroundUpdatesEnabled = false;

  function getFix(): LocationReading | null {
    const { location, isLocationOn, permissions } = device.getState();
    if (!location || !isLocationOn || permissions.location !== 'granted') return null;
    return { ...location, measuredAtUnixMs: clock.getUnixMs() };
  }

  return {
    isEnabled: () => Promise.resolve(device.getState().isLocationOn),
    getLastKnownFix: () => Promise.resolve(getFix()),
    watchLocation: (listener) => {
      device.setState({ isGpsRunning: true });
      const cancelTimer = clock.startInterval(() => {
        const fix = getFix();
        const isPaused = device.getState().appStatus === 'background' && !areBackgroundUpdatesEnabled;
        if (fix && !isPaused) listener(fix);
      }, FIX_INTERVAL_MS);
      return Promise.resolve(() => {
        cancelTimer();
        device.setState({ isGpsRunning: false });
      });
    },
    enableBackgroundUpdates: () => {
      if (device.getState().appStatus === 'background') {
        return Promise.reject(new Error('enableBackgroundUpdates was called with appStatus "background"'));
      }
      areBackgroundUpdatesEnabled = true;
      return Promise.resolve(() => {
        areBackgroundUpdatesEnabled = false;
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
