import type { ImportColumn } from '@fti/domain/wire/imports';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's letters for a column: A to Z, then AA. */
export function formatColumnLetters(index: number): string {
  const prefix = index < ALPHABET.length ? '' : formatColumnLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

export function getColumnName(columns: readonly ImportColumn[], index: number): string {
  return columns[index]?.header || `Column ${formatColumnLetters(index)}`;
}
