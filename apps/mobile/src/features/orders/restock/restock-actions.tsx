import type { Location } from '@fti/domain/rows/locations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useProposeRestock } from './use-propose-restock';

interface RestockActionsProps {
  /** Undefined means all locations. */
  location: Location | undefined;
  onOpenOrder: (orderId: string) => void;
}

export function RestockActions({ location, onOpenOrder }: RestockActionsProps): ReactNode {
  const snapshot = useSnapshot();
  const proposeRestock = useProposeRestock(location, onOpenOrder);
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      {snapshot.actor.role === 'manager' && (
        <Row align="stretch">
          <Button
            fill
            label="Enter an external order"
            variant="secondary"
            shape="compact"
            onPress={() => router.push(location ? `/orders/new?location=${location.id}` : '/orders/new')}
          />
          <Button
            fill
            label="Approve and send many"
            variant="secondary"
            shape="compact"
            onPress={() => router.push('/reorder')}
          />
        </Row>
      )}
      <Button label="Propose Restock" onPress={proposeRestock.run} />
    </>
  );
}
