import { createContext, useContext } from 'react';
import { STYLE_TEXT_SCALE } from './style-text-scale';
import { TEXT_VARIANTS, type TextVariant } from './tokens';
import { useIsCompact } from './window-space';

const MAX_SCALE = 2;
const MAX_COMPACT_SCALE = 1.3;
/** Text that is already large grows only to the size of body text at `MAX_SCALE`. */
const MAX_FONT_SIZE = TEXT_VARIANTS.body.fontSize * MAX_SCALE;

/** True where the user's text size leaves a phone no room for text beside a figure or a control. */
export const IsLargeTextContext = createContext(false);

export function useIsLargeText(): boolean {
  return useContext(IsLargeTextContext);
}

interface TextSize {
  fontSize: number;
  lineHeight: number;
  maxFontSizeMultiplier: number;
}

/** Returns the size of `variant`, and the limit to which the user's text size may enlarge it. */
export function useTextSize(
  variant: TextVariant,
  { hasFixedWidth }: { hasFixedWidth?: boolean } = {},
): TextSize {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const maxScale = useIsCompact() || hasFixedWidth ? MAX_COMPACT_SCALE : MAX_SCALE;
  const maxFontSizeMultiplier = Math.max(1, Math.min(maxScale, MAX_FONT_SIZE / fontSize));
  const scale = Math.min(STYLE_TEXT_SCALE, maxFontSizeMultiplier);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, maxFontSizeMultiplier };
}
