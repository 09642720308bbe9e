import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

/** Gives ML Kit a full-resolution still, which reads labels that the live preview cannot. Phones only. */
export async function decodeStill(camera: CameraView): Promise<string[]> {
  const { uri } = await camera.takePictureAsync({ shutterSound: false });
  try {
    // On Android, `value` is null for a code that is not UTF-8.
    return (await BarcodeScanning.scan(uri)).map((barcode) => barcode.value).filter(Boolean);
  } finally {
    new File(uri).delete();
  }
}
