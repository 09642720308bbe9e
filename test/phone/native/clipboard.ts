import { defineExpoModule } from '../support/native-registry';

defineExpoModule('ExpoClipboard', () => ({ setStringAsync: async () => true }));
