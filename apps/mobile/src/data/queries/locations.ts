import { compareText } from '@fti/domain/primitives/text';
import { compareTimestamps } from '@fti/domain/primitives/time';
import type { Location } from '@fti/domain/rows/locations';
import type { Snapshot } from '../replica/snapshot';
import { createCachedSort } from './cached-sort';

export const sortLocationsByName = createCachedSort<Location>((left, right) =>
  compareText(left.name, right.name),
);

/** Returns the active locations that the member can see, by name. */
export function listLocations(snapshot: Snapshot): Location[] {
  return sortLocationsByName(snapshot.listRows('locations')).filter((location) => !location.archived);
}

export function isAssignedLocation(snapshot: Snapshot, locationId: string): boolean {
  return (
    snapshot.getRow('locations', locationId)?.assigned_member_ids.includes(snapshot.actor.memberId) ?? false
  );
}

/** Returns the default source of stock: the assigned van that the member last issued from, else the first. */
export function getCurrentLocation(snapshot: Snapshot): Location | undefined {
  const locations = listLocations(snapshot);
  const assignedLocations = locations.filter((location) => isAssignedLocation(snapshot, location.id));
  const vans = assignedLocations.filter((location) => location.kind === 'van');
  const [lastIssue] = snapshot
    .findRows('issues', { member_id: snapshot.actor.memberId })
    .sort((left, right) => compareTimestamps(right.occurred_at, left.occurred_at));
  return (
    vans.find((van) => van.id === lastIssue?.location_id) ?? vans[0] ?? assignedLocations[0] ?? locations[0]
  );
}
