import { signAccessToken } from '@fti/server/features/accounts/authentication';
import { createSession } from '@fti/server/features/accounts/sessions';
import { findUserByEmail } from '@fti/server/features/accounts/users';
import { createEmptyOrganization } from '../../support/test-organization';

async function createToken({ app, clock, database }, email) {
  const session = await database.runAsOwner(async (connection) =>
    createSession(connection, await findUserByEmail(connection, email), clock.now().toISOString()),
  );
  return signAccessToken(app, clock, session.id, session.member);
}

/** Its members get real sessions without a password check, whose hashing would dominate hundreds of set-ups. */
export async function createSignedInOrganization(server, fields) {
  const organization = await createEmptyOrganization(server, fields);
  const { admin, manager, technician, otherTechnician } = organization;
  for (const member of [admin, manager, technician, otherTechnician])
    member.getToken = () => (member.token ??= createToken(server, member.email));
  return organization;
}
