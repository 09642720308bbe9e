import type { BaseSyntheticEvent } from 'react';

/** On a phone, the return key only closes the keyboard. */
export function useSubmitOnEnter(): ((event: BaseSyntheticEvent) => void) | undefined {
  return undefined;
}
