import { atom } from 'jotai';
import { isTouchScreen } from './browser-keys';
import { SIZE } from './tokens';

/** A browser reports its on-screen keyboard only by shortening the window while a field has the focus. */
export const isKeyboardOpenAtom = atom(false);

isKeyboardOpenAtom.onMount = (setIsOpen) => {
  let fullSize = { width: innerWidth, height: innerHeight };

  function handleResize(): void {
    const isTyping = isTouchScreen() && document.activeElement?.matches('input, textarea') === true;
    const isOpen =
      isTyping && innerWidth === fullSize.width && fullSize.height - innerHeight >= SIZE.minKeyboardHeight;
    if (!isOpen) fullSize = { width: innerWidth, height: innerHeight };
    setIsOpen(isOpen);
  }

  addEventListener('resize', handleResize);
  return () => {
    removeEventListener('resize', handleResize);
    setIsOpen(false);
  };
};
