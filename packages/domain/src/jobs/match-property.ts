import { deriveId } from '../primitives/ids';
import { collapseSpaces } from '../primitives/text';
import type { Property } from '../rows/catalog';
import { UNIT_DESIGNATORS } from '../search/address-terms';
import { normalizeAddress } from '../search/duplicates';

const UNIT_PATTERN = new RegExp(`(?:\\b(?:${UNIT_DESIGNATORS.join('|')})\\b\\.?\\s*#?|#)\\s*([\\w-]+)`, 'i');
const ZIP_CODE_PATTERN = /\s(\d{5})(?:-\d{4})?\b\D*$/;

/** A property as a dispatch system names it: the customer is its `label`. */
export type JobSite = Pick<Property, 'label' | 'address_text'>;

interface ParsedAddress {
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
function parseAddress({ label, address_text }: JobSite): ParsedAddress {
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
function isSameAddress(left: ParsedAddress, right: ParsedAddress): boolean {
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
export function getHouseNumber(site: JobSite): string {
  return /^\d*/.exec(parseAddress(site).words[0] ?? '')?.[0] ?? '';
}

/** Returns the same row for the same `site`, so that two requests that both find no match create one property. */
export function buildSiteProperty(site: JobSite): Property {
  const { words, unit } = parseAddress(site);
  const address_text = collapseSpaces(site.address_text);
  return {
    id: deriveId('job-site', unit, ...words),
    label: collapseSpaces(site.label) || address_text,
    address_text,
    distinct_from_ids: [],
    archived: false,
    replaced_by: null,
  };
}

/** Finds the property of a job's customer and address. */
export class PropertyMatcher {
  private readonly entriesByKey = new Map<string, { property: Property; address: ParsedAddress }[]>();

  /** Include merged and archived `properties`, because the dispatch system may still spell an address their way. */
  constructor(properties: Iterable<Property>) {
    for (const property of properties) this.addProperty(property);
  }

  addProperty(property: Property): void {
    const address = parseAddress(property);
    const key = address.words.slice(0, 2).join();
    const entries = this.entriesByKey.get(key) ?? [];
    entries.push({ property, address });
    this.entriesByKey.set(key, entries);
  }

  /**
   * Of several properties at the address, one with the customer's label matches, or else `jobPropertyId`, which the job
   * has so far. Follow the result's `replaced_by`.
   */
  findProperty(site: JobSite, jobPropertyId?: string | null): Property | undefined {
    const address = parseAddress(site);
    const matches = (this.entriesByKey.get(address.words.slice(0, 2).join()) ?? [])
      .filter((entry) => isSameAddress(entry.address, address))
      .map(({ property }) => property);
    const currentIds = new Set(matches.map(({ id, replaced_by }) => replaced_by ?? id));
    if (currentIds.size === 1) return matches[0];
    return (
      matches.find(({ label }) => normalizeAddress(label) === normalizeAddress(site.label)) ??
      matches.find(({ id }) => id === jobPropertyId)
    );
  }
}
