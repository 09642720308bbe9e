import { deriveId } from '../primitives/ids';
import { collapseSpaces } from '../primitives/text';
import type { Property } from '../rows/catalog';
import { isSameAddress, parseAddress, type AddressFields, type ParsedAddress } from '../search/addresses';
import { normalizeAddress } from '../search/duplicates';

/** A property as a dispatch system names it: the customer is its `label`. */
export type JobSite = AddressFields;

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
