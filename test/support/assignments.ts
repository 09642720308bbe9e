export function unassignVan({ admin, vanId }) {
  return admin.applyCommand({ kind: 'update_location', location_id: vanId, assigned_member_ids: [] });
}
