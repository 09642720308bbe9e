import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getSingleStyle } from './single-style';
import { useColors } from './theme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from './tokens';
import { useTextSize } from './use-text-size';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For a label in a box that cannot grow wider, such as a tab. It follows the user's text size only partway. */
  hasFixedWidth?: boolean;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});

export function Text({
  variant = 'body',
  color = 'text',
  align,
  hasFixedWidth,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontSize, lineHeight, maxFontSizeMultiplier } = useTextSize(variant, { hasFixedWidth });
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        styles.base,
        styles[variant],
        getSingleStyle('fontSize', fontSize),
        getSingleStyle('lineHeight', lineHeight),
        getSingleStyle('color', colors[color]),
        getSingleStyle('textAlign', align),
      ]}
    />
  );
}
