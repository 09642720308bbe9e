import { randomUUID } from 'node:crypto';
import { ADMINS, MANAGERS, VAN_USERS } from '../support/callers';

export const commands = {
  create_location: {
    allowed: ADMINS,
    build: ({ technician }) => ({
      location_id: randomUUID(),
      name: 'Van 3',
      location_kind: 'van',
      assigned_member_ids: [technician.id],
    }),
  },
  update_location: {
    allowed: ADMINS,
    build: ({ vanId, otherTechnician }) => ({
      location_id: vanId,
      name: 'Van 9',
      add_member_ids: [otherTechnician.id],
    }),
  },
  archive_location: {
    allowed: ADMINS,
    build: async (company) => ({ location_id: await company.createLocation('Secret spare') }),
  },
  restore_location: {
    allowed: ADMINS,
    async build(company) {
      const location_id = await company.createLocation('Secret spare');
      await company.admin.applyCommand({ kind: 'archive_location', location_id });
      return { location_id };
    },
  },
};

export const routes = {
  'GET /api/locations/{id}/score': { allowed: VAN_USERS, build: ({ vanId }) => ({ params: { id: vanId } }) },
  'POST /api/labels': {
    allowed: MANAGERS,
    build: ({ vanId }) => ({
      body: {
        location_ids: [vanId],
        includes_shelves: true,
        parts: 'all',
        format: 'avery_5160',
        start_position: 1,
      },
    }),
  },
};
