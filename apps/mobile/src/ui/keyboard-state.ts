import { atom } from 'jotai';
import { Keyboard } from 'react-native';
import { SIZE } from './tokens';

// Only iOS sends the `Will` events, which come before its animation.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

/** Whether the on-screen keyboard is open. The toolbar that iOS shows for a Bluetooth scanner does not count. */
export const isKeyboardOpenAtom = atom(false);

isKeyboardOpenAtom.onMount = (setIsOpen) => {
  const setHeight = (height: number): void => setIsOpen(height >= SIZE.minKeyboardHeight);
  setHeight(Keyboard.metrics()?.height ?? 0);
  const subscriptions = [
    ...SHOW_EVENTS.map((name) =>
      Keyboard.addListener(name, ({ endCoordinates }) => setHeight(endCoordinates.height)),
    ),
    ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setHeight(0))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
