export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'delete';

/** At most 8 integer digits and 2 decimals, the precision of a quantity. */
const QUANTITY_TEXT_PATTERN = /^\d{1,8}(\.\d{0,2})?$/;

/** Returns `text` after a key press. A key that would make it invalid, such as a third decimal, is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'delete') return text.slice(0, -1);
  if (text === '' || text === '0') return key === '.' ? '0.' : key;
  return QUANTITY_TEXT_PATTERN.test(text + key) ? text + key : text;
}
