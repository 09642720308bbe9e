import { generateEmail, listInvitations, postInvitation } from '../../support/accounts';
import { ADMINS } from '../support/callers';

const invitationRow = {
  allowed: ADMINS,
  async build({ admin }) {
    await postInvitation(admin);
    return { params: { id: (await listInvitations(admin))[0].id } };
  },
};

export const routes = {
  'GET /api/members': {
    allowed: ADMINS,
    isolated: ['otherOrganization'],
    build: ({ admin }) => postInvitation(admin).then(() => ({})),
  },
  'POST /api/members/{id}': {
    allowed: ADMINS,
    build: ({ technician, vanId }) => ({
      params: { id: technician.id },
      body: { display_name: 'Tess', role: 'manager', is_admin: true, remove_location_ids: [vanId] },
    }),
  },
  'POST /api/invitations': {
    allowed: ADMINS,
    build: ({ vanId }) => ({
      body: {
        email: generateEmail(),
        display_name: 'Nia',
        role: 'technician',
        is_admin: false,
        location_ids: [vanId],
      },
    }),
  },
  'POST /api/invitations/{id}/resend': invitationRow,
  'POST /api/invitations/{id}/cancel': invitationRow,
};
