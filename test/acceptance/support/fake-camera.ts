import { writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js';
import sharp from 'sharp';

/** Sets what the browser's camera sees. Chromium reads the file each time the camera opens. */
export class FakeCamera {
  constructor(file) {
    this.file = file;
  }

  async showImage(image) {
    const frame = await sharp(image)
      .flatten({ background: 'white' })
      .resize(1120, 560, { fit: 'contain', background: 'white' })
      .extend({ top: 80, bottom: 80, left: 80, right: 80, background: 'white' })
      .toColourspace('srgb')
      .jpeg()
      .toBuffer();
    await writeFile(this.file, frame);
  }

  /** `symbology` is a bwip-js encoder name. */
  async showBarcode(text, symbology = 'upca') {
    await this.showImage(await bwipjs.toBuffer({ bcid: symbology, text, scale: 6, includetext: true }));
  }
}
