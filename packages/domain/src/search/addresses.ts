import type { Property } from '../rows/catalog';
import { UNIT_DESIGNATORS } from './address-terms';
import { normalizeAddress } from './duplicates';

const UNIT_PATTERN = new RegExp(`(?:\\b(?:${UNIT_DESIGNATORS.join('|')})\\b\\.?\\s*#?|#)\\s*([\\w-]+)`, 'i');
const ZIP_CODE_PATTERN = /\s(\d{5})(?:-\d{4})?\b\D*$/;

export type AddressFields = Pick<Property, 'label' | 'address_text'>;

export interface ParsedAddress {
  /** Normalized, without the unit. */
  words: string[];
  /** How many of `words` precede the first comma. */
  streetWordCount: number;
  /** Empty when neither the address nor the label names one. */
  unit: string;
  zipCode: string | undefined;
}

function splitWords(text: string): string[] {
  return text
    .split(/[\s,]+/)
    .map(normalizeAddress)
    .filter(Boolean);
}

/** An address that was typed into the picker's search is the property's label. */
export function parseAddress({ label, address_text }: AddressFields): ParsedAddress {
  const text = (address_text.trim() || label).replace(UNIT_PATTERN, ' ').replace(/^[\s,]+/, '');
  const [, unit = ''] = UNIT_PATTERN.exec(address_text) ?? UNIT_PATTERN.exec(label) ?? [];
  return {
    words: splitWords(text),
    streetWordCount: splitWords(text.split(',')[0] ?? '').length,
    unit: normalizeAddress(unit),
    zipCode: ZIP_CODE_PATTERN.exec(text)?.[1],
  };
}

/** One address may lack the town that the other has, or spell the state another way. */
export function isSameAddress(left: ParsedAddress, right: ParsedAddress): boolean {
  if (left.unit !== right.unit) return false;
  const [shorter, longer] = left.words.length <= right.words.length ? [left, right] : [right, left];
  const differenceIndex = shorter.words.findIndex((word, index) => word !== longer.words[index]);
  // Without a house number, "Smith" would match "Smith Plumbing".
  if (differenceIndex === -1) return shorter.words.length === longer.words.length || isStreetAddress(shorter);
  const streetWordCount = Math.min(left.streetWordCount, right.streetWordCount);
  if (left.zipCode && right.zipCode)
    return left.zipCode === right.zipCode && differenceIndex >= streetWordCount;
  return differenceIndex > streetWordCount;
}

function isStreetAddress({ words }: ParsedAddress): boolean {
  return words.length > 1 && /^\d/.test(words[0] ?? '');
}

/** Returns the digits that the label or address of every match of `site` contains. They may be none. */
export function getHouseNumber(site: AddressFields): string {
  return /^\d*/.exec(parseAddress(site).words[0] ?? '')?.[0] ?? '';
}

/**
 * Returns the house number, the street's first word and the dwelling, or undefined without a street address. A number in
 * the label, as in "4B" or "Building 2", names a dwelling as a unit does.
 */
export function getDwellingKey(property: AddressFields): string | undefined {
  const address = parseAddress(property);
  if (!isStreetAddress(address)) return undefined;
  const labelNumbers = splitWords(property.label).filter(
    (word) => /\d/.test(word) && !address.words.includes(word),
  );
  return [...address.words.slice(0, 2), address.unit || labelNumbers.join()].join(' ');
}

/** Whether two properties are one dwelling at one street address, whatever their labels call it. */
export function isSameDwelling(left: AddressFields, right: AddressFields): boolean {
  const key = getDwellingKey(left);
  const parseStreet = (property: AddressFields): ParsedAddress => ({ ...parseAddress(property), unit: '' });
  return (
    key !== undefined && key === getDwellingKey(right) && isSameAddress(parseStreet(left), parseStreet(right))
  );
}
