import { advanceSeconds } from './advanceSeconds';
import { createPhoneChain, type TestPhoneOptions } from './createTestPhone';

/** Starts the beacon on the first of `phoneCount` linked phones, and lets it run for 3 s. */
export async function startBeacon(options: TestPhoneOptions = {}, phoneCount = 1) {
  const [phone, peer] = createPhoneChain(phoneCount, options);
  await advanceSeconds(0.1);
  phone.services.beacon.startBeacon();
  await advanceSeconds(3);
  return { phone, peer, beacon: phone.services.beacon, getDevice: phone.device.getState };
}
