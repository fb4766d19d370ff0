import { createServices } from '../../src/services/createServices';
import { createTestHardware } from './createTestHardware';

export function createScanner() {
  const hardware = createTestHardware();
  const services = createServices(hardware.createPorts());
  const { qrScanner } = services;
  const outcomes = [];
  services.inbox.subscribeToDecisions(({ outcome }) => outcomes.push(outcome));

  function showCodes(contents, durationMs = 500) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      contents.forEach((content) => qrScanner.handleScan(content));
      jest.advanceTimersByTime(500);
    }
  }

  return { ...services, hardware, qrScanner, outcomes, showCodes, getState: qrScanner.store.getState };
}
