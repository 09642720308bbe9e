import { compareTimestamps } from '@fti/domain/primitives/time';
import type { CountLine } from '@fti/domain/rows/counts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { CountDetail, CountExplanation } from '@fti/domain/wire/counts';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';
import { isAssignedLocation } from '@/data/queries/locations';
import type { Snapshot } from '@/data/replica/snapshot';

function listExplanations(rows: RowReader, line: CountLine): CountExplanation[] {
  return rows.findRows('movements', { count_line_id: line.id }).flatMap(({ offsets_movement_id }) => {
    const lateMovement = rows.getRow('movements', offsets_movement_id ?? '');
    return lateMovement ? { ...lateMovement, explained_line_id: line.id } : [];
  });
}

/** The device holds everyone's movements only for an assigned location. */
function buildDeviceDetail(snapshot: Snapshot, countId: string): CountDetail | undefined {
  const count = snapshot.getRow('cycle_counts', countId);
  if (!count || !isAssignedLocation(snapshot, count.location_id)) return undefined;
  const lines = snapshot.findRows('count_lines', { cycle_count_id: countId });
  const explanations = lines
    .flatMap((line) => listExplanations(snapshot, line))
    .sort((left, right) => compareTimestamps(left.received_at, right.received_at));
  return { count, lines, explanations, can_mark_opening_stock: false };
}

/** Reads a count from the server. Until it replies, and when it cannot, the device's rows stand in. */
export function useCountDetail(countId: string): ServerQuery<CountDetail> {
  const snapshot = useSnapshot();
  const query = useServerQuery<CountDetail>(`/api/counts/${encodeURIComponent(countId)}`);
  const usesDevice = !query.data || query.error !== undefined;
  const deviceDetail = usesDevice ? buildDeviceDetail(snapshot, countId) : undefined;
  return { ...query, data: deviceDetail ?? query.data };
}
