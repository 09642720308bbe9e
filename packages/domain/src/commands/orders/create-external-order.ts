import { parseOptionalShelfCode } from '../../codes/shelf-code';
import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines, requireQuantity } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getOrCreateBin, resolveShelfCode } from '../../ledger/bins';
import { deriveId } from '../../primitives/ids';
import { formatCount, trimToNull } from '../../primitives/text';
import { describeLocation } from '../../rows/descriptions';
import type { Order } from '../../rows/orders';
import type { RowReader } from '../../rows/row-store';
import { requireOrderableLocation } from './order-guards';
import { refreshOrderStatus } from './order-status';
import { moveRequestsToOrder } from './request-fills';
import { increaseOrderLine, insertOrderLine } from './write-order-lines';

/** A line without a `code` goes to the product's existing bin in the location, or to a new one. */
export interface ExternalLine {
  product_id: string;
  code?: string | null;
  qty: number;
}

export interface ExternalOrderPayload {
  order_id: string;
  location_id: string;
  reference?: string | null;
  lines: ExternalLine[];
}

export function prepareExternalLines(
  rows: RowReader,
  location_id: string,
  lines: ExternalLine[],
): ExternalLine[] {
  return lines.map((line) => ({ ...line, code: resolveShelfCode(rows, { ...line, location_id }) }));
}

/** The lines are in the units of the products as named. `refreshOrderStatus` converts those that have been replaced since. */
export function addExternalLines(context: CommandContext, order: Order, lines: ExternalLine[]): void {
  mapLines(lines, ({ product_id, code, qty }) => {
    requireQuantity(qty, 'positive');
    const bin = getOrCreateBin(context, { location_id: order.location_id, product_id, code });
    // Not derived from `bin`, which may have been replaced since the device queued a delivery of this line.
    const id = deriveId(order.id, product_id, parseOptionalShelfCode(code) ?? '');
    const existingLine = context.rows.getRow('order_lines', id);
    if (existingLine && !existingLine.removed) increaseOrderLine(context, existingLine, qty);
    else insertOrderLine(context, order, { id, bin: { ...bin, product_id }, quantity: qty });
  });
}

/** Records an order that was placed outside the app. It starts as sent, so it can be received. */
export const createExternalOrder: CommandDefinition<ExternalOrderPayload> = {
  access: 'manager',
  needsConnection: false,

  prepare: ({ location_id, lines }, rows) => ({ lines: prepareExternalLines(rows, location_id, lines) }),

  decide({ order_id, location_id, reference, lines }, context) {
    const { rows, actor, occurredAt } = context;
    requireOrderableLocation(context, location_id);
    requireLines(lines);
    if (rows.getRow('orders', order_id)) throw new Rejection('conflict', 'This order was already entered');
    const order = rows.putRow('orders', {
      id: order_id,
      location_id,
      source: 'external',
      status: 'sent',
      is_opening_stock: false,
      created_at: occurredAt,
      reference: trimToNull(reference),
      approved_by: actor.memberId,
      sent_at: occurredAt,
      closed_at: null,
    });
    addExternalLines(context, order, lines);
    refreshOrderStatus(context, order.id);
    moveRequestsToOrder(context, order.id);
  },

  describe: (command, rows) =>
    `Enter an order of ${formatCount(command.lines.length, 'part')} for ${describeLocation(rows, command.location_id)}`,
};
