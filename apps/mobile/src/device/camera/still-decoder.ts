import type { ImageSize } from '@fti/domain/receipts/photo';
import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Dimensions, Platform } from 'react-native';
import { calculateVisibleSize } from './preview-geometry';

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

function isLandscape({ width, height }: ImageSize): boolean {
  return width > height;
}

/** Returns the URI of a still of only what the preview shows. */
async function takeVisibleStill(camera: CameraView, previewSize: ImageSize): Promise<string> {
  // expo-camera crops a still to the preview on iOS only.
  if (Platform.OS === 'ios') return (await camera.takePictureAsync({ shutterSound: false })).uri;

  const still = await camera.takePictureAsync({ shutterSound: false, pictureRef: true });
  // A still is upright for the way the phone is held, and the preview for the window.
  const isRotated = isLandscape(still) !== isLandscape(Dimensions.get('window'));
  const rotatedPreviewSize = { width: previewSize.height, height: previewSize.width };
  const { width, height } = calculateVisibleSize(still, isRotated ? rotatedPreviewSize : previewSize);
  const originX = Math.floor((still.width - width) / 2);
  const originY = Math.floor((still.height - height) / 2);
  const context = ImageManipulator.manipulate(still);
  try {
    const image = await context.crop({ originX, originY, width, height }).renderAsync();
    return (await image.saveAsync().finally(() => image.release())).uri;
  } finally {
    context.release();
    still.release();
  }
}

/** Gives ML Kit a full-resolution still, which reads labels that the live preview cannot. Phones only. */
export async function decodeStill(camera: CameraView, previewSize: ImageSize): Promise<string[]> {
  const uri = await takeVisibleStill(camera, previewSize);
  try {
    const barcodes = (await BarcodeScanning.scan(uri)).filter(({ format }) => ACCEPTED_FORMATS.has(format));
    // On Android, `value` is null for a code that is not UTF-8.
    return barcodes.map((barcode) => barcode.value).filter(Boolean);
  } finally {
    new File(uri).delete();
  }
}
