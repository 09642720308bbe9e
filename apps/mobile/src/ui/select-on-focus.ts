import type { TextInputProps } from 'react-native';

/** Returns the props of an input that selects its text on focus, so that the next key replaces it. */
export function buildSelectOnFocusProps(onFocus: () => void): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}
