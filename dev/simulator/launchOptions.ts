import type { FakeBillingAccountState } from '../fakes/createFakeBillingClient';
import type { FakeDeviceInputs } from '../fakes/fakeDevice';
import type { PhoneId } from './phoneIds';
import type { Peripherals } from './sharedStores';

/** Changes that a phone applies once, before the app's next launch. An absent key changes nothing. */
export interface LaunchOptions {
  device?: Partial<FakeDeviceInputs>;
  billingAccount?: Partial<FakeBillingAccountState>;
  peripherals?: Partial<Peripherals>;
  isNoticeAcknowledged?: boolean;
  isProStored?: boolean;
}

/** The localStorage key that holds a phone's `LaunchOptions` as JSON. */
export function getLaunchOptionsKey(phoneId: PhoneId): string {
  return `${phoneId}/launchOptions`;
}

export function consumeLaunchOptions(phoneId: PhoneId): LaunchOptions {
  const key = getLaunchOptionsKey(phoneId);
  const options = JSON.parse(localStorage.getItem(key) ?? '{}') as LaunchOptions;
  localStorage.removeItem(key);
  return options;
}
