import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useReportFocus } from './focused-field';
import { SELECT_ON_FOCUS_PROPS } from './select-on-focus';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE, TEXT_VARIANTS, type ColorName } from './tokens';
import { useTextSize } from './use-text-size';

const MAX_LENGTH = 11;
const ROW_OFFSETS_BY_KEY: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

export type CellState = 'saved' | 'edited' | 'invalid';

const STATE_COLORS: Record<CellState, { border: ColorName; background: ColorName }> = {
  saved: { border: 'controlBorder', background: 'surface' },
  edited: { border: 'accent', background: 'accentSoft' },
  invalid: { border: 'danger', background: 'dangerSoft' },
};

interface NumberCellProps {
  ref: Ref<TextInput>;
  /** Read by screen readers. It names the row and the column. */
  label: string;
  value: string;
  state: CellState;
  onChangeText: (text: string) => void;
  /** Enter and the down arrow pass 1, and the up arrow passes -1. */
  onMoveFocus: (rowOffset: number) => void;
}

const styles = StyleSheet.create({
  column: { width: SIZE.tile, paddingHorizontal: SPACE.sm },
  input: {
    minHeight: SIZE.compactTarget,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    textAlign: 'right',
    fontFamily: TEXT_VARIANTS.label.fontFamily,
  },
});

/** A numeric input in a grid. As in a spreadsheet, typing replaces its value and Enter moves down. */
export function NumberCell({ label, state, onMoveFocus, ...props }: NumberCellProps): ReactNode {
  const colors = useColors();
  const { border, background } = STATE_COLORS[state];
  const frameRef = useRef<View>(null);
  const { fontSize, maxFontSizeMultiplier } = useTextSize('label', { hasFixedWidth: true });
  const reportFocus = useReportFocus();
  return (
    <View ref={frameRef} collapsable={false}>
      <TextInput
        {...props}
        {...SELECT_ON_FOCUS_PROPS}
        aria-label={label}
        inputMode="decimal"
        enterKeyHint="next"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={(event) => {
          reportFocus(frameRef);
          SELECT_ON_FOCUS_PROPS.onFocus?.(event);
        }}
        maxLength={MAX_LENGTH}
        submitBehavior="submit"
        onSubmitEditing={() => onMoveFocus(1)}
        onKeyPress={(event) => {
          const rowOffset = ROW_OFFSETS_BY_KEY[event.nativeEvent.key];
          if (rowOffset === undefined) return;
          event.preventDefault();
          onMoveFocus(rowOffset);
        }}
        style={[
          styles.column,
          styles.input,
          { fontSize, color: colors.text, borderColor: colors[border], backgroundColor: colors[background] },
        ]}
      />
    </View>
  );
}

/** The heading above a column of `NumberCell`s. */
export function NumberCellHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="overline" color="muted" align="right">
        {title}
      </Text>
    </View>
  );
}
