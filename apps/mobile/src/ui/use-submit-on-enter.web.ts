import type { BaseSyntheticEvent } from 'react';
import { isSubmitKey } from './browser-keys';
import { useSubmitForm } from './form-scope';

/** Returns a field's key handler, with which Enter presses the primary button of its `FormScope`. */
export function useSubmitOnEnter(): (event: BaseSyntheticEvent) => void {
  const submitForm = useSubmitForm();
  return (event) => {
    if (!isSubmitKey(event.nativeEvent)) return;
    // react-native-web would otherwise blur the field, which must keep the focus if the button is blocked.
    event.preventDefault();
    submitForm();
  };
}
