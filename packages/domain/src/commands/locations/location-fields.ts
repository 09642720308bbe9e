import { updateCustody } from '../../accounts/custody';
import type { CommandContext } from '../../decision/context';
import { mapLines, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { isSameName } from '../../primitives/text';
import { LOCATION_KINDS, type Location } from '../../rows/locations';
import type { RowReader } from '../../rows/row-store';

export type LocationFields = Pick<
  Location,
  'id' | 'name' | 'kind' | 'assigned_member_ids' | 'accepts_drop_offs' | 'shares_stock'
>;

/**
 * Returns why the location with `locationId` cannot have `name`, or undefined. An archived location keeps its
 * name reserved, because a queued movement can restore it.
 */
export function validateLocationName(rows: RowReader, locationId: string, name: string): string | undefined {
  if (name.trim() === '') return 'Enter a name for the location';
  const duplicate = LOCATION_KINDS.flatMap((kind) => rows.findRows('locations', { kind })).find(
    (location) => location.id !== locationId && isSameName(location.name, name),
  );
  if (!duplicate) return undefined;
  return duplicate.archived ? 'An archived location has that name' : 'Another location has that name';
}

/** Validates and normalizes the fields that an admin edits. */
export function requireLocationFields({ rows }: CommandContext, fields: LocationFields): LocationFields {
  requireValid(validateLocationName(rows, fields.id, fields.name));
  const memberIds = mapLines(Array.from(new Set(fields.assigned_member_ids)), (memberId) => {
    if (!rows.getRow('members', memberId)) throw new Rejection('not_found', 'That member was not found');
    return memberId;
  });
  return { ...fields, name: fields.name.trim(), assigned_member_ids: memberIds };
}

/** Stores `location` with the custody that follows from its assignees. */
export function putLocation({ rows, occurredAt }: CommandContext, location: Location): void {
  const activeIds = location.assigned_member_ids.filter(
    (memberId) => rows.getRow('members', memberId)?.active,
  );
  rows.putRow('locations', { ...location, ...updateCustody(location, activeIds, occurredAt) });
}
