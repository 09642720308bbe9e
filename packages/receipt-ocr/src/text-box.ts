export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle around one run of text, in pixels. */
export interface TextRegion {
  center: Point;
  /** The extent along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
}

/** A horizontal extent. */
export interface Span {
  left: number;
  right: number;
}

export interface TextBox extends TextRegion {
  text: string;
  /** The extent of each word of `text`, in shares of `width`. When absent, all characters are equally wide. */
  wordSpans?: Span[];
  /** Identifies the typeface and weight within one PDF. OCR gives none. */
  font?: string;
}

export const getLeft = (region: TextRegion): number => region.center.x - region.width / 2;
export const getRight = (region: TextRegion): number => region.center.x + region.width / 2;

/** Returns the smallest span that contains all of `spans`. */
export function getSpan(spans: readonly Span[]): Span {
  return {
    left: Math.min(...spans.map(({ left }) => left)),
    right: Math.max(...spans.map(({ right }) => right)),
  };
}

/** Returns the distance between two spans, which is negative when they overlap. */
export function getGap(first: Span, second: Span): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}
