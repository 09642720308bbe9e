/** Returns the entries of `edited` that differ from `original`, so an edit never overwrites someone else's. */
export function pickChangedFields<Fields extends object>(original: Fields, edited: Fields): Partial<Fields> {
  const entries = Object.entries(edited).filter(([name, value]) => value !== original[name as keyof Fields]);
  return Object.fromEntries(entries) as Partial<Fields>;
}
