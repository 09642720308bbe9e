import { beforeEach } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Component, createElement } from 'react';
import { defineExpoModule, defineExpoView } from '../support/native-registry';
import { waitUntil } from '../support/screen';
import { writeCacheFile } from './file-system';

export const PREVIEW_SIZE = { width: 300, height: 120 };

/** `pictureSize` is landscape while the phone is held sideways. */
export const camera = {};

beforeEach(() => {
  Object.assign(camera, { isPermitted: true, pictureCount: 0, pictureSize: { width: 1500, height: 2000 } });
});

/** Returns the mounted native views, whose props are what the native side would get. */
export function listCameraViews() {
  return screen.UNSAFE_root.findAll((node) => node.type === 'ExpoCamera');
}

/** Reports a barcode from the live preview. `x` and `y` give its centre in the view's coordinates. */
export async function showBarcode(
  data,
  { x = PREVIEW_SIZE.width / 2, y = PREVIEW_SIZE.height / 2, ...fields } = {},
) {
  const cornerPoints = [-40, 40].flatMap((dx) => [-20, 20].map((dy) => ({ x: x + dx, y: y + dy })));
  const view = await waitUntil(() => screen.UNSAFE_root.findByType('ExpoCamera'));
  view.props.onBarcodeScanned?.({ nativeEvent: { type: 'code128', data, cornerPoints, ...fields } });
}

async function getPermission() {
  const granted = camera.isPermitted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}

class CameraView extends Component {
  componentDidMount() {
    this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...PREVIEW_SIZE } } });
    this.props.onCameraReady();
  }

  async takePicture({ pictureRef }) {
    camera.pictureCount++;
    const image = host.sharp({ create: { ...camera.pictureSize, channels: 3, background: 'white' } });
    const bytes = await image.jpeg().toBuffer();
    if (pictureRef) return Object.assign(new globalThis.expo.SharedRef(), camera.pictureSize, { bytes });
    return { ...camera.pictureSize, uri: writeCacheFile(bytes, '.jpg') };
  }

  render() {
    return createElement('ExpoCamera', this.props);
  }
}

defineExpoView('ExpoCamera', CameraView);

defineExpoModule('ExpoCamera', () => ({
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: getPermission,
}));
