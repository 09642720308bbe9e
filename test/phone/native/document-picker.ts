import { extname } from 'node:path';
import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';
import { writeCacheFile } from './file-system';

/** `selection` is the `name` and `bytes` of the file that the user will pick. Without one, the user cancels. */
export const documentPicker = {};

beforeEach(() => {
  Object.assign(documentPicker, { selection: undefined, openCount: 0 });
});

defineExpoModule('ExpoDocumentPicker', () => ({
  async getDocumentAsync() {
    documentPicker.openCount++;
    if (!documentPicker.selection) return { canceled: true, assets: null };
    const { name, bytes } = documentPicker.selection;
    const uri = writeCacheFile(bytes, extname(name));
    return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
  },
}));
