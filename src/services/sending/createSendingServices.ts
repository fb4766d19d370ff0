import { stopInterruptedSentMessages } from '../../storage/sentMessageRepository';
import type { BaseServices } from '../createBaseServices';
import type { LocationService } from '../location/createLocationService';
import type { BroadcastService } from '../mesh/BroadcastService';
import type { AudioService } from '../signals/createAudioService';
import { type AcousticSender, createAcousticSender } from './createAcousticSender';
import { createQrCarousel, type QrCarousel } from './createQrCarousel';
import { createSender, type Sender } from './createSender';
import { feedLocationToBroadcast } from './feedLocationToBroadcast';

export interface SendingServices {
  sender: Sender;
  acousticSender: AcousticSender;
  qrCarousel: QrCarousel;
}

interface Dependencies {
  audio: AudioService;
  broadcast: BroadcastService;
  location: LocationService;
}

export function createSendingServices(
  base: BaseServices,
  { audio, broadcast, location }: Dependencies,
): SendingServices {
  base.errorReporter.tryWrite('stopInterruptedSentMessages', () =>
    stopInterruptedSentMessages(base.database),
  );
  const acousticSender = createAcousticSender(base, audio);
  const qrCarousel = createQrCarousel(base, location);
  feedLocationToBroadcast(location, broadcast);

  return {
    sender: createSender(base, { acousticSender, broadcast, location, qrCarousel }),
    acousticSender,
    qrCarousel,
  };
}
