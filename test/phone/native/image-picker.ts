import { extname } from 'node:path';
import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';
import { writeCacheFile } from './file-system';

/** `selection` is the `name` and `bytes` of the photo that the user will pick. Without one, the user cancels. */
export const imagePicker = {};

beforeEach(() => {
  Object.assign(imagePicker, { selection: undefined, openCount: 0 });
});

/** The picker reports the upright size, and 0 for a file that it cannot decode. */
async function readUprightSize(bytes) {
  try {
    return (await host.sharp(bytes).metadata()).autoOrient;
  } catch {
    return { width: 0, height: 0 };
  }
}

defineExpoModule('ExponentImagePicker', () => ({
  async launchImageLibraryAsync() {
    imagePicker.openCount++;
    if (!imagePicker.selection) return { canceled: true, assets: null };
    const { name, bytes } = imagePicker.selection;
    const uri = writeCacheFile(bytes, extname(name));
    return { canceled: false, assets: [{ uri, fileName: name, ...(await readUprightSize(bytes)) }] };
  },
}));
