import { compareText } from '@fti/domain/primitives/text';
import type { Property } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Snapshot } from '../replica/snapshot';
import { createCachedSort } from './cached-sort';
import { listOwnIssues } from './jobs';

const sortPropertiesByAddress = createCachedSort<Property>(
  (left, right) => compareText(left.address_text, right.address_text) || compareText(left.label, right.label),
);

/** Returns the active properties that the member has issued to, most recent first. Undone issues do not count. */
export function listRecentProperties(snapshot: Snapshot): Property[] {
  const properties = listOwnIssues(snapshot).flatMap((issue) =>
    issue.property_id === null ? [] : (getCurrentRow(snapshot, 'properties', issue.property_id) ?? []),
  );
  return Array.from(new Set(properties)).filter((property) => !property.archived);
}

/** Returns every active property: the member's recent ones first, then the rest by address and label. */
export function listProperties(snapshot: Snapshot): Property[] {
  const sortedProperties = sortPropertiesByAddress(snapshot.listRows('properties')).filter(
    (property) => !property.archived,
  );
  return Array.from(new Set(listRecentProperties(snapshot).concat(sortedProperties)));
}
