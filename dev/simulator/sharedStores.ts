import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFakeBillingAccount, type FakeBillingAccount } from '../fakes/createFakeBillingClient';
import type { FakeSystemEvent } from '../fakes/createFakeSystemPorts';
import { createFakeDevice, type FakeDevice, type FakeDeviceInputs } from '../fakes/fakeDevice';
import type { LinkId, PhoneId } from './phoneIds';
import { shareStore } from './shareStore';

/** The state of the media that the phones share. */
export interface Environment {
  links: Record<LinkId, boolean>;
  /** Bluetooth has no delays or failures. A phone reads this at its launch. */
  isRadioIdeal: boolean;
  /** The RMS amplitude of the white noise at every simulated microphone, from 0 to 1. */
  noiseLevel: number;
  /** Replaces each acoustic transmission with its basic frame, with one text byte changed. */
  isByteCorrupted: boolean;
}

/** The state of a phone that exists only in the browser. */
export interface Peripherals {
  microphoneSource: 'phones' | 'computer';
  cameraSource: 'phones' | 'image' | 'webcam';
  cameraImageUrl: string | null;
  /** Output: the last request that the app made to the system, other than an announcement. */
  lastSystemEvent: FakeSystemEvent | null;
  /** Output: whether the phone's database holds the pro entitlement. */
  isProStored: boolean;
}

export interface PhoneStores {
  device: FakeDevice;
  billingAccount: FakeBillingAccount;
  peripherals: StoreApi<Peripherals>;
}

/** B is about 290 m north-east of A, and C about 310 m east of B. */
export const INITIAL_LOCATIONS: Record<PhoneId, NonNullable<FakeDeviceInputs['location']>> = {
  A: { lat: 46.55832, lon: 7.83521, accuracyMeters: 8, altitudeMeters: 2061 },
  B: { lat: 46.56015, lon: 7.83788, accuracyMeters: 12, altitudeMeters: 2018 },
  C: { lat: 46.56041, lon: 7.84192, accuracyMeters: 6, altitudeMeters: 1954 },
};

const INITIAL_PLATFORMS: Record<PhoneId, FakeDeviceInputs['platform']> = { A: 'ios', B: 'android', C: 'ios' };

const INITIAL_ENVIRONMENT: Environment = {
  links: { AB: true, BC: true, AC: false },
  isRadioIdeal: false,
  noiseLevel: 0.01,
  isByteCorrupted: false,
};

const INITIAL_PERIPHERALS: Peripherals = {
  microphoneSource: 'phones',
  cameraSource: 'phones',
  cameraImageUrl: null,
  lastSystemEvent: null,
  isProStored: false,
};

export function openEnvironmentStore(): StoreApi<Environment> {
  return shareStore(
    'environment',
    createStore(() => INITIAL_ENVIRONMENT),
  );
}

export function openPhoneStores(phoneId: PhoneId): PhoneStores {
  return {
    device: shareStore(
      `${phoneId}/device`,
      createFakeDevice({ location: INITIAL_LOCATIONS[phoneId], platform: INITIAL_PLATFORMS[phoneId] }),
    ),
    billingAccount: shareStore(`${phoneId}/billingAccount`, createFakeBillingAccount()),
    peripherals: shareStore(
      `${phoneId}/peripherals`,
      createStore(() => INITIAL_PERIPHERALS),
    ),
  };
}
