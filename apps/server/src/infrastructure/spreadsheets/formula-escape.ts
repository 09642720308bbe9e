/**
 * Matches CSV text that needs a leading apostrophe so that a spreadsheet does not evaluate it. Text that
 * already looks escaped is escaped again, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
