import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import {
  decodeEnhancedFrame,
  decodeFrame,
  loadFrameDecoder,
} from '../../../apps/mobile/src/device/camera/frame-decoder';
import type { RgbaImage } from '../../../apps/mobile/src/device/camera/gray-image';

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
await loadFrameDecoder({ wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer });

export async function readFrame(image: string | Buffer): Promise<RgbaImage> {
  const { data, info } = await sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8ClampedArray(data), width: info.width, height: info.height, colorSpace: 'srgb' };
}

/** Decodes each image as the web camera does: one pass, then the fallback decode if that reads nothing. */
export async function* evaluateFiles(paths: string[]): AsyncIterable<object> {
  for (const file of paths) {
    try {
      const frame = await readFrame(file);
      const codes = await decodeFrame(frame);
      yield { file, codes: codes.length > 0 ? codes : await decodeEnhancedFrame(frame) };
    } catch (error) {
      yield { file, codes: [], error: String(error) };
    }
  }
}
