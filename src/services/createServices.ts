import type { Ports } from '../ports/Ports';
import { type AcousticListener, createAcousticListener } from './acoustic/createAcousticListener';
import { type BeaconService, createBeaconService } from './beacon/createBeaconService';
import { type BillingService, createBillingService } from './billing/createBillingService';
import { type CountryService, createCountryService } from './country/createCountryService';
import { type BaseServices, createBaseServices } from './createBaseServices';
import { type AlertService, createAlertService } from './inbox/createAlertService';
import { createLocationService, type LocationService } from './location/createLocationService';
import { createMeshServices, type MeshServices } from './mesh/createMeshServices';
import { createQrServices, type QrServices } from './qr/createQrServices';
import { createSetupService, type SetupService } from './readiness/createSetupService';
import { createSendingServices, type SendingServices } from './sending/createSendingServices';
import { createSignalServices, type SignalServices } from './signals/createSignalServices';

export interface Services extends BaseServices, MeshServices, QrServices, SendingServices, SignalServices {
  acousticListener: AcousticListener;
  alerts: AlertService;
  beacon: BeaconService;
  billing: BillingService;
  country: CountryService;
  /** The current value of `storage.isPersistent`. */
  readonly isStoragePersistent: boolean;
  location: LocationService;
  setup: SetupService;
}

/** Creates the app's long-lived state and behaviour. It lives outside React, so it outlives the screens. */
export function createServices(ports: Ports): Services {
  const base = createBaseServices(ports);
  const signalServices = createSignalServices(base);
  const location = createLocationService({ ...ports, ...base });
  base.inbox.setFixProvider(() => location.store.getState().fix);
  const meshServices = createMeshServices(base, location);
  const { audio } = signalServices;
  const { replies } = meshServices;
  const sendingServices = createSendingServices({
    ...base,
    ...meshServices,
    audio,
    clock: ports.clock,
    location,
  });

  return {
    ...base,
    ...signalServices,
    ...meshServices,
    ...sendingServices,
    ...createQrServices(base, meshServices.relay),
    acousticListener: createAcousticListener({ ...base, ...meshServices, audio }),
    alerts: createAlertService({ ...ports, ...base, location, replies }),
    beacon: createBeaconService({
      ...base,
      ...signalServices,
      ...meshServices,
      ...sendingServices,
      location,
    }),
    billing: createBillingService(base),
    country: createCountryService({ ...ports, ...base, location }),
    get isStoragePersistent() {
      return base.storage.isPersistent();
    },
    location,
    setup: createSetupService({ ...base, platform: ports.platform }),
  };
}
