import { defineExpoModule } from '../support/native-registry';

defineExpoModule('ExpoAsset', () => ({ downloadAsync: async (url) => url }));
defineExpoModule('ExpoFontLoader', () => ({ getLoadedFonts: () => [], loadAsync: async () => {} }));
