import { ROLES } from '@fti/domain/rows/organization';
import type { InvitationRequest, MemberDirectory, MemberUpdate } from '@fti/domain/wire/members';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { idListField, type FieldSchemas } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { requireAdmin, writeAsAdmin } from '../../infrastructure/http/require-admin';
import type { Services } from '../../infrastructure/services/services';
import { displayNameField, emailField } from './fields';
import { cancelInvitation, inviteMember, listInvitations, resendInvitation } from './invitations';
import { readDeviceSyncs, readMemberEmails, updateMember } from './members';

const invitationFields: FieldSchemas<InvitationRequest> = {
  email: emailField,
  display_name: displayNameField,
  role: Joi.valid(...ROLES),
  is_admin: Joi.boolean(),
  location_ids: idListField,
};

const memberUpdateFields: FieldSchemas<MemberUpdate> = {
  display_name: displayNameField.optional(),
  role: Joi.valid(...ROLES).optional(),
  is_admin: Joi.boolean().optional(),
  active: Joi.boolean().optional(),
  add_location_ids: idListField.optional(),
  remove_location_ids: idListField.optional(),
};

export function registerMemberRoutes(app: FastifyInstance, { database }: Services): void {
  app.get('/api/members', ({ user }) =>
    database.read(user, async (transaction): Promise<MemberDirectory> => {
      requireAdmin(transaction);
      return {
        emails_by_member_id: await readMemberEmails(transaction),
        invitations: await listInvitations(transaction),
        last_syncs_by_member_id: await readDeviceSyncs(transaction),
      };
    }),
  );

  app.post<IdRoute & { Body: MemberUpdate }>(
    '/api/members/:id',
    { schema: { params: idParamsSchema, body: Joi.object(memberUpdateFields) } },
    ({ user, params, body }) =>
      writeAsAdmin(database, user, (transaction) => updateMember(transaction, params.id, body)),
  );

  app.post<{ Body: InvitationRequest }>(
    '/api/invitations',
    { schema: { body: Joi.object(invitationFields) } },
    ({ user, body }) => writeAsAdmin(database, user, (transaction) => inviteMember(transaction, body)),
  );

  app.post<IdRoute>(
    '/api/invitations/:id/resend',
    { schema: { params: idParamsSchema } },
    ({ user, params }) =>
      writeAsAdmin(database, user, (transaction) => resendInvitation(transaction, params.id)),
  );

  app.post<IdRoute>(
    '/api/invitations/:id/cancel',
    { schema: { params: idParamsSchema } },
    ({ user, params }) =>
      writeAsAdmin(database, user, (transaction) => cancelInvitation(transaction, params.id)),
  );
}
