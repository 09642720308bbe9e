import type { CommandDefinition } from '../../decision/definition';
import { Rejection } from '../../decision/rejection';

export interface UndoBillPayload {
  bill_id: string;
}

/** Makes the bill's charges unbilled again. The bill stays on record. */
export const undoBill: CommandDefinition<UndoBillPayload> = {
  access: 'manager',
  needsConnection: true,

  decide({ bill_id }, { rows, actor, occurredAt }) {
    const bill = rows.getRow('bills', bill_id);
    if (!bill) throw new Rejection('not_found', 'That billed mark was not found');
    if (bill.undone_at !== null) throw new Rejection('conflict', 'That billed mark has already been undone');
    for (const charge of bill.charge_ids.flatMap((id) => rows.getRow('charges', id) ?? []))
      rows.putRow('charges', { ...charge, bill_id: null, unit_price: null });
    rows.putRow('bills', { ...bill, undone_by: actor.memberId, undone_at: occurredAt });
  },

  describe: () => 'Undo a billed mark',
};
