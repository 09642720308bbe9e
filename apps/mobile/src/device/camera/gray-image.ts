import { interpolatePixel, type GrayImage } from '@fti/domain/primitives/gray-image';

/** Four bytes a pixel, as in `ImageData`. */
export interface RgbaImage {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
  colorSpace: 'srgb' | 'display-p3';
}

function createImage(width: number, height: number): GrayImage {
  return { pixels: new Uint8ClampedArray(width * height), width, height };
}

function clampIndex(index: number, length: number): number {
  if (index < 0) return 0;
  return index > length - 1 ? length - 1 : index;
}

export function convertToGray({ data, width, height }: RgbaImage): GrayImage {
  const result = createImage(width, height);
  for (let offset = 0; offset < data.length; offset += 4) {
    result.pixels[offset / 4] =
      0.299 * (data[offset] ?? 0) + 0.587 * (data[offset + 1] ?? 0) + 0.114 * (data[offset + 2] ?? 0);
  }
  return result;
}

export function convertToRgba({ pixels, width, height }: GrayImage): RgbaImage {
  const data = new Uint8ClampedArray(pixels.length * 4).fill(255);
  for (let index = 0; index < pixels.length; index++) {
    data[index * 4] = data[index * 4 + 1] = data[index * 4 + 2] = pixels[index] ?? 0;
  }
  return { data, width, height, colorSpace: 'srgb' };
}

/** Scales `image` and rotates it about its centre. The corners that leave the frame are lost. */
export function transformImage(image: GrayImage, scale: number, degrees: number): GrayImage {
  if (scale === 1 && degrees === 0) return image;
  const { pixels, width, height } = createImage(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const cosine = Math.cos((degrees * Math.PI) / 180) / scale;
  const sine = Math.sin((degrees * Math.PI) / 180) / scale;
  for (let y = 0; y < height; y++) {
    const rowCenterX = image.width / 2 + (y - height / 2) * sine;
    const rowCenterY = image.height / 2 + (y - height / 2) * cosine;
    for (let x = 0; x < width; x++) {
      const offset = x - width / 2;
      pixels[y * width + x] = interpolatePixel(
        image,
        rowCenterX + offset * cosine,
        rowCenterY - offset * sine,
      );
    }
  }
  return { pixels, width, height };
}

/** Blurs each row by a moving average and transposes the result, so two calls blur both axes. */
function blurAndTranspose({ pixels, width, height }: GrayImage, radius: number): GrayImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += row[clampIndex(x, width)] ?? 0;
    for (let x = 0; x < width; x++) {
      result.pixels[x * height + y] = sum / (2 * radius + 1);
      sum += (row[clampIndex(x + radius + 1, width)] ?? 0) - (row[clampIndex(x - radius, width)] ?? 0);
    }
  }
  return result;
}

/** An unsharp mask: adds `amount` times each pixel's difference from the mean within `radius`. */
export function sharpenImage(image: GrayImage, radius: number, amount: number): GrayImage {
  if (amount === 0) return image;
  const result = blurAndTranspose(blurAndTranspose(image, radius), radius);
  for (let index = 0; index < result.pixels.length; index++) {
    const value = image.pixels[index] ?? 0;
    result.pixels[index] = value + amount * (value - (result.pixels[index] ?? 0));
  }
  return result;
}
