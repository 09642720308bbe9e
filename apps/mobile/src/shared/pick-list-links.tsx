import { countHandovers, findPickLines } from '@fti/domain/orders/pick-list';
import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { UrgentBadge } from './requests/line-request-badges';

/** One row for each of the member's warehouses that has parts to pick. */
export function PickListLinks(): ReactNode {
  const snapshot = useSnapshot();
  const pickLists = listLocations(snapshot)
    .map(({ id, name }) => ({ id, name, lines: findPickLines(snapshot, id) }))
    .filter(({ lines }) => lines.length > 0);
  if (pickLists.length === 0) return null;
  return (
    <RowGroup>
      {pickLists.map(({ id, name, lines }) => (
        <ListRow
          key={id}
          icon={Warehouse}
          title="Pick list"
          subtitle={`${formatCount(countHandovers(lines), 'handover')} waiting at ${name}`}
          onPress={() => router.push(`/orders/pick-list?warehouse=${id}`)}
        >
          {lines.some(({ urgent_qty }) => urgent_qty > 0) && <UrgentBadge />}
        </ListRow>
      ))}
    </RowGroup>
  );
}
