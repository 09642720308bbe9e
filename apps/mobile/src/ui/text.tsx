import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getSingleStyle } from './single-style';
import { useColors } from './theme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from './tokens';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});

export function Text({ variant = 'body', color = 'text', align, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.base,
        styles[variant],
        getSingleStyle('color', colors[color]),
        getSingleStyle('textAlign', align),
      ]}
    />
  );
}
