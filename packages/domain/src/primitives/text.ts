// Created once, because Hermes builds a new platform object for each `localeCompare` or `toLocaleString`.
const naturalCollator = new Intl.Collator('en', { numeric: true });
const countFormatter = new Intl.NumberFormat();

/** Sort comparator in natural order, which puts "A2" before "A10". */
export function compareText(left: string, right: string): number {
  return left === right ? 0 : naturalCollator.compare(left, right);
}

/** Formats a count with its noun, for example "1 bin" or "3 bins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormatter.format(count)} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a secondary line, for example "A1 · min 4". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function trimToNull(text: string | null | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}

/** Whether two names differ only in case or spacing. */
export function isSameName(left: string, right: string): boolean {
  return collapseSpaces(left).toLowerCase() === collapseSpaces(right).toLowerCase();
}

export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
