import { trimToNull } from '../primitives/text';

/** Returns the message for the user when `reason` is "other" and `note` is blank, or else undefined. */
export function validateReasonNote(reason: string, note: string | null | undefined): string | undefined {
  return reason === 'other' && trimToNull(note) === null ? 'Say what happened' : undefined;
}
