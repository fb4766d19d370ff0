import type { ComponentType } from 'react';
import { createDevicePorts } from '../src/adapters/createDevicePorts';
import { registerTimerTask } from '../src/adapters/registerTimerTask';
import { AppRoot } from '../src/AppRoot';
import { createServices } from '../src/services/createServices';
import { createFakeBillingAccount, createFakeBillingClient } from './fakes/createFakeBillingClient';

/** The app on a phone's real adapters, except for a fake `BillingClient`. */
export function createDeviceApp(): ComponentType {
  registerTimerTask();
  const ports = createDevicePorts();
  const billingClient = createFakeBillingClient({
    account: createFakeBillingAccount(),
    clock: ports.clock,
    isOffline: () => false,
  });
  const services = createServices({ ...ports, billingClient });

  return function DeviceApp() {
    return <AppRoot services={services} />;
  };
}
