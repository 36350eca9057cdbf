import {
  BarcodeDetector,
  prepareZXingModule,
  type DetectedBarcode,
} from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * Gives expo-camera a decoder that loads from this server instead of a CDN. `onCode` receives each
 * decoded value before the app does.
 */
export function installQrDecoder(onCode: (code: string) => void): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
  Object.assign(window, {
    BarcodeDetector: class extends BarcodeDetector {
      override async detect(image: ImageBitmap): Promise<DetectedBarcode[]> {
        const barcodes = await super.detect(image);
        for (const { rawValue } of barcodes) onCode(rawValue);
        return barcodes;
      }
    },
  });
}
