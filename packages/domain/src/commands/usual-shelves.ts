import { getUsualShelfCode } from '../ledger/bins';
import type { RowReader } from '../rows/row-store';
import { parseOptionalShelfCode } from '../shelf-code';
import type { AcceptReceiptPayload } from './receipts/accept-receipt';
import { getLineProductId } from './receipts/line-product';
import type { Command } from './registry';
import type { TransferPayload } from './transfers/transfer';

function addTransferShelves(
  rows: RowReader,
  { to_location_id, lines }: TransferPayload,
): TransferPayload['lines'] {
  // A device holds no bins of a drop-off location, so the server chooses the shelf there.
  const holdsDestination = rows.getRow('locations', to_location_id) !== undefined;
  return lines.map((line) => {
    const bin = rows.getRow('bins', line.bin_id);
    if (!bin || !holdsDestination) return line;
    return { ...line, usual_shelf_code: getUsualShelfCode(rows, to_location_id, bin.product_id) };
  });
}

function addReceiptShelves(rows: RowReader, command: AcceptReceiptPayload): AcceptReceiptPayload['lines'] {
  const receipt = rows.getRow('receipts', command.receipt_id);
  if (!receipt) return command.lines;
  const { vendor_text = receipt.vendor_text } = command;
  return command.lines.map((line) => ({
    ...line,
    usual_shelf_code: getUsualShelfCode(rows, receipt.location_id, getLineProductId(vendor_text, line)),
  }));
}

function addShelfCode<Line extends { product_id: string; code?: string | null }>(
  rows: RowReader,
  locationId: string,
  line: Line,
): Line {
  return {
    ...line,
    code: parseOptionalShelfCode(line.code) ?? getUsualShelfCode(rows, locationId, line.product_id),
  };
}

/**
 * Returns `command` with each product's usual shelf as the device's `rows` have it. Later queued commands name
 * the predicted bin, so the server must use that bin even if the product has another shelf by then.
 */
export function addUsualShelves(command: Command, rows: RowReader): Command {
  switch (command.kind) {
    case 'transfer':
      return { ...command, lines: addTransferShelves(rows, command) };
    case 'accept_receipt':
      return { ...command, lines: addReceiptShelves(rows, command) };
    case 'add_proposal_line':
      return addShelfCode(rows, command.location_id, command);
    case 'create_external_order':
      return {
        ...command,
        lines: command.lines.map((line) => addShelfCode(rows, command.location_id, line)),
      };
    case 'set_bins':
      return {
        ...command,
        lines: command.lines.map((line) => addShelfCode(rows, command.location_id, line)),
      };
    default:
      return command;
  }
}
