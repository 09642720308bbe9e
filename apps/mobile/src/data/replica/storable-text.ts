const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

function removeUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : ''));
}

/**
 * Returns a copy of `value` whose strings have no NUL or unpaired surrogate, for which the server would reject
 * a whole command. A scanned code can contain the first, and a length limit that cuts an emoji leaves the second.
 */
export function toStorableText<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value, (_key, field: unknown) =>
    typeof field === 'string' ? removeUnstorableCharacters(field) : field,
  );
  return JSON.parse(json) as Value;
}
