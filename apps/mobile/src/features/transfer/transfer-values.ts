import type { TransferPayload } from '@fti/domain/commands/transfers/transfer';
import { findProductBins } from '@fti/domain/ledger/bins';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { compareText } from '@fti/domain/primitives/text';
import type { DropOff, Location } from '@fti/domain/rows/locations';
import { listShelfCodes } from '@/data/queries/bins';
import { listLocations } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';
import {
  resolveStockLines,
  toBinLines,
  toStockLines,
  validateStockOnHand,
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
  rejected: TransferPayload | undefined,
): TransferValues {
  if (!rejected)
    return { sourceId: defaultSourceId, destinationId: null, shelfCode: null, lines: [], note: '' };
  return {
    sourceId: snapshot.getRow('bins', rejected.lines[0]?.bin_id ?? '')?.location_id ?? defaultSourceId,
    destinationId: rejected.to_location_id,
    shelfCode: rejected.to_code ?? null,
    lines: toStockLines(snapshot, rejected.lines),
    note: rejected.note ?? '',
  };
}

/** Returns why the transfer cannot be confirmed yet, or undefined. */
export function validateTransfer(snapshot: Snapshot, values: TransferValues): string | undefined {
  const lines = resolveStockLines(snapshot, values.sourceId, values.lines);
  if (lines.length === 0) return 'Add a part to transfer';
  const shortage = validateStockOnHand(lines);
  if (shortage) return shortage;
  if (!findDestination(snapshot, values.destinationId)) return 'Choose a destination';
  if (values.destinationId !== values.sourceId) return undefined;
  const keepsShelf = values.shelfCode === null || lines.some(({ bin }) => bin?.code === values.shelfCode);
  return keepsShelf ? 'Choose another shelf' : undefined;
}

export function toTransferPayload(snapshot: Snapshot, values: TransferValues): TransferPayload {
  return {
    to_location_id: values.destinationId ?? values.sourceId,
    to_code: values.shelfCode,
    note: values.note,
    lines: toBinLines(resolveStockLines(snapshot, values.sourceId, values.lines)),
  };
}

/** For example "4 to Warehouse", or "4 to shelf B2" within one location. */
export function summarizeTransfer(snapshot: Snapshot, values: TransferValues): string {
  const total = formatQuantity(sumQuantities(values.lines.map((line) => line.qty)));
  if (values.destinationId === values.sourceId) return `${total} to shelf ${values.shelfCode}`;
  return `${total} to ${findDestination(snapshot, values.destinationId)?.name}`;
}
