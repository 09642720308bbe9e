/**
 * Returns the SQL for a key that is equal for spellings of `vendorTextSql` that differ only in case, spacing,
 * punctuation, a leading "The" or a branch number. Reports and filters group by it. It is never stored.
 */
export function buildVendorGroupSql(vendorTextSql: string): string {
  return String.raw`regexp_replace(lower(${vendorTextSql}), '^the\s|#\s*\d+|[[:space:][:punct:]]', '', 'g')`;
}

/** Returns the SQL for `vendorTextSql` without its branch number, or null when nothing else is left. */
export function buildVendorNameSql(vendorTextSql: string): string {
  return String.raw`nullif(trim(regexp_replace(${vendorTextSql}, '\s*#\s*\d+', '', 'g')), '')`;
}
