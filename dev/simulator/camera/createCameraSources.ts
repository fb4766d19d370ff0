import type { StoreApi } from 'zustand/vanilla';
import { openChannel } from '../openChannel';
import type { PhoneId } from '../phoneIds';
import type { Peripherals } from '../sharedStores';
import { loadImage } from './loadImage';
import { rasterizeQrCode } from './rasterizeQrCode';

export interface CameraSource {
  /** Resolves with null while nothing is in view. */
  captureFrame: () => Promise<ImageBitmapSource | null>;
  closeSource: () => void;
}

export type CameraSources = Record<Peripherals['cameraSource'], () => CameraSource>;

type ScreenMessage = { type: 'request' } | { type: 'picture'; phoneId: PhoneId; url: string };

function openWebcam(): CameraSource {
  const video = document.createElement('video');
  const stream = navigator.mediaDevices.getUserMedia({ video: true });
  return {
    captureFrame: async () => {
      video.srcObject ??= await stream;
      await video.play();
      return video;
    },
    // `captureFrame` reports a refused stream.
    closeSource: () =>
      void stream.then(
        (openStream) => openStream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      ),
  };
}

/** Also responds to the frame requests of other phones with this phone's QR code. */
export function createCameraSources(phoneId: PhoneId, peripherals: StoreApi<Peripherals>): CameraSources {
  const channel = openChannel<ScreenMessage>('screens');

  async function sendQrImage(): Promise<void> {
    const url = await rasterizeQrCode();
    if (url) channel.emit({ type: 'picture', phoneId, url });
  }

  function openOtherPhones(): CameraSource {
    let urls: Partial<Record<PhoneId, string>> = {};
    return {
      // Returns a response to the previous request. If two phones show a code, the first by id is in view.
      captureFrame: async () => {
        const url = urls.A ?? urls.B ?? urls.C;
        urls = {};
        channel.emit({ type: 'request' });
        return url ? loadImage(url) : null;
      },
      closeSource: channel.subscribe((message) => {
        if (message.type === 'picture') urls[message.phoneId] = message.url;
      }),
    };
  }

  function openImage(): CameraSource {
    return {
      captureFrame: async () => {
        const url = peripherals.getState().cameraImageUrl;
        return url ? loadImage(url) : null;
      },
      closeSource: () => undefined,
    };
  }

  channel.subscribe(({ type }) => {
    if (type === 'request') void sendQrImage();
  });

  return { phones: openOtherPhones, image: openImage, webcam: openWebcam };
}
