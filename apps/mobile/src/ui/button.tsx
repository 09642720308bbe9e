import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSubmitButton } from './form-scope';
import { Icon, type Glyph } from './icon';
import { getSingleStyle } from './single-style';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-text-size';
import { useIsCompact } from './window-space';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'onBrand';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant | 'blocked', VariantColors> = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'accent', background: 'surface', border: 'controlBorder' },
  danger: { foreground: 'danger', background: 'surface', border: 'danger' },
  plain: { foreground: 'accent' },
  onBrand: { foreground: 'onBrand' },
  blocked: { foreground: 'muted', background: 'surfaceRaised', border: 'surfaceRaised' },
};

export interface ButtonProps {
  /** Names the result, for example "Issue 2 to Unit 4B". */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Glyph;
  /** Disables the button and replaces its label, so a blocked button always says why. */
  blockedReason?: string;
  isBusy?: boolean;
  /** For an action that cannot be undone. Enter in a field then does not press the button, as for `danger`. */
  isIrreversible?: boolean;
  /** `tile` stacks the icon above the label. `icon` shows the icon only. */
  shape?: 'regular' | 'compact' | 'tile' | 'icon';
  /** Shares a `Row` equally with its siblings. */
  fill?: boolean;
  /** For a short label in a crowded row. It has no side padding, and its text grows only partway. */
  isNarrow?: boolean;
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingVertical: SPACE.xs,
  },
  regular: { minHeight: SIZE.target, paddingHorizontal: SPACE.md },
  compact: { minHeight: SIZE.compactTarget, paddingHorizontal: SPACE.md },
  tile: { minHeight: SIZE.row, flexDirection: 'column', gap: SPACE.none },
  icon: { minHeight: SIZE.target, width: SIZE.target },
  compactIcon: { minHeight: SIZE.compactTarget, width: SIZE.compactTarget },
  compactTile: { minHeight: SIZE.target },
  fill: { flex: 1 },
  narrow: { minWidth: SIZE.target, paddingHorizontal: SPACE.none },
});

const COMPACT_STYLES = {
  regular: styles.compact,
  icon: styles.compactIcon,
  compact: null,
  tile: styles.compactTile,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  blockedReason,
  isBusy,
  isIrreversible,
  shape = 'regular',
  fill,
  isNarrow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = VARIANT_COLORS[blockedReason ? 'blocked' : variant];
  const variantStyle = [
    getSingleStyle('backgroundColor', background ? colors[background] : 'transparent'),
    getSingleStyle('borderColor', border ? colors[border] : 'transparent'),
  ];
  const isCompact = useIsCompact();
  const compactStyle = isCompact && COMPACT_STYLES[shape];
  const isLargeText = useIsLargeText();
  const showsIcon = !isBusy && (!blockedReason || shape === 'icon');
  const isDisabled = Boolean(blockedReason) || isBusy;
  useSubmitButton(
    variant === 'primary' && shape !== 'icon',
    isDisabled || isIrreversible ? undefined : onPress,
  );
  return (
    <Touchable
      aria-label={shape === 'icon' ? label : undefined}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[shape],
        compactStyle,
        fill && styles.fill,
        (isNarrow || (fill && isLargeText)) && styles.narrow,
        variantStyle,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && showsIcon && (
        <Icon glyph={icon} color={foreground} size={shape === 'tile' && !isCompact ? 'largeIcon' : 'icon'} />
      )}
      {shape !== 'icon' && (
        <Text
          variant={variant === 'primary' && !blockedReason && shape !== 'compact' ? 'heading' : 'label'}
          color={foreground}
          align="center"
          hasFixedWidth={fill || isNarrow}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {blockedReason ?? label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: Omit<ButtonProps, 'shape'> & { icon: Glyph }): ReactNode {
  return <Button variant="secondary" {...props} shape="icon" />;
}
