import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines, requireLocation, requireQuantity } from '../../decision/guards';
import { getUnitCostAt } from '../../ledger/unit-cost';
import { trimToNull } from '../../primitives/text';
import { createReturn } from '../../returns/supplier-return';
import { describeBinLines } from '../../rows/descriptions';
import type { ReturnLine } from '../../rows/returns';
import { describeReturnSupplier, requireReturnDetails, type ReturnDetails } from './return-details';

export interface ReturnUnderWarrantyPayload extends ReturnDetails {
  location_id: string;
  note?: string | null;
  lines: { product_id: string; qty: number }[];
}

/** Sends back failed parts that were taken out of a property. They were not in stock, so none moves. */
export const returnUnderWarranty: CommandDefinition<ReturnUnderWarrantyPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const location = requireLocation(context, command.location_id);
    requireLines(command.lines);
    const lines = mapLines(command.lines, ({ product_id, qty }): ReturnLine => {
      requireQuantity(qty, 'positive');
      const unit_cost = getUnitCostAt(context.rows, product_id, context.occurredAt);
      return { product_id, qty, qty_reversed: 0, unit_cost, movement_id: null };
    });
    createReturn(context, {
      ...requireReturnDetails(context, command),
      location_id: location.id,
      source: 'warranty',
      note: trimToNull(command.note),
      lines,
    });
  },

  describe: (command, rows) =>
    `Return ${describeBinLines(rows, command.lines)} to ${describeReturnSupplier(rows, command)} under warranty`,
};
