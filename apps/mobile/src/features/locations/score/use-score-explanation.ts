import { calculateValue, sumValues } from '@fti/domain/primitives/money';
import type { Timestamp } from '@fti/domain/primitives/time';
import { explainScore, type ScoreExplanation } from '@fti/domain/score/explanation';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import { useServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';
import { listBinViews } from '@/data/queries/bins';
import { isAssignedLocation } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';

interface ExplanationQuery extends ServerQuery<ScoreExplanation> {
  /** Whether the server's explanation is unavailable, so `data` comes from the device's rows. */
  isEstimate: boolean;
}

/** The device lacks only the issues that are older than its retention but were reduced since. */
function explainScoreOnDevice(snapshot: Snapshot, locationId: string, now: Timestamp): ScoreExplanation {
  const binValues = listBinViews(snapshot, { location_id: locationId }).map(({ bin, product }) =>
    calculateValue(bin.quantity, product.unit_cost),
  );
  return explainScore(snapshot, { locationId, stockValue: sumValues(binValues), now });
}

/** Reads the server's explanation. Without it, an assigned location is explained from the device's rows. */
export function useScoreExplanation(locationId: string): ExplanationQuery {
  const now = useNow();
  const snapshot = useSnapshot();
  const query = useServerQuery<ScoreExplanation>(`/api/locations/${locationId}/score`);
  const isUnavailable = useIsOffline() || query.error !== undefined;
  const usesDevice = isAssignedLocation(snapshot, locationId) && (isUnavailable || !query.data);
  const deviceExplanation = usesDevice ? explainScoreOnDevice(snapshot, locationId, now) : undefined;
  return { ...query, data: deviceExplanation ?? query.data, isEstimate: usesDevice && isUnavailable };
}
