import type { Issue, Movement } from '@fti/domain/rows/stock';
import { compareTimestamps } from '@fti/domain/time';
import type { Snapshot } from '../replica/snapshot';

export interface MovementEntry {
  movement: Movement;
  issue: Issue | undefined;
}

/** Returns the member's own latest movements, newest first. */
export function listRecentMovements(snapshot: Snapshot, limit: number): MovementEntry[] {
  return snapshot
    .findRows('movements', { member_id: snapshot.actor.memberId })
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at))
    .slice(0, limit)
    .map((movement) => ({
      movement,
      issue: movement.issue_id ? snapshot.getRow('issues', movement.issue_id) : undefined,
    }));
}
