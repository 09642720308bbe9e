import { beforeEach } from '@jest/globals';
import { defineReactModule } from '../support/native-registry';
import { readFileAtUri } from './file-system';

/** `barcodes` holds the `format` and `value` of each code that ML Kit finds in a still. `stills` records them. */
export const mlKit = {};

beforeEach(() => {
  Object.assign(mlKit, { barcodes: [], stills: [] });
});

defineReactModule('BarcodeScanning', () => ({
  async scan(uri) {
    mlKit.stills.push({ uri, bytes: readFileAtUri(uri) });
    return mlKit.barcodes;
  },
}));
