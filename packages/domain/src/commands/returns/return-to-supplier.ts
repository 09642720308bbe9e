import type { CommandDefinition } from '../../decision/definition';
import { mapLines } from '../../decision/guards';
import { postMovement } from '../../ledger/post-movement';
import { trimToNull } from '../../primitives/text';
import { buildReturnLine, createReturn } from '../../returns/supplier-return';
import { describeBinLines } from '../../rows/descriptions';
import { RETURNED_REASON } from '../../rows/stock';
import { prepareSourceLines, requireSourceLines, type SourceLines } from '../stock/source-lines';
import { describeReturnSupplier, requireReturnDetails, type ReturnDetails } from './return-details';

export interface ReturnToSupplierPayload extends SourceLines, ReturnDetails {
  note?: string | null;
}

/** Sends unused stock back. Each line is a negative `receive`, which no release counts as a loss. */
export const returnToSupplier: CommandDefinition<ReturnToSupplierPayload> = {
  access: 'member',
  needsConnection: false,
  prepare: prepareSourceLines,

  decide(command, context) {
    const { locationId, lines } = requireSourceLines(context, command, 'return');
    const details = requireReturnDetails(context, command);
    const note = trimToNull(command.note);
    const movements = mapLines(lines, ({ bin, product_id, occurred_at, qty }, index) =>
      postMovement(context, {
        key: index,
        type: 'receive',
        bin_id: bin.id,
        product_id,
        occurred_at,
        qty_delta: -qty,
        reason: RETURNED_REASON,
        note,
        supplier_return_id: context.clientId,
      }),
    );
    createReturn(context, {
      ...details,
      location_id: locationId,
      source: 'stock',
      note,
      lines: movements.map(buildReturnLine),
    });
  },

  describe: (command, rows) =>
    `Return ${describeBinLines(rows, command.lines)} to ${describeReturnSupplier(rows, command)}`,
};
