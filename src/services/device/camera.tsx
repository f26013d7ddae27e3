import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../types';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export const deviceCamera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  Preview: memo(CameraPreview),
};

function CameraPreview(props: CameraPreviewProps): ReactElement {
  // `autofocus` stays at its default: "on" focuses once and then locks.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      enableTorch={props.isTorchOn}
      onBarcodeScanned={(result) => props.onScan(getScannedText(result))}
      onCameraReady={props.onReady}
      onMountError={({ message }) => props.onMountError(new Error(message))}
    />
  );
}

/**
 * On Android, `data` is a display value, and `raw` can be the string "null" or hold U+FFFD for a
 * Latin-1 code. iOS has no `raw`.
 */
function getScannedText({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== 'null' && !raw.includes('\uFFFD') ? raw : data;
}
