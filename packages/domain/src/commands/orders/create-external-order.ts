import { deriveId } from '../../ids';
import { getOrCreateBin } from '../../ledger/bins';
import { parseOptionalShelfCode } from '../../shelf-code';
import { formatCount, trimToNull } from '../../text';
import { Rejection, type CommandDefinition } from '../definition';
import { describeLocation } from '../descriptions';
import { mapLines, requireLines, requireManager, requireQuantity } from '../guards';
import { requireOrderableLocation } from './order-guards';
import { increaseOrderLine, insertOrderLine } from './write-order-lines';

export interface ExternalOrderPayload {
  order_id: string;
  location_id: string;
  reference?: string | null;
  /** A line without a `code` goes to the product's existing bin in the location, or to a new one. */
  lines: { product_id: string; code?: string | null; qty: number }[];
}

/** Records an order that was placed outside the app. It starts as sent, so it can be received. */
export const createExternalOrder: CommandDefinition<ExternalOrderPayload> = {
  decide({ order_id, location_id, reference, lines }, context) {
    const { rows, actor, occurredAt } = context;
    requireManager(context);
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
    mapLines(lines, ({ product_id, code, qty }) => {
      requireQuantity(qty, 'positive');
      const bin = getOrCreateBin(context, { location_id, product_id, code });
      // Not derived from `bin`, which may have been replaced since the device queued a delivery of this line.
      const id = deriveId(order.id, product_id, parseOptionalShelfCode(code) ?? '');
      const existingLine = rows.getRow('order_lines', id);
      if (existingLine) increaseOrderLine(context, existingLine, qty);
      else insertOrderLine(context, order, { id, bin, quantity: qty });
    });
  },

  describe: (command, rows) =>
    `Enter an order of ${formatCount(command.lines.length, 'part')} for ${describeLocation(rows, command.location_id)}`,
};
