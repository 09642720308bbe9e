/** The factor by which styles must enlarge text. A phone applies the user's text size itself. */
export const STYLE_TEXT_SCALE: number = 1;
