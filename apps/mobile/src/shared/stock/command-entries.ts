import type { DeliveryLine } from '@fti/domain/commands/orders/delivery-line';
import { isIssuedLine } from '@fti/domain/commands/receipts/accept-receipt';
import type { Command } from '@fti/domain/commands/registry';
import { addQuantities, formatQuantity } from '@fti/domain/primitives/quantity';
import { describeBinLine, describeProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import { listFieldEntries } from './stock-descriptions';

function describeDeliveryLine(
  rows: RowReader,
  { order_line_id, qty, surplus_qty = 0, write_off_reason }: DeliveryLine,
): string[] {
  const line = rows.getRow('order_lines', order_line_id);
  if (!line) return [];
  const arrivalText = `${formatQuantity(addQuantities(qty, surplus_qty))} × ${describeProduct(rows, line.product_id)}`;
  return [write_off_reason ? `${arrivalText}, the rest written off` : arrivalText];
}

/** Returns one line of text for each part and filled field of an issue, transfer, receipt or delivery. */
export function listCommandEntries(rows: RowReader, command: Command | undefined): string[] {
  switch (command?.kind) {
    case 'issue':
    case 'transfer':
    case 'return_to_supplier':
      return [
        ...command.lines.map((line) => describeBinLine(rows, line)),
        ...listFieldEntries(rows, command),
      ];
    case 'receive_order':
      return command.lines.flatMap((line) => describeDeliveryLine(rows, line));
    case 'accept_receipt': {
      const lines = command.duplicate_answer === 'same' ? [] : command.lines.filter((line) => line.accepted);
      const hasJob = lines.some((line) => isIssuedLine(line, command.property_id));
      return [
        ...lines.map(({ qty, description }) => `${formatQuantity(qty)} × ${description}`),
        ...(hasJob ? listFieldEntries(rows, command) : []),
      ];
    }
    default:
      return [];
  }
}
