// For `.web` files only.

/** Whether typing opens an on-screen keyboard, whose return key is also the way to close it. */
export function isTouchScreen(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}

/** Excludes the repeats of a held key, which may have opened the form, and the Enter that ends an IME composition. */
export function isSubmitKey(event: unknown): boolean {
  return (
    event instanceof KeyboardEvent &&
    event.key === 'Enter' &&
    !event.repeat &&
    !event.isComposing &&
    !isTouchScreen()
  );
}
