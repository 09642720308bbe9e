/** One byte per pixel, in row-major order. The barcode scanner and the receipt reader both work on it. */
export interface GrayImage {
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** Bilinear. A position outside the image reads the nearest edge. */
export function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1, x));
  const clampedY = Math.max(0, Math.min(height - 1, y));
  const rightWeight = clampedX - Math.floor(clampedX);
  const bottomWeight = clampedY - Math.floor(clampedY);
  const index = Math.floor(clampedY) * width + Math.floor(clampedX);
  const top = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const bottom =
    (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return top * (1 - bottomWeight) + bottom * bottomWeight;
}
