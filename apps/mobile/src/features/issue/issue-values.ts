import type { IssuePayload } from '@fti/domain/commands/stock/issue';
import { findProductBins } from '@fti/domain/ledger/bins';
import type { Timestamp } from '@fti/domain/primitives/time';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Location } from '@fti/domain/rows/locations';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { listIssuedUnits, type IssuedQuantity } from '@fti/domain/serial-numbers/serial-entries';
import { getCurrentLocation, isAssignedLocation, listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import { reopenLines, type Dated } from '@/shared/stock/reopen-lines';
import { listFieldEntries } from '@/shared/stock/stock-descriptions';
import {
  describeStockLine,
  describeTotalQuantity,
  resolveStockLines,
  toBinLines,
  validateStockOnHand,
  type ResolvedStockLine,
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
  serialNumbers: SerialEntry[];
  note: string;
  /** The time of the rejected issue that this one replaces. */
  backdatedTo: Timestamp | null;
}

/** Returns the current location, unless it has none of `productId` and another of the member's locations has some. */
export function suggestLocation(snapshot: Snapshot, productId: string | undefined): Location | undefined {
  const currentLocation = getCurrentLocation(snapshot);
  if (!currentLocation || productId === undefined) return currentLocation;
  // A manager sees every location. One who has a van must not start from somebody else's.
  const candidates = listLocations(snapshot)
    .filter(({ id }) => isAssignedLocation(snapshot, id) === isAssignedLocation(snapshot, currentLocation.id))
    .sort((left, right) => Number(right.kind === 'van') - Number(left.kind === 'van'));
  const hasStock = ({ id }: Location): boolean =>
    findProductBins(snapshot, id, productId).some((bin) => bin.quantity > 0);
  return [currentLocation, ...candidates].find(hasStock) ?? currentLocation;
}

export function createIssueValues(
  snapshot: Snapshot,
  defaultLocationId: string,
  rejected: Dated<IssuePayload> | undefined,
): IssueValues {
  if (!rejected)
    return {
      locationId: defaultLocationId,
      lines: [],
      property: null,
      jobNumber: '',
      serialNumbers: [],
      note: '',
      backdatedTo: null,
    };
  const { locationId = defaultLocationId, lines = [] } = reopenLines(snapshot, rejected) ?? {};
  return {
    locationId,
    lines: lines.map(({ line }) => line),
    property: rejected.property_id ?? PROPERTY_LATER,
    jobNumber: rejected.job_number ?? '',
    serialNumbers: rejected.serial_numbers ?? [],
    note: rejected.note ?? '',
    backdatedTo: rejected.occurred_at,
  };
}

export function resolveIssueLines(snapshot: Snapshot, values: IssueValues): ResolvedStockLine[] {
  return resolveStockLines(snapshot, values.locationId, values.lines, values.backdatedTo);
}

/** Returns why the issue cannot be confirmed yet, or undefined. */
export function validateIssue(snapshot: Snapshot, values: IssueValues): string | undefined {
  const lines = resolveIssueLines(snapshot, values);
  if (lines.length === 0) return 'Add a part to issue';
  const shortage = validateStockOnHand(lines);
  if (shortage) return shortage;
  return values.property === null ? 'Choose a property' : undefined;
}

export function listLineQuantities({ lines }: IssueValues): IssuedQuantity[] {
  return lines.map(({ productId, qty }) => ({ product_id: productId, qty }));
}

export function toIssuePayload(snapshot: Snapshot, values: IssueValues): IssuePayload {
  const units = listIssuedUnits(snapshot, listLineQuantities(values), values.serialNumbers);
  const serialNumbers = units.flatMap(({ entries }) => entries);
  return {
    property_id: values.property === PROPERTY_LATER ? null : values.property,
    job_number: values.jobNumber,
    note: values.note,
    ...(serialNumbers.length > 0 && { serial_numbers: serialNumbers }),
    lines: toBinLines(resolveIssueLines(snapshot, values)),
  };
}

/** For example "2 to Unit 4B". */
export function summarizeIssue(snapshot: Snapshot, values: IssueValues): string {
  const total = describeTotalQuantity(resolveIssueLines(snapshot, values));
  const property = getCurrentRow(snapshot, 'properties', values.property ?? '');
  return property ? `${total} to ${property.label}` : `${total} with no property`;
}

export function listIssueEntries(snapshot: Snapshot, values: IssueValues): string[] {
  return [
    ...resolveIssueLines(snapshot, values).map(describeStockLine),
    ...listFieldEntries(snapshot, toIssuePayload(snapshot, values)),
  ];
}
