import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

/** Call once at startup. On phones the decoders are linked into the app, so there is nothing to load. */
export function prepareDecoder(): void {}

/** Gives ML Kit a full-resolution still, which reads labels that the live preview cannot. */
export async function decodeStill(camera: CameraView): Promise<string[]> {
  const { uri } = await camera.takePictureAsync({ shutterSound: false });
  try {
    return (await BarcodeScanning.scan(uri)).map((barcode) => barcode.value);
  } finally {
    new File(uri).delete();
  }
}
