import type { TransferPayload } from '@fti/domain/commands/transfers/transfer';
import { findProductBins } from '@fti/domain/ledger/bins';
import { sumQuantities } from '@fti/domain/primitives/quantity';
import { compareText } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { DropOff, Location } from '@fti/domain/rows/locations';
import { listShelfCodes } from '@/data/queries/bins';
import { listLocations } from '@/data/queries/locations';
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

export interface TransferValues {
  sourceId: string;
  /** Null until the user chooses. It equals `sourceId` for a transfer between shelves. */
  destinationId: string | null;
  /** Null sends each part to its existing bin in the destination. */
  shelfCode: string | null;
  lines: StockLine[];
  note: string;
  /** The time of the rejected transfer that this one replaces. */
  backdatedTo: Timestamp | null;
}

export type Destination = Location | DropOff;

/** Returns the member's own locations and the open drop-off locations, by name. */
export function listDestinations(snapshot: Snapshot): Destination[] {
  const dropOffs = snapshot
    .listRows('drop_offs')
    .filter((dropOff) => dropOff.is_open && !snapshot.getRow('locations', dropOff.id));
  return [...listLocations(snapshot), ...dropOffs].sort((left, right) => compareText(left.name, right.name));
}

function findDestination(snapshot: Snapshot, destinationId: string | null): Destination | undefined {
  return listDestinations(snapshot).find(({ id }) => id === destinationId);
}

export function listDestinationShelves(snapshot: Snapshot, destination: Destination): string[] {
  return 'shelf_codes' in destination
    ? destination.shelf_codes.slice().sort(compareText)
    : listShelfCodes(snapshot, [destination.id]);
}

/** Returns the member's other location that holds most of the product, preferring a warehouse in a tie. */
export function suggestSource(
  snapshot: Snapshot,
  destinationId: string,
  productId = '',
): Location | undefined {
  const getQuantity = ({ id }: Location): number =>
    sumQuantities(findProductBins(snapshot, id, productId).map((bin) => bin.quantity));
  const [bestCandidate] = listLocations(snapshot)
    .filter(({ id }) => id !== destinationId)
    .map((location) => ({
      location,
      quantity: getQuantity(location),
      isWarehouse: location.kind === 'warehouse',
    }))
    .sort(
      (left, right) => right.quantity - left.quantity || Number(right.isWarehouse) - Number(left.isWarehouse),
    );
  return bestCandidate?.location;
}

export function createTransferValues(
  snapshot: Snapshot,
  defaultSourceId: string,
  rejected: Dated<TransferPayload> | undefined,
): TransferValues {
  if (!rejected)
    return {
      sourceId: defaultSourceId,
      destinationId: null,
      shelfCode: null,
      lines: [],
      note: '',
      backdatedTo: null,
    };
  const { locationId = defaultSourceId, lines = [] } = reopenLines(snapshot, rejected) ?? {};
  return {
    sourceId: locationId,
    destinationId: rejected.to_location_id,
    shelfCode: rejected.to_code ?? null,
    lines: lines.map(({ line }) => line),
    note: rejected.note ?? '',
    backdatedTo: rejected.occurred_at,
  };
}

export function resolveTransferLines(snapshot: Snapshot, values: TransferValues): ResolvedStockLine[] {
  return resolveStockLines(snapshot, values.sourceId, values.lines, values.backdatedTo);
}

/** Returns why the transfer cannot be confirmed yet, or undefined. */
export function validateTransfer(snapshot: Snapshot, values: TransferValues): string | undefined {
  const lines = resolveTransferLines(snapshot, values);
  if (lines.length === 0) return 'Add a part to transfer';
  const shortage = validateStockOnHand(lines);
  if (shortage) return shortage;
  if (!findDestination(snapshot, values.destinationId)) return 'Choose a destination';
  if (values.destinationId !== values.sourceId) return undefined;
  const sourceCodes = lines.flatMap(({ allocations }) => allocations.map(({ bin }) => bin.code));
  const keepsShelf = values.shelfCode === null || sourceCodes.includes(values.shelfCode);
  return keepsShelf ? 'Choose another shelf' : undefined;
}

export function toTransferPayload(snapshot: Snapshot, values: TransferValues): TransferPayload {
  return {
    to_location_id: values.destinationId ?? values.sourceId,
    to_code: values.shelfCode,
    note: values.note,
    lines: toBinLines(resolveTransferLines(snapshot, values)),
  };
}

/** For example "4 to Warehouse", or "4 to shelf B2" within one location. */
export function summarizeTransfer(snapshot: Snapshot, values: TransferValues): string {
  const total = describeTotalQuantity(resolveTransferLines(snapshot, values));
  if (values.destinationId === values.sourceId) return `${total} to shelf ${values.shelfCode}`;
  return `${total} to ${findDestination(snapshot, values.destinationId)?.name}`;
}

/** The destination may be a default, and the note shows only with parts, so a transfer without parts is blank. */
export function listTransferEntries(snapshot: Snapshot, values: TransferValues): string[] {
  if (values.lines.length === 0) return [];
  return [
    ...resolveTransferLines(snapshot, values).map(describeStockLine),
    `From ${describeLocation(snapshot, values.sourceId)}`,
    ...listFieldEntries(snapshot, { to_location_id: values.destinationId ?? undefined, note: values.note }),
  ];
}
