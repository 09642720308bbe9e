import { sumUrgentQuantity } from '@fti/domain/orders/line-requests';
import { getRemainingQuantity } from '@fti/domain/orders/order-lines';
import { allocateStock, findPickLines } from '@fti/domain/orders/pick-list';
import { formatCount } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import type { OrderLine } from '@fti/domain/rows/orders';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { OnlineCommandButton } from '@/shared/online-command';

interface WarehouseOfferProps {
  warehouse: Location;
  /** Approved lines that have no source yet. */
  lines: OrderLine[];
}

/** Offers to pick the lines of which the warehouse has stock left over after its current pick list. */
function WarehouseOffer({ warehouse: { id, name }, lines }: WarehouseOfferProps): ReactNode {
  const snapshot = useSnapshot();
  const candidates = lines
    .filter((line) => line.location_id !== id)
    .map((line) => ({
      order_line_id: line.id,
      product_id: line.product_id,
      qty: getRemainingQuantity(line),
      urgent_qty: sumUrgentQuantity(line),
    }));
  const candidateIds = new Set(candidates.map((line) => line.order_line_id));
  const allocations = allocateStock(snapshot, id, [...findPickLines(snapshot, id), ...candidates]).filter(
    ({ line }) => candidateIds.has(line.order_line_id),
  );
  const stockedIds = new Set(allocations.filter(({ bin }) => bin).map(({ line }) => line.order_line_id));
  if (stockedIds.size === 0) return null;
  const shortCount = allocations.filter(({ line, bin }) => !bin && stockedIds.has(line.order_line_id)).length;
  const lineCount = formatCount(stockedIds.size, 'line');
  return (
    <OnlineCommandButton
      command={{ kind: 'pick_from_warehouse', warehouse_id: id, order_line_ids: Array.from(stockedIds) }}
      icon={Warehouse}
      label={`Pick ${lineCount} from ${name}`}
      message={`${name} has stock for ${stockedIds.size} of ${formatCount(candidates.length, 'line')}${shortCount > 0 ? `, ${shortCount} of them only in part` : ''}. They go on its pick list instead of a purchase order. No stock moves until the handover.`}
      successMessage={`Added ${lineCount} to the pick list`}
    />
  );
}

export function WarehouseOffers({ lines }: Pick<WarehouseOfferProps, 'lines'>): ReactNode {
  return listLocations(useSnapshot())
    .filter(({ kind }) => kind === 'warehouse')
    .map((warehouse) => <WarehouseOffer key={warehouse.id} warehouse={warehouse} lines={lines} />);
}
