/**
 * Returns the SQL for a key that is equal for spellings of `vendorTextSql` that differ only in case, spacing,
 * punctuation, a leading "The" or a branch number.
 */
export function buildVendorKey(vendorTextSql: string): string {
  return String.raw`regexp_replace(lower(${vendorTextSql}), '^the\s|#\s*\d+|[[:space:][:punct:]]', '', 'g')`;
}
