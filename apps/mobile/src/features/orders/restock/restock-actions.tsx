import { findProposal, needsProposalLine } from '@fti/domain/orders/restock';
import type { Location } from '@fti/domain/rows/locations';
import { formatCount } from '@fti/domain/text';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';

interface RestockActionsProps {
  /** Undefined means all locations. */
  location: Location | undefined;
  onOpenOrder: (orderId: string) => void;
}

export function RestockActions({ location, onOpenOrder }: RestockActionsProps): ReactNode {
  const client = useClient();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const proposeRestock = useAction(async () => {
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
    if (proposal) onOpenOrder(proposal.id);
  });
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      {snapshot.actor.role === 'manager' && (
        <Button
          label="Enter an external order"
          icon={Plus}
          variant="secondary"
          shape="compact"
          onPress={() => router.push(location ? `/orders/new?location=${location.id}` : '/orders/new')}
        />
      )}
      <Button label="Propose Restock" onPress={proposeRestock.run} />
    </>
  );
}
