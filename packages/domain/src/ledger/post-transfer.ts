import type { CommandContext } from '../commands/definition';
import type { Movement } from '../rows/stock';
import { postMovement, type MovementInput } from './post-movement';

interface TransferInput extends Pick<MovementInput, 'key' | 'reason' | 'note' | 'order_line_id'> {
  from_bin_id: string;
  to_bin_id: string;
  qty: number;
}

/** Posts a paired out and in movement. Every pair of one command has its `client_id` as `transfer_group`. */
export function postTransfer(
  context: CommandContext,
  { key, from_bin_id, to_bin_id, qty, ...details }: TransferInput,
): [outbound: Movement, inbound: Movement] {
  const common = { ...details, transfer_group: context.clientId };
  return [
    postMovement(context, {
      ...common,
      key: `${key}:out`,
      type: 'transfer_out',
      bin_id: from_bin_id,
      qty_delta: -qty,
    }),
    postMovement(context, {
      ...common,
      key: `${key}:in`,
      type: 'transfer_in',
      bin_id: to_bin_id,
      qty_delta: qty,
    }),
  ];
}
