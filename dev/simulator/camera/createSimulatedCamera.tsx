import jsQR from 'jsqr';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { createEmitter } from '../../../src/core/createEmitter';
import type { QrCamera, QrCameraProps } from '../../../src/ports/QrCamera';
import { createFakeQrCamera } from '../../fakes/createFakeQrCamera';
import type { PhoneId } from '../phoneIds';
import type { PhoneStores } from '../sharedStores';
import { type CameraSource, createCameraSources } from './createCameraSources';
import './camera.css';

const FRAME_INTERVAL_MS = 200;

/** Draws the next frame of `source` on `canvas`, and returns the content of the QR code in those pixels. */
async function scanFrame(source: CameraSource, canvas: HTMLCanvasElement): Promise<string | null> {
  const frame = await source.captureFrame();
  const context = canvas.getContext('2d', { willReadFrequently: true });
  canvas.hidden = !frame;
  if (!frame || !context) return null;

  const bitmap = await createImageBitmap(frame);
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, width, height)?.data ?? null;
}

export function createSimulatedCamera(phoneId: PhoneId, { device, peripherals }: PhoneStores): QrCamera {
  const sources = createCameraSources(phoneId, peripherals);
  const codes = createEmitter<string>();
  const FakeQrCamera = createFakeQrCamera(device, codes.subscribe);

  return function SimulatedCamera({ onScan, onError }: QrCameraProps): ReactNode {
    const sourceName = useStore(peripherals, (state) => state.cameraSource);
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const source = sources[sourceName]();
      let isOpen = true;

      async function scanFrames(): Promise<void> {
        while (isOpen && canvasRef.current) {
          const content = await scanFrame(source, canvasRef.current);
          if (content !== null) codes.emit(content);
          await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
      }

      scanFrames().catch((error: unknown) => reportError(error));
      return () => {
        isOpen = false;
        source.closeSource();
      };
    }, [sourceName]);

    return (
      <div className="camera" data-source={sourceName} aria-hidden>
        <svg viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <path d="M0 0h100v100H0z" fill="#141a24" />
          <path d="M0 58 18 40l12 11 21-23 19 21 10-8 20 19v40H0z" fill="#222b39" />
          <path d="M0 76 26 62l24 12 27-14 23 12v28H0z" fill="#0d1118" />
        </svg>
        <canvas ref={canvasRef} hidden />
        <FakeQrCamera onScan={onScan} onError={onError} />
      </div>
    );
  };
}
