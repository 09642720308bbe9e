import type { TextInputProps } from 'react-native';

/** The props of an input that selects its text on focus, so that the next key replaces it. */
export const SELECT_ON_FOCUS_PROPS: TextInputProps = { selectTextOnFocus: true };
