import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import { scanFromURLAsync, type CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The formats of the live preview. `scan` takes no filter, and also reads others such as PDF417. */
const ACCEPTED_FORMATS = new Set([
  BarcodeFormat.UPC_A,
  BarcodeFormat.UPC_E,
  BarcodeFormat.EAN_13,
  BarcodeFormat.EAN_8,
  BarcodeFormat.ITF,
  BarcodeFormat.CODE_39,
  BarcodeFormat.CODE_128,
  BarcodeFormat.QR_CODE,
  BarcodeFormat.DATA_MATRIX,
]);

/** Uses Core Image on iOS, which reports a QR code that is not text without `data`. */
async function containsBinaryQrCode(uri: string): Promise<boolean> {
  const qrCodes = await scanFromURLAsync(uri, ['qr']);
  return qrCodes.some(({ data }) => !data);
}

/** Gives ML Kit a full-resolution still, which reads labels that the live preview cannot. Phones only. */
export async function decodeStill(camera: CameraView): Promise<string[]> {
  const { uri } = await camera.takePictureAsync({ shutterSound: false });
  try {
    // The iOS wrapper of ML Kit inserts each code's text into an NSDictionary, and a nil text aborts the app.
    if (Platform.OS === 'ios' && (await containsBinaryQrCode(uri))) return [];
    const barcodes = (await BarcodeScanning.scan(uri)).filter(({ format }) => ACCEPTED_FORMATS.has(format));
    // On Android, `value` is null for a code that is not UTF-8.
    return barcodes.map((barcode) => barcode.value).filter(Boolean);
  } finally {
    new File(uri).delete();
  }
}
