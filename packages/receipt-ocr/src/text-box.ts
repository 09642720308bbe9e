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

export interface TextBox extends TextRegion {
  text: string;
}
