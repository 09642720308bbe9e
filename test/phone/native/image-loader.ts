import { defineReactModule, PLATFORM } from '../support/native-registry';

defineReactModule('ImageLoader', () => ({
  /** The app's only sized images are data URIs, which Android's loader does not support. */
  async getSize(uri) {
    if (PLATFORM === 'android') throw new Error('Unsupported uri scheme for encoded image fetch');
    const { width, height } = await host.sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();
    return [width, height];
  },
}));
