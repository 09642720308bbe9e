import { listBinsToCount } from '@fti/domain/advice/count-today';
import { useMemo } from 'react';
import { getBinView, type BinView } from '../queries/bins';
import { useClient, useOrganization, useSnapshot } from './use-client';

/** Returns the location's "count these today" list. */
export function useBinsToCount(locationId: string): BinView[] {
  const snapshot = useSnapshot();
  const { clock } = useClient().platform;
  const { time_zone } = useOrganization();
  return useMemo(
    () =>
      listBinsToCount(snapshot, locationId, clock.now(), time_zone).flatMap(
        ({ id }) => getBinView(snapshot, id) ?? [],
      ),
    [snapshot, locationId, clock, time_zone],
  );
}
