import type { TextInputProps } from 'react-native';

/** react-native-web applies `selectTextOnFocus` in a timer, which can fire between a fast typist's digits. */
export function buildSelectOnFocusProps(onFocus: () => void): TextInputProps {
  return {
    onFocus({ target }) {
      if (target instanceof HTMLInputElement) target.select();
      onFocus();
    },
  };
}
