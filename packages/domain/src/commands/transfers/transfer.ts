import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleLocation, mapLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getCurrentBin } from '../../ledger/bin-links';
import { getOrCreateBin, getUsualShelfCode } from '../../ledger/bins';
import { locateMovement } from '../../ledger/post-movement';
import { postTransfer } from '../../ledger/post-transfer';
import { sumQuantities } from '../../primitives/quantity';
import { trimToNull } from '../../primitives/text';
import { describeBinLines, describeProduct } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import { fillRequests } from '../orders/request-fills';
import { getOriginalBin } from '../stock/bin-target';
import {
  prepareSourceLines,
  requireSourceLines,
  type BinLine,
  type SourceLines,
} from '../stock/source-lines';

/**
 * A full bin refuses more stock. Far below that capacity, the refusal cannot tell an unassigned technician
 * how much a drop-off location holds.
 */
const MAX_DROP_OFF_QUANTITY = 1_000_000;

interface TransferLine extends BinLine {
  /** The product's shelf in the destination as the device knew it. `to_code` overrides it. */
  usual_shelf_code?: string;
}

export interface TransferPayload extends SourceLines<TransferLine> {
  to_location_id: string;
  /** The destination shelf. When absent, each part goes to its existing bin there, or to a new one. */
  to_code?: string | null;
  note?: string | null;
}

/** Returns the name of a location that the member can read or drop off at, or undefined. */
export function findLocationName(rows: RowReader, locationId: string): string | undefined {
  const dropOff = rows.getRow('drop_offs', locationId);
  return rows.getRow('locations', locationId)?.name ?? (dropOff?.is_open ? dropOff.name : undefined);
}

function requireDestination(context: CommandContext, command: TransferPayload): { isDropOff: boolean } {
  if (findAccessibleLocation(context, command.to_location_id)) return { isDropOff: false };
  if (!context.rows.getRow('drop_offs', command.to_location_id)?.is_open) {
    throw new Rejection(
      'location_unavailable',
      'That destination is not assigned to you or open for drop-offs',
    );
  }
  if (sumQuantities(command.lines.map((line) => line.qty)) > MAX_DROP_OFF_QUANTITY) {
    throw new Rejection('invalid', 'That is too much for one drop-off. Split it into several transfers.');
  }
  return { isDropOff: true };
}

export const transfer: CommandDefinition<TransferPayload> = {
  access: 'member',
  needsConnection: false,

  prepare(command, rows) {
    const { to_location_id } = command;
    const source = prepareSourceLines(command, rows);
    // A device holds no bins of a drop-off location, so the server chooses the shelf there.
    if (!rows.getRow('locations', to_location_id)) return source;
    const lines = source.lines.map((line) => ({
      ...line,
      usual_shelf_code: line.product_id && getUsualShelfCode(rows, to_location_id, line.product_id),
    }));
    return { ...source, lines };
  },

  decide(command, context) {
    const { lines } = requireSourceLines(context, command, 'transfer');
    const { isDropOff } = requireDestination(context, command);
    const chosenCode = trimToNull(command.to_code);
    mapLines(lines, ({ bin, product_id, occurred_at, qty }, index) => {
      const destinationBin = getOrCreateBin(context, {
        location_id: command.to_location_id,
        product_id,
        code: chosenCode ?? command.lines[index]?.usual_shelf_code,
        isUsualShelf: chosenCode === null,
      });
      const currentBin = getCurrentBin(context.rows, bin.id);
      if (getCurrentBin(context.rows, destinationBin.id).id === currentBin.id) {
        const productName = describeProduct(context.rows, bin.product_id);
        throw new Rejection('invalid', `${productName} is already on shelf ${currentBin.code}`);
      }
      const [outbound, inbound] = postTransfer(context, {
        key: index,
        from_bin_id: bin.id,
        to_bin_id: getOriginalBin(context, destinationBin).id,
        qty,
        product_id,
        note: trimToNull(command.note),
        outboundDetails: { occurred_at },
        // Nobody is asked about a drop-off location's counts, so the parts arrive there when they leave.
        inboundDetails: {
          occurred_at: isDropOff
            ? locateMovement(context, { bin_id: bin.id, occurred_at }).time
            : occurred_at,
        },
      });
      if (inbound.location_id !== outbound.location_id) fillRequests(context, inbound);
    });
  },

  describe: (command, rows) =>
    `Transfer ${describeBinLines(rows, command.lines)} to ${findLocationName(rows, command.to_location_id) ?? 'another location'}`,
};
