import type { CommandDefinition } from '../../decision/definition';
import { calculateRestockQuantity, needsProposalLine } from '../../orders/restock';
import { describeLocation } from '../../rows/descriptions';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import { requireOrderableLocation } from './order-guards';
import { getOrCreateProposal, insertProposalLine } from './write-order-lines';

export interface ProposeRestockPayload {
  location_id: string;
  /** Limits the proposal to these bins of the location. When absent, all of its bins are examined. */
  bin_ids?: string[];
}

function findCandidateBins(rows: RowReader, { location_id, bin_ids }: ProposeRestockPayload): Bin[] {
  if (!bin_ids) return rows.findRows('bins', { location_id });
  return bin_ids
    .flatMap((binId) => rows.getRow('bins', binId) ?? [])
    .filter((bin) => bin.location_id === location_id);
}

/** Adds a line to the location's proposal for each low bin that has no open line. */
export const proposeRestock: CommandDefinition<ProposeRestockPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    requireOrderableLocation(context, command.location_id);
    const bins = findCandidateBins(context.rows, command).filter((bin) =>
      needsProposalLine(context.rows, bin),
    );
    if (bins.length === 0) return;
    const proposal = getOrCreateProposal(context, command.location_id);
    for (const bin of bins) insertProposalLine(context, proposal, bin, calculateRestockQuantity(bin));
  },

  describe: (command, rows) => `Propose a restock for ${describeLocation(rows, command.location_id)}`,
};
