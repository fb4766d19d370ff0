import type { FakeBillingAccountState } from '../../dev/fakes/createFakeBillingClient';
import { createBillingService } from '../../src/services/billing/createBillingService';
import { createBaseServices } from '../../src/services/createBaseServices';
import { flushPromises } from './advanceSeconds';
import { createTestHardware, type TestHardware } from './createTestHardware';

/** Kills any earlier process on `hardware`, and starts the billing service in a new one. */
export async function launchBilling(hardware: TestHardware) {
  const base = createBaseServices(hardware.createPorts());
  const billing = createBillingService(base);
  await flushPromises();
  return { ...base, billing, hardware, account: hardware.billingAccount, getState: billing.store.getState };
}

/** Starts the billing service on a new installation. */
export function startBilling(accountState: Partial<FakeBillingAccountState> = {}) {
  const hardware = createTestHardware();
  hardware.billingAccount.setState(accountState);
  return launchBilling(hardware);
}
