import { listBinsToCount } from '@fti/domain/advice/count-today';
import { getBinView, type BinView } from '../queries/bins';
import { useOrganization, useSnapshot } from './use-client';
import { useNow } from './use-now';

/** Returns the location's "count these today" list. */
export function useBinsToCount(locationId: string): BinView[] {
  const snapshot = useSnapshot();
  const now = useNow();
  const { time_zone } = useOrganization();
  return listBinsToCount(snapshot, locationId, new Date(now), time_zone).flatMap(
    ({ id }) => getBinView(snapshot, id) ?? [],
  );
}
