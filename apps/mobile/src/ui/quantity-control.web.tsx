import { formatQuantity, parseDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import { useState, type CSSProperties, type ReactNode, type SyntheticEvent } from 'react';
import { isSubmitKey } from './browser-keys';
import { useSubmitForm } from './form-scope';
import { QuantityButton, type QuantityControlProps } from './quantity-button';
import { useColors, useIsDesk } from './theme';
import { RADIUS, SIZE, SPACE, TEXT_VARIANTS } from './tokens';

const INPUT_NAME = 'quantity';
const MIN_WIDTH_CHARACTERS = 4;
const MAX_WIDTH_CHARACTERS = 8;

const INPUT_STYLE: CSSProperties = {
  alignSelf: 'stretch',
  minWidth: SIZE.target,
  marginInline: SPACE.xs,
  paddingInline: SPACE.xs,
  borderStyle: 'solid',
  borderWidth: 1,
  borderRadius: RADIUS.control,
  textAlign: 'center',
  fontFamily: TEXT_VARIANTS.quantity.fontFamily,
  fontSize: TEXT_VARIANTS.quantity.fontSize,
};

interface Entry {
  text: string;
  /** The quantity before the typing began. It applies while `text` is not valid. */
  initialValue: number;
  /** The quantity that was reported for `text`. */
  value: number;
}

/** Returns the next quantity input of the same sheet or screen. Covered screens stay in the document, hidden. */
function findNextInput(input: HTMLInputElement): HTMLInputElement | undefined {
  const container = input.closest('[aria-modal]') ?? document;
  const inputs = Array.from(container.querySelectorAll<HTMLInputElement>(`input[name="${INPUT_NAME}"]`));
  return inputs.slice(inputs.indexOf(input) + 1).find((candidate) => candidate.offsetParent !== null);
}

/** Typing replaces the quantity. Enter moves to the next quantity, and after the last one submits the form. */
function QuantityInput({ value, onChange, allowsZero, isInvalid }: QuantityControlProps): ReactNode {
  const colors = useColors();
  const submitForm = useSubmitForm();
  const [lastEntry, setLastEntry] = useState<Entry>();
  // A scan can change `value` while the input has the focus.
  const entry = lastEntry?.value === value ? lastEntry : undefined;
  const text = entry?.text ?? formatQuantity(value);
  const validateText = (candidate: string): string | undefined =>
    validateQuantity(parseDecimal(candidate), allowsZero ? 'nonNegative' : 'positive');
  const error = entry && validateText(entry.text);
  const showsError = error !== undefined || isInvalid;

  function changeText(newText: string): void {
    const initialValue = entry?.initialValue ?? value;
    const newValue = validateText(newText) ? initialValue : parseDecimal(newText);
    setLastEntry({ text: newText, initialValue, value: newValue });
    if (newValue !== value) onChange(newValue);
  }

  function handleKeyDown({ nativeEvent, currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    if (!isSubmitKey(nativeEvent) || !input.reportValidity()) return;
    const nextInput = findNextInput(input);
    if (nextInput) nextInput.focus();
    else submitForm();
  }

  return (
    <input
      ref={(input) => input?.setCustomValidity(error ?? '')}
      name={INPUT_NAME}
      aria-label="Quantity"
      aria-invalid={showsError}
      autoComplete="off"
      inputMode="decimal"
      value={text}
      onChange={(event) => changeText(event.target.value)}
      onKeyDown={handleKeyDown}
      onFocus={(event) => event.target.select()}
      onBlur={() => setLastEntry(undefined)}
      style={{
        ...INPUT_STYLE,
        width: `clamp(${MIN_WIDTH_CHARACTERS}ch, ${text.length}ch, ${MAX_WIDTH_CHARACTERS}ch)`,
        color: showsError ? colors.danger : colors.text,
        borderColor: showsError ? colors.danger : colors.controlBorder,
        outlineColor: showsError ? colors.danger : colors.accent,
        backgroundColor: colors.surface,
      }}
    />
  );
}

export function QuantityControl(props: QuantityControlProps): ReactNode {
  return useIsDesk() ? <QuantityInput {...props} /> : <QuantityButton {...props} />;
}
