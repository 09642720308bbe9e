import { findProposal, needsProposalLine } from '@fti/domain/orders/restock';
import type { Location } from '@fti/domain/rows/locations';
import { formatCount } from '@fti/domain/text';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { useShowToast } from '@/ui/toast';

/** Proposes a restock of `location` and passes its proposal to `onProposal`, or of all locations when undefined. */
export function useProposeRestock(
  location: Location | undefined,
  onProposal?: (orderId: string) => void,
): Action<[]> {
  const client = useClient();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  return useAction(async () => {
    const lowBins = (location ? [location] : listLocations(snapshot))
      .flatMap(({ id }) => snapshot.findRows('bins', { location_id: id }))
      .filter((bin) => needsProposalLine(snapshot, bin));
    // A chosen location is always sent, because the server may know of low bins that this device does not.
    const locationIds = location ? [location.id] : Array.from(new Set(lowBins.map((bin) => bin.location_id)));
    await client.queueCommands(locationIds.map((id) => ({ kind: 'propose_restock', location_id: id })));
    showToast({
      message:
        lowBins.length > 0
          ? `Proposed ${formatCount(lowBins.length, 'part')}`
          : 'Nothing new to propose. No bin is low without an order.',
    });
    const proposal = location && findProposal(client.replica.snapshot.getValue(), location.id);
    if (proposal) onProposal?.(proposal.id);
  });
}
