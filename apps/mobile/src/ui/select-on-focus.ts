import type { TextInput, TextInputProps } from 'react-native';

/** The props of an input that selects its text on focus, so that the next key replaces it. */
export const SELECT_ON_FOCUS_PROPS: TextInputProps = { selectTextOnFocus: true };

/** Focuses `input` and selects its text, which has `textLength` characters. */
export function selectInputText(input: TextInput, textLength: number): void {
  input.focus();
  input.setSelection(0, textLength);
}
