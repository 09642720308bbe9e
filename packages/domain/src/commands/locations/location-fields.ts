import type { Location } from '../../rows/locations';
import { Rejection, type CommandContext } from '../definition';
import { mapLines, requireText } from '../guards';

export type LocationFields = Pick<Location, 'name' | 'kind' | 'assigned_member_ids' | 'accepts_drop_offs'>;

/** Validates and normalizes the fields that an admin edits. */
export function requireLocationFields({ rows }: CommandContext, fields: LocationFields): LocationFields {
  const memberIds = mapLines(Array.from(new Set(fields.assigned_member_ids)), (memberId) => {
    if (!rows.getRow('members', memberId)) throw new Rejection('not_found', 'That member was not found');
    return memberId;
  });
  return {
    name: requireText(fields.name, 'Enter a name for the location'),
    kind: fields.kind,
    assigned_member_ids: memberIds,
    accepts_drop_offs: fields.accepts_drop_offs,
  };
}
