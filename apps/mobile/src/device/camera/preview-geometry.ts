import type { ImageSize } from '@fti/domain/receipts/photo';

// Every platform scales the camera's image to cover the preview, and centres it. Decoders get the whole image.

export interface Point {
  x: number;
  y: number;
}

/** Returns the size, in whole pixels of `image`, of its centred part that `preview` shows. */
export function calculateVisibleSize(image: ImageSize, preview: ImageSize): ImageSize {
  const scale = Math.min(image.width / preview.width, image.height / preview.height);
  return { width: Math.round(preview.width * scale), height: Math.round(preview.height * scale) };
}

/** Returns the offset of a code's centre from the centre of `image`. It is NaN when `corners` is empty. */
export function calculateCenterOffset(corners: Point[], image: ImageSize): Point {
  return {
    x: corners.reduce((sum, { x }) => sum + x, 0) / corners.length - image.width / 2,
    y: corners.reduce((sum, { y }) => sum + y, 0) / corners.length - image.height / 2,
  };
}

export function isOffsetVisible(centerOffset: Point, visibleSize: ImageSize): boolean {
  return (
    Math.abs(centerOffset.x) <= visibleSize.width / 2 && Math.abs(centerOffset.y) <= visibleSize.height / 2
  );
}
