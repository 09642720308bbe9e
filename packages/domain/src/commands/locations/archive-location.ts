import type { CommandDefinition } from '../../decision/definition';
import { requireLocation } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { validateEmptyPickList } from '../../orders/pick-list';
import { formatCount } from '../../primitives/text';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';

/** Returns why the location cannot be archived, or undefined. */
export function validateLocationArchival(rows: RowReader, locationId: string): string | undefined {
  const stockedBins = rows.findRows('bins', { location_id: locationId }).filter((bin) => bin.quantity > 0);
  const openOrders = rows
    .findRows('orders', { location_id: locationId })
    .filter((order) => order.closed_at === null);
  if (stockedBins.length > 0)
    return `${formatCount(stockedBins.length, 'bin still holds', 'bins still hold')} stock. Transfer it out first.`;
  if (openOrders.length > 0)
    return `${formatCount(openOrders.length, 'order is', 'orders are')} still open. Reject or write off what is left first.`;
  return validateEmptyPickList(rows, locationId);
}

export const archiveLocation: CommandDefinition<{ location_id: string }> = {
  access: 'admin',
  needsConnection: true,

  decide(command, context) {
    const location = requireLocation(context, command.location_id);
    const reason = validateLocationArchival(context.rows, location.id);
    if (reason) throw new Rejection('conflict', reason);
    context.rows.putRow('locations', { ...location, archived: true });
  },

  describe: (command, rows) => `Archive ${describeLocation(rows, command.location_id)}`,
};
