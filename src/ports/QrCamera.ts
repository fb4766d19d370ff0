import type { ComponentType } from 'react';

export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  onScan: (content: string) => void;
  onError: (error: unknown) => void;
}

/** A camera preview that fills its parent. The camera is open while it is mounted. */
export type QrCamera = ComponentType<QrCameraProps>;
