import { useEffect } from 'react';
import type { QrCamera, QrCameraProps } from '../../src/ports/QrCamera';
import type { Unsubscribe } from '../../src/ports/Unsubscribe';
import type { FakeDevice } from './fakeDevice';

/** A camera without a preview. It reports each code that `subscribeToCodes` delivers while it is mounted. */
export function createFakeQrCamera(
  device: FakeDevice,
  subscribeToCodes: (listener: (content: string) => void) => Unsubscribe,
): QrCamera {
  return function FakeQrCamera({ onScan }: QrCameraProps): null {
    useEffect(() => subscribeToCodes(onScan), [onScan]);
    useEffect(() => {
      device.setState({ isCameraOpen: true });
      return () => device.setState({ isCameraOpen: false });
    }, []);
    return null;
  };
}
