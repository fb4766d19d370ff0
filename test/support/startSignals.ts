import type { Ports } from '../../src/ports/Ports';
import { createServices } from '../../src/services/createServices';
import { createTestHardware } from './createTestHardware';

/** Launches the services. A test may replace a method of `ports` to inject a delay or a failure. */
export function startSignals(hardware = createTestHardware(), ports: Ports = hardware.createPorts()) {
  return {
    ...createServices(ports),
    hardware,
    device: hardware.device,
    getAnnouncements: () =>
      hardware.systemEvents.flatMap((event) => (event.type === 'announcement' ? [event.text] : [])),
  };
}

/** Returns `call` with a delay before it takes effect. */
export function addLatency<Arguments extends unknown[], Result>(
  call: (...parameters: Arguments) => Promise<Result>,
  latencyMs: number,
) {
  return async (...parameters: Arguments) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return call(...parameters);
  };
}
