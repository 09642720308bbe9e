export const locationGenerators = {
  create_location: {
    generatePayload: ({ picker, random }) => ({
      location_id: random.nextId(),
      name: picker.pickName('Location'),
      location_kind: random.pickItem(['van', 'warehouse', 'site']),
      assigned_member_ids: random.nextBoolean(0.3) ? [picker.pickRow('members').id] : [],
    }),
  },
  update_location: {
    generatePayload: ({ picker, random }) => ({
      location_id: picker.pickRow('locations').id,
      ...random.pickItem([
        { name: picker.pickName('Location') },
        { accepts_drop_offs: random.nextBoolean(0.5) },
        { shares_stock: random.nextBoolean(0.5) },
        { add_member_ids: [picker.pickRow('members').id] },
        { remove_member_ids: [picker.pickRow('members').id] },
      ]),
    }),
  },
  archive_location: {
    generatePayload({ picker, snapshot }) {
      const isUnused = ({ id }) =>
        snapshot.findRows('bins', { location_id: id }).every((bin) => bin.quantity === 0) &&
        snapshot.findRows('orders', { location_id: id }).every((order) => order.closed_at !== null);
      return { location_id: picker.pickRow('locations', (row) => !row.archived && isUnused(row)).id };
    },
  },
  restore_location: {
    generatePayload: ({ picker }) => ({ location_id: picker.pickRow('locations', (row) => row.archived).id }),
  },
};
