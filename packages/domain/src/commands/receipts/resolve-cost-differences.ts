import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatCount } from '../../primitives/text';
import { findPaidPrice } from '../../receipts/cost-differences';
import { editProduct } from '../catalog/update-product';

export const COST_RESOLUTIONS = ['update', 'dismiss'] as const;

export interface ResolveCostDifferencesPayload {
  /** The lines of `listCostDifferences`. */
  receipt_line_ids: string[];
  /** `update` makes each line's price its part's catalog cost. `dismiss` keeps the cost. */
  resolution: (typeof COST_RESOLUTIONS)[number];
}

export const resolveCostDifferences: CommandDefinition<ResolveCostDifferencesPayload> = {
  access: 'manager',
  needsConnection: false,

  decide({ receipt_line_ids, resolution }, context) {
    const { rows } = context;
    requireLines(receipt_line_ids, 'Choose a part');
    mapLines(receipt_line_ids, (id) => {
      const line = rows.getRow('receipt_lines', id);
      if (!line) throw new Rejection('not_found', 'That purchase was not found');
      // A purchase that was reversed meanwhile has no price any more.
      const price = findPaidPrice(rows, line);
      if (resolution === 'dismiss') rows.putRow('receipt_lines', { ...line, is_cost_dismissed: true });
      else if (price) editProduct(context, price.product, { unit_cost: price.unitCost });
    });
  },

  describe({ receipt_line_ids, resolution }) {
    const partCount = formatCount(receipt_line_ids.length, 'part');
    return resolution === 'update' ? `Update the cost of ${partCount}` : `Keep the cost of ${partCount}`;
  },
};
