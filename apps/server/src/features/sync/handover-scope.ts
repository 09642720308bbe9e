import type { ExtendScope } from '../../infrastructure/db/database';
import type { ParsedCommand } from './parse-command';

const EXTEND_SCOPE_SQL = `
  select set_config('app.location_ids', (current_location_ids() || array(
    select distinct recipient_id from pick_lines where order_id = any ($1) and location_id = any ($2)))::text, true)`;

/**
 * A handover posts to a location that its sender need not be assigned to. Returns the function that adds the recipients
 * of the handovers in `commands` to a push's scope, if their orders were listed at one of the sender's own warehouses.
 * Returns undefined when there is no handover.
 */
export function createHandoverScope(commands: ParsedCommand[]): ExtendScope | undefined {
  const orderIds = commands.flatMap(({ command }) =>
    command?.kind === 'hand_over_order' ? command.order_id : [],
  );
  if (orderIds.length === 0) return undefined;
  return async (transaction) => {
    await transaction.queryPrepared(EXTEND_SCOPE_SQL, [orderIds, transaction.assignedLocationIds]);
  };
}
