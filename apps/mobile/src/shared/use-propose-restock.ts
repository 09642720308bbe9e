import { findProposal, needsProposalLine } from '@fti/domain/orders/restock';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { listLocations } from '@/data/queries/locations';
import { useShowToast } from '@/ui/toast';

/**
 * Proposes a restock of `location`, or of all locations when it is undefined. `onComplete` gets the id of the
 * location's proposal, if it has one.
 */
export function useProposeRestock(
  location: Location | undefined,
  onComplete?: (orderId: string | undefined) => void,
): Action<[]> {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  return useAction(async () => {
    const snapshot = client.replica.snapshot.getValue();
    const lowBins = (location ? [location] : listLocations(snapshot))
      .flatMap(({ id }) => snapshot.findRows('bins', { location_id: id }))
      .filter((bin) => needsProposalLine(snapshot, bin));
    // A chosen location is always sent, because the server may know of low bins that this device does not.
    const locationIds = location ? [location.id] : Array.from(new Set(lowBins.map((bin) => bin.location_id)));
    await submitCommand(locationIds.map((id) => ({ kind: 'propose_restock', location_id: id })));
    showToast({
      message:
        lowBins.length > 0
          ? `Proposed ${formatCount(lowBins.length, 'part')}`
          : 'Nothing new to propose. No bin is low without an order.',
    });
    const proposal = location && findProposal(client.replica.snapshot.getValue(), location.id);
    onComplete?.(proposal?.id);
  });
}
