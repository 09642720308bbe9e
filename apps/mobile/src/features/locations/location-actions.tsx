import type { Location } from '@fti/domain/rows/locations';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useProposeRestock } from '@/shared/use-propose-restock';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useIsDesk } from '@/ui/theme';

/** One row, so the list keeps most of a small screen. A phone has no width for the icons. */
export function LocationActions({ location }: { location: Location }): ReactNode {
  const isDesk = useIsDesk();
  const proposeRestock = useProposeRestock(location, (orderId) =>
    router.push({ pathname: '/restock', params: { location: location.id, order: orderId } }),
  );
  return (
    <>
      <ErrorNotice message={proposeRestock.error} />
      <Row align="stretch">
        <Button
          fill
          label="Propose Restock"
          variant="secondary"
          icon={isDesk ? ShoppingCart : undefined}
          onPress={proposeRestock.run}
        />
        <Button
          fill
          label="Transfer"
          variant="secondary"
          icon={isDesk ? ArrowLeftRight : undefined}
          onPress={() => router.push(`/transfer?location=${location.id}`)}
        />
        <Button
          fill
          label="Count"
          icon={isDesk ? ClipboardList : undefined}
          onPress={() => router.push(`/count?location=${location.id}`)}
        />
      </Row>
    </>
  );
}
