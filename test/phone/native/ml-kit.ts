import { beforeEach } from '@jest/globals';
import { defineReactModule } from '../support/native-registry';

/** `barcodes` holds the `format` and `value` of each code that ML Kit finds in a still. */
export const mlKit = {};

beforeEach(() => {
  mlKit.barcodes = [];
});

defineReactModule('BarcodeScanning', () => ({ scan: async () => mlKit.barcodes }));
