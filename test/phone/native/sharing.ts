import { beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';
import { readFileAtUri } from './file-system';

/** The `uri`, `bytes` and options of each file that reached the share sheet. */
export const sharedFiles = [];

beforeEach(() => {
  sharedFiles.length = 0;
});

defineExpoModule('ExpoSharing', () => ({
  shareAsync: async (uri, options) => void sharedFiles.push({ uri, bytes: readFileAtUri(uri), ...options }),
}));
