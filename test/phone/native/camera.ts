import { beforeEach } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Component, createElement } from 'react';
import { defineExpoModule, defineExpoView } from '../support/native-registry';
import { waitUntil } from '../support/screen';
import { writeCacheFile } from './file-system';

const PICTURE_SIZE = { width: 1500, height: 2000 };

export const camera = {};

beforeEach(() => {
  Object.assign(camera, { isPermitted: true, pictureCount: 0 });
});

/** Returns the mounted native views, whose props are what the native side would get. */
export function listCameraViews() {
  return screen.UNSAFE_root.findAll((node) => node.type === 'ExpoCamera');
}

/** Reports a barcode from the live preview. */
export async function showBarcode(data, fields = {}) {
  const view = await waitUntil(() => screen.UNSAFE_root.findByType('ExpoCamera'));
  view.props.onBarcodeScanned?.({ nativeEvent: { type: 'code128', data, ...fields } });
}

async function getPermission() {
  const granted = camera.isPermitted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}

class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePicture() {
    camera.pictureCount++;
    const image = host.sharp({ create: { ...PICTURE_SIZE, channels: 3, background: 'white' } });
    return { ...PICTURE_SIZE, uri: writeCacheFile(await image.jpeg().toBuffer(), '.jpg') };
  }

  render() {
    return createElement('ExpoCamera', this.props);
  }
}

defineExpoView('ExpoCamera', CameraView);

defineExpoModule('ExpoCamera', () => ({
  getCameraPermissionsAsync: getPermission,
  requestCameraPermissionsAsync: getPermission,
  scanFromURLAsync: async () => [],
}));
