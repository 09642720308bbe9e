import { collapseSpaces } from '../primitives/text';

/** The shelf of a bin that was created without one. */
export const DEFAULT_SHELF_CODE = 'Main';

/**
 * Returns the stored spelling of a shelf code: upper case, except for the default shelf. It depends on no row,
 * so offline devices that type "a1" and "A1" create the same bin.
 */
export function normalizeShelfCode(text: string): string {
  const code = collapseSpaces(text).toUpperCase();
  return code === DEFAULT_SHELF_CODE.toUpperCase() ? DEFAULT_SHELF_CODE : code;
}

/** Like `normalizeShelfCode`, but returns null for absent or blank `text`. */
export function parseOptionalShelfCode(text: string | null | undefined): string | null {
  return normalizeShelfCode(text ?? '') || null;
}
