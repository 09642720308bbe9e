import type { Snapshot } from '../replica/snapshot';

export function getMemberName(snapshot: Snapshot, memberId: string): string {
  return snapshot.getRow('members', memberId)?.display_name ?? 'Someone';
}
