import { setFakePermission } from '../../dev/fakes/fakeDevice';
import { createServices } from '../../src/services/createServices';
import { createTestHardware } from './createTestHardware';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createService({ permission = 'granted', ...inputs } = {}) {
  const { device, createPorts, loggedErrors } = createTestHardware(inputs);
  setFakePermission(device, 'location', permission);
  const ports = createPorts();
  const spies = {
    watchLocation: jest.spyOn(ports.locationSource, 'watchLocation'),
    enableBackgroundUpdates: jest.spyOn(ports.locationSource, 'enableBackgroundUpdates'),
    watchHeading: jest.spyOn(ports.locationSource, 'watchHeading'),
    getLastKnownFix: jest.spyOn(ports.locationSource, 'getLastKnownFix'),
  };
  const { location: service, steadyClock } = createServices(ports);
  const isGpsRunning = () => device.getState().isGpsRunning;
  const getFixAgeMs = () => steadyClock.getSteadyMs() - service.store.getState().fix.measuredAtSteadyMs;
  return {
    ...service,
    getFixAgeMs,
    device,
    loggedErrors,
    spies,
    isGpsRunning,
    getState: service.store.getState,
  };
}

export async function createTrackingService(options = {}) {
  const service = createService(options);
  const stopTracking = service.startTracking();
  await advanceTime(1000);
  return { ...service, stopTracking };
}
