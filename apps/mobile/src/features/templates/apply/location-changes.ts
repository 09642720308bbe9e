import { planTemplate, type ResolvedLines } from '@fti/domain/commands/templates/template-plan';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Location } from '@fti/domain/rows/locations';
import type { Snapshot } from '@/data/replica/snapshot';

/** How one location differs from a template, in bins. */
export interface LocationChanges {
  location: Location;
  addedCount: number;
  levelChangeCount: number;
  otherShelfCount: number;
}

export function countChanges(snapshot: Snapshot, lines: ResolvedLines, location: Location): LocationChanges {
  const plannedLines = planTemplate(snapshot, lines, location.id);
  return {
    location,
    addedCount: plannedLines.filter((line) => !line.bin).length,
    levelChangeCount: plannedLines.filter((line) => line.changesLevels).length,
    otherShelfCount: plannedLines.filter((line) => line.isOnOtherShelf).length,
  };
}

export function hasChanges(changes: LocationChanges, movesBins: boolean): boolean {
  return changes.addedCount > 0 || changes.levelChangeCount > 0 || (movesBins && changes.otherShelfCount > 0);
}

export function describeChanges({ addedCount, levelChangeCount, otherShelfCount }: LocationChanges): string {
  return (
    joinDetails(
      addedCount > 0 && formatCount(addedCount, 'new bin'),
      levelChangeCount > 0 && formatCount(levelChangeCount, 'level change'),
      otherShelfCount > 0 && `${formatCount(otherShelfCount, 'part')} on another shelf`,
    ) || 'Already matches'
  );
}
