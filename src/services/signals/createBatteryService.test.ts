import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestHardware } from '../../../test/support/createTestHardware';
import { startSignals } from '../../../test/support/startSignals';

const MINUTE_MS = 60_000;

async function startMonitoring(batteryPercent) {
  const app = startSignals(createTestHardware({ batteryPercent }));
  const stopMonitoring = app.battery.startMonitoring();
  await flushPromises();
  return { ...app, stopMonitoring };
}

/** Keeps each level for ten minutes. */
async function simulateLevels(device, levels) {
  for (const batteryPercent of levels) {
    device.setState({ batteryPercent });
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  }
}

describe('monitoring', () => {
  it.each([9, null])('publishes a level of %s at once', async (levelPercent) => {
    const { battery } = await startMonitoring(levelPercent);

    expect(battery.store.getState()).toEqual({ levelPercent, isCharging: false, remainingMs: null });
  });

  it('continues while another caller monitors', async () => {
    const { battery, device, stopMonitoring } = await startMonitoring(50);
    battery.startMonitoring();

    stopMonitoring();
    stopMonitoring();
    await simulateLevels(device, [49]);

    expect(battery.store.getState().levelPercent).toBe(49);
  });

  it('ends with the last caller', async () => {
    const { battery, device, stopMonitoring } = await startMonitoring(50);

    stopMonitoring();
    await simulateLevels(device, [49]);

    expect(battery.store.getState().levelPercent).toBe(50);
  });

  it('treats a failed reading as an unknown level', async () => {
    const { battery, ports } = await startMonitoring(5);
    ports.battery.readBattery = () => Promise.reject(new Error('no battery service'));

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(battery.store.getState().levelPercent).toBeNull();
  });
});

describe('the remaining time', () => {
  it('is extrapolated from two drops', async () => {
    const { battery, device } = await startMonitoring(50);

    await simulateLevels(device, [49, 48]);

    expect(battery.store.getState().remainingMs).toBe(480 * MINUTE_MS);
  });

  it('is reset by charging', async () => {
    const { battery, device } = await startMonitoring(50);
    await simulateLevels(device, [49, 48]);

    device.setState({ isCharging: true });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(battery.store.getState().remainingMs).toBeNull();
  });

  it('needs two new drops after resetEstimate', async () => {
    const { battery, device } = await startMonitoring(50);
    await simulateLevels(device, [49, 48]);

    battery.resetEstimate();
    await simulateLevels(device, [48, 47]);

    expect(battery.store.getState().remainingMs).toBeNull();
  });
});
