import type { TextInput, TextInputProps } from 'react-native';

/** react-native-web applies `selectTextOnFocus` in a timer, which can fire between a fast typist's digits. */
export const SELECT_ON_FOCUS_PROPS: TextInputProps = {
  onFocus({ target }) {
    if (target instanceof HTMLInputElement) target.select();
  },
};

export function selectInputText(input: TextInput, textLength: number): void {
  input.focus();
  if (input instanceof HTMLInputElement) input.setSelectionRange(0, textLength);
}
