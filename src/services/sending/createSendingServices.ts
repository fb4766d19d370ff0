import {
  type AcousticSender,
  type AcousticSenderDependencies,
  createAcousticSender,
} from '../acoustic/createAcousticSender';
import { createQrCarousel, type QrCarousel, type QrCarouselDependencies } from './createQrCarousel';
import { createSender, type Sender, type SenderDependencies } from './createSender';

export interface SendingServices {
  sender: Sender;
  acousticSender: AcousticSender;
  qrCarousel: QrCarousel;
}

type Dependencies = AcousticSenderDependencies &
  QrCarouselDependencies &
  Omit<SenderDependencies, 'acousticSender'>;

export function createSendingServices(dependencies: Dependencies): SendingServices {
  const acousticSender = createAcousticSender(dependencies);
  return {
    sender: createSender({ ...dependencies, acousticSender }),
    acousticSender,
    qrCarousel: createQrCarousel(dependencies),
  };
}
