import type { CommandDefinition } from '../../decision/definition';
import { requireLocation } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { formatCount } from '../../primitives/text';
import { describeLocation } from '../../rows/descriptions';
import { placeLines, requireUnplacedLines } from './split-orders';

/** Puts approved lines on a warehouse's pick list. No stock moves until the handover. */
export const pickFromWarehouse: CommandDefinition<{ warehouse_id: string; order_line_ids: string[] }> = {
  access: 'manager',
  needsConnection: true,

  decide({ warehouse_id, order_line_ids }, context) {
    const { name, kind, archived, accepts_drop_offs } = requireLocation(context, warehouse_id);
    if (kind !== 'warehouse' || archived)
      throw new Rejection('invalid', `${name} is not an active warehouse`);
    const lines = requireUnplacedLines(context, order_line_ids);
    if (lines.some((line) => line.location_id === warehouse_id)) {
      throw new Rejection('invalid', `${name} cannot be restocked from itself`);
    }
    placeLines(context, lines, {
      warehouse_id,
      pick_listed_at: context.occurredAt,
      // The order's technicians read it, and may know the name of a drop-off location only.
      reference: accepts_drop_offs ? `From ${name}` : 'From the warehouse',
    });
  },

  describe: ({ warehouse_id, order_line_ids }, rows) =>
    `Pick ${formatCount(order_line_ids.length, 'part')} from ${describeLocation(rows, warehouse_id)}`,
};
