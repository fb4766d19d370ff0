import { type AcousticSender, createAcousticSender } from '../acoustic/createAcousticSender';
import type { BaseServices } from '../createBaseServices';
import type { IncidentServices } from '../incident/createIncidentServices';
import type { LocationService } from '../location/createLocationService';
import type { MeshRelay } from '../relay/MeshRelay';
import type { AudioService } from '../signals/createAudioService';
import { createQrCarousel, type QrCarousel } from './createQrCarousel';
import { createSender, type Sender } from './createSender';

export interface SendingServices {
  sender: Sender;
  acousticSender: AcousticSender;
  qrCarousel: QrCarousel;
}

interface Dependencies extends IncidentServices {
  audio: AudioService;
  location: LocationService;
  relay: MeshRelay;
}

export function createSendingServices(base: BaseServices, dependencies: Dependencies): SendingServices {
  const acousticSender = createAcousticSender({ ...base, ...dependencies });
  return {
    sender: createSender({ ...dependencies, acousticSender }),
    acousticSender,
    qrCarousel: createQrCarousel({ ...base, ...dependencies, clock: base.ports.clock }),
  };
}
