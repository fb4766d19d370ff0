import type { FakeBillingAccountState } from '../../dev/fakes/createFakeBillingClient';
import { createServices } from '../../src/services/createServices';
import { flushPromises } from './advanceSeconds';
import { createTestHardware, type TestHardware } from './createTestHardware';

/** Kills any earlier process on `hardware`, and starts the billing service in a new one. */
export async function launchBilling(hardware: TestHardware) {
  const services = createServices(hardware.createPorts());
  await flushPromises();
  return {
    ...services,
    hardware,
    account: hardware.billingAccount,
    getState: services.billing.store.getState,
  };
}

/** Starts the billing service on a new installation. */
export function startBilling(accountState: Partial<FakeBillingAccountState> = {}) {
  const hardware = createTestHardware();
  hardware.billingAccount.setState(accountState);
  return launchBilling(hardware);
}
