import { postMovement } from '../../ledger/post-movement';
import { Rejection, type CommandDefinition } from '../definition';
import { describeBinLines } from '../descriptions';
import { getCurrentRow, mapLines, requireBin, requireQuantity, trimToNull } from '../guards';

export interface IssuePayload {
  /** Null means "Add property later". */
  property_id: string | null;
  note?: string | null;
  lines: { bin_id: string; qty: number }[];
}

export const issue: CommandDefinition<IssuePayload> = {
  decide(command, context) {
    const property =
      command.property_id === null ? null : getCurrentRow(context.rows, 'properties', command.property_id);
    const bins = mapLines(command.lines, (line) => {
      requireQuantity(line.qty, 'positive');
      return requireBin(context, line.bin_id);
    });
    const locationId = bins[0]?.location_id;
    if (locationId === undefined) throw new Rejection('invalid', 'Add at least one part');
    if (bins.some((bin) => bin.location_id !== locationId)) {
      throw new Rejection('invalid', 'All parts of one issue must come from the same location');
    }
    if (property === undefined) throw new Rejection('not_found', 'That property was not found');

    const { id, property_id, note } = context.rows.putRow('issues', {
      id: context.clientId,
      location_id: locationId,
      property_id: property?.id ?? null,
      note: trimToNull(command.note),
      member_id: context.actor.memberId,
      occurred_at: context.occurredAt,
      received_at: context.receivedAt,
      late_reduction_at: null,
    });
    mapLines(command.lines, ({ bin_id, qty }, index) =>
      postMovement(context, {
        key: index,
        type: 'issue',
        bin_id,
        qty_delta: -qty,
        issue_id: id,
        property_id,
        note,
      }),
    );
  },

  describe(command, rows) {
    const property =
      command.property_id === null ? undefined : rows.getRow('properties', command.property_id);
    return `Issue ${describeBinLines(rows, command.lines)}${property ? ` to ${property.label}` : ''}`;
  },
};
