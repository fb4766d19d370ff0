import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/time';
import { advanceSeconds } from './advanceSeconds';
import type { TestPhone } from './createTestPhone';

/** Leaves the phone off for 7 h, which no clock measures, and launches the app 5 minutes after the boot. */
export async function rebootWithResetClock(phone: TestPhone) {
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);
  phone.hardware.rebootDevice();
  phone.device.setState({ wallClockOffsetMs: -400 * DAY_MS });
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  phone.restartApp();
  await advanceSeconds(3);
}
