import type { IssuePayload } from '@fti/domain/commands/stock/issue';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Snapshot } from '@/data/replica/snapshot';
import {
  resolveStockLines,
  toBinLines,
  toStockLines,
  validateStockOnHand,
  type StockLine,
} from '@/shared/stock/stock-lines';

/** The `property` value for "Add property later". */
export const PROPERTY_LATER = 'later';

export interface IssueValues {
  locationId: string;
  lines: StockLine[];
  /** A property id or `PROPERTY_LATER`. Null until the user chooses. */
  property: string | null;
  jobNumber: string;
  note: string;
}

export function createIssueValues(
  snapshot: Snapshot,
  defaultLocationId: string,
  rejected: IssuePayload | undefined,
): IssueValues {
  if (!rejected) return { locationId: defaultLocationId, lines: [], property: null, jobNumber: '', note: '' };
  return {
    locationId: snapshot.getRow('bins', rejected.lines[0]?.bin_id ?? '')?.location_id ?? defaultLocationId,
    lines: toStockLines(snapshot, rejected.lines),
    property: rejected.property_id ?? PROPERTY_LATER,
    jobNumber: rejected.job_number ?? '',
    note: rejected.note ?? '',
  };
}

/** Returns why the issue cannot be confirmed yet, or undefined. */
export function validateIssue(snapshot: Snapshot, values: IssueValues): string | undefined {
  const lines = resolveStockLines(snapshot, values.locationId, values.lines);
  if (lines.length === 0) return 'Add a part to issue';
  const shortage = validateStockOnHand(lines);
  if (shortage) return shortage;
  return values.property === null ? 'Choose a property' : undefined;
}

export function toIssuePayload(snapshot: Snapshot, values: IssueValues): IssuePayload {
  return {
    property_id: values.property === PROPERTY_LATER ? null : values.property,
    job_number: values.jobNumber,
    note: values.note,
    lines: toBinLines(resolveStockLines(snapshot, values.locationId, values.lines)),
  };
}

/** For example "2 to Unit 4B". */
export function summarizeIssue(snapshot: Snapshot, values: IssueValues): string {
  const total = formatQuantity(sumQuantities(values.lines.map((line) => line.qty)));
  const property = getCurrentRow(snapshot, 'properties', values.property ?? '');
  return property ? `${total} to ${property.label}` : `${total} with no property`;
}
