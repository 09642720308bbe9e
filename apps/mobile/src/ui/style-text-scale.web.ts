const DEFAULT_ROOT_FONT_SIZE_PX = 16;

/** The browser's font size setting, which does not affect sizes in pixels. */
export const STYLE_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE_PX;
