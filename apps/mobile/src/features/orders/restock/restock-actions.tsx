import type { Location } from '@fti/domain/rows/locations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useProposeRestock } from '@/shared/use-propose-restock';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';

interface RestockActionsProps {
  /** Undefined means all locations. */
  location: Location | undefined;
  onOpenOrder: (orderId: string) => void;
}

export function RestockActions({ location, onOpenOrder }: RestockActionsProps): ReactNode {
  const snapshot = useSnapshot();
  const proposeRestock = useProposeRestock(location, (orderId) => {
    if (orderId) onOpenOrder(orderId);
  });
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      {snapshot.actor.role === 'manager' && (
        <Row align="stretch">
          <Button
            fill
            label="External order"
            variant="secondary"
            shape="compact"
            onPress={() => router.push(location ? `/orders/new?location=${location.id}` : '/orders/new')}
          />
          <Button
            fill
            label="Approve in bulk"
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
