import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAssetId from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, `CameraView` fetches its decoder from a CDN unless `BarcodeDetector` exists. */
export function installOfflineDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAssetId).uri } });
  Object.assign(globalThis, { BarcodeDetector });
}
