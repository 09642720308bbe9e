import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import type { CameraView } from 'expo-camera';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Installs the global BarcodeDetector that expo-camera uses. Its own loads from a CDN, and fails silently offline. */
export function prepareDecoder(): void {
  const locateFile = (): string => Asset.fromModule(decoderWasm).uri;
  prepareZXingModule({ overrides: { locateFile }, fireImmediately: true }).catch(console.error);
  Object.assign(globalThis, { BarcodeDetector });
}

export async function decodeStill(camera: CameraView): Promise<string[]> {
  const image = new Image();
  image.src = (await camera.takePictureAsync()).uri;
  await image.decode();
  return (await new BarcodeDetector().detect(image)).map((barcode) => barcode.rawValue);
}
