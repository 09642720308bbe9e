import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { SIZE, type ColorName } from './tokens';

/** Import each glyph from `lucide-react-native/icons/<name>`; the package root bundles all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: 'smallIcon' | 'icon' | 'largeIcon';
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ glyph: GlyphComponent, color = 'muted', size = 'icon' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={SIZE[size]} />
    </View>
  );
}
