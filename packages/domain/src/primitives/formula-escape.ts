/**
 * Matches CSV text that needs a leading apostrophe so that a spreadsheet does not evaluate it. Text that
 * already looks escaped is escaped again, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Other programs write `="007"` to keep a code's leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function unescapeFormula(text: string): string {
  if (text.startsWith('=')) return text.replace(TEXT_FORMULA_PATTERN, '$1');
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
