import { defineExpoModule } from '../support/native-registry';
import { readFileAtUri, writeCacheFile } from './file-system';

class ImageRef extends globalThis.expo.SharedObject {
  constructor(bytes) {
    super();
    this.bytes = bytes;
  }

  async saveAsync({ format = 'jpeg', compress = 1, base64 } = {}) {
    const { data, info } = await host
      .sharp(this.bytes)
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toBuffer({ resolveWithObject: true });
    const uri = writeCacheFile(data, '.jpg');
    return {
      uri,
      width: info.width,
      height: info.height,
      base64: base64 ? data.toString('base64') : undefined,
    };
  }
}

/** Applies each step to the result of the one before, starting from the upright image. */
class Context extends globalThis.expo.SharedObject {
  steps = [(image) => image.autoOrient()];

  /** `source` is a URI, or a reference to an image in memory. */
  constructor(source) {
    super();
    this.source = source;
  }

  addStep(step) {
    this.steps.push(step);
    return this;
  }

  rotate(degrees) {
    return this.addStep((image) => image.rotate(degrees));
  }

  crop({ originX, originY, width, height }) {
    return this.addStep((image) => image.extract({ left: originX, top: originY, width, height }));
  }

  resize({ width, height }) {
    return this.addStep((image) => image.resize(width, height, { fit: 'fill' }));
  }

  async renderAsync() {
    let bytes = this.source.bytes ?? readFileAtUri(this.source);
    for (const step of this.steps) bytes = await step(host.sharp(bytes)).toBuffer();
    return new ImageRef(bytes);
  }
}

defineExpoModule('ExpoImageManipulator', () => ({ manipulate: (source) => new Context(source) }));
