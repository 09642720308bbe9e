import type { ImageSize } from '@fti/domain/receipts/photo';

const TRIM_STEP = 0.05;
const MIN_KEPT_FRACTION = 0.1;

export const EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type Edge = (typeof EDGES)[number];

const OPPOSITE_EDGES: Record<Edge, Edge> = { top: 'bottom', bottom: 'top', left: 'right', right: 'left' };

export interface PhotoEdit {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  /** The fraction that is cut from each edge of the rotated photo. */
  insets: Record<Edge, number>;
}

interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

export const NO_EDIT: PhotoEdit = { rotationDegrees: 0, insets: { top: 0, bottom: 0, left: 0, right: 0 } };

export function getRotatedSize({ width, height }: ImageSize, { rotationDegrees }: PhotoEdit): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The crop turns with the photo, so it keeps the same content. */
export function rotateClockwise({ rotationDegrees, insets }: PhotoEdit): PhotoEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    insets: { top: insets.left, right: insets.top, bottom: insets.right, left: insets.bottom },
  };
}

function setInset(edit: PhotoEdit, edge: Edge, inset: number): PhotoEdit {
  const maxInset = 1 - MIN_KEPT_FRACTION - edit.insets[OPPOSITE_EDGES[edge]];
  return { ...edit, insets: { ...edit.insets, [edge]: Math.max(Math.min(inset, maxInset), 0) } };
}

export function trimEdge(edit: PhotoEdit, edge: Edge): PhotoEdit {
  return setInset(edit, edge, edit.insets[edge] + TRIM_STEP);
}

/** Moves the crop's nearest edge to a point, whose `x` and `y` are fractions of the rotated photo. */
export function moveNearestEdge(edit: PhotoEdit, x: number, y: number): PhotoEdit {
  const pointInsets: Record<Edge, number> = { top: y, bottom: 1 - y, left: x, right: 1 - x };
  const getDistance = (edge: Edge): number => Math.abs(pointInsets[edge] - edit.insets[edge]);
  const nearestEdge = EDGES.reduce((nearest, edge) =>
    getDistance(edge) < getDistance(nearest) ? edge : nearest,
  );
  return setInset(edit, nearestEdge, pointInsets[nearestEdge]);
}

/** Returns whole pixels inside the rotated photo, because the native croppers refuse anything beyond it. */
export function calculateCropRectangle(photo: ImageSize, edit: PhotoEdit): CropRectangle {
  const rotatedSize = getRotatedSize(photo, edit);
  // iOS calculates the rotated size in floating point and rounds it down, which can lose one pixel.
  const lostPixelCount = edit.rotationDegrees === 0 ? 0 : 1;
  const width = rotatedSize.width - lostPixelCount;
  const height = rotatedSize.height - lostPixelCount;
  const originX = Math.floor(width * edit.insets.left);
  const originY = Math.floor(height * edit.insets.top);
  return {
    originX,
    originY,
    width: width - originX - Math.floor(width * edit.insets.right),
    height: height - originY - Math.floor(height * edit.insets.bottom),
  };
}
