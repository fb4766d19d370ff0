import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from '../ports/QrCamera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function DeviceQrCamera({ onScan, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android `data` is reformatted for display and `raw` is the exact content. iOS has only `data`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
