import { getStockState, type StockState } from '@fti/domain/fleet/stock-totals';
import { useSnapshot } from '@/data/hooks/use-client';

export function useStockState(locationId: string): StockState {
  return getStockState(useSnapshot().findRows('bins', { location_id: locationId }));
}
