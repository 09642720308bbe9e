import { normalizeEmail, validateCode, validateNewPassword } from '@fti/domain/accounts/credentials';
import { CODE_SIGN_IN_PATHS, type CodeSignInRequest } from '@fti/domain/wire/session';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { createJobCaller } from '../../infrastructure/db/transaction';
import { codeField } from '../../infrastructure/http/fields';
import type { Services } from '../../infrastructure/services/services';
import { createInvalidCodeError, hashCode, type CodeTable } from './codes';
import { emailField, requireValidRequest, signInFields } from './fields';
import { acceptInvitation } from './invitations';
import { confirmPasswordReset, requestPasswordReset } from './password-resets';
import { hashPassword } from './passwords';
import { buildSessionResponse, refuseInactiveUser } from './session-response';
import type { Session } from './sessions';
import { countAttempt, getRequestSource, verifyWithThrottle } from './throttle';

const codeSignInSchema = Joi.object<CodeSignInRequest>({ ...signInFields, code: codeField });

interface CodeRoute<Row> {
  path: string;
  table: CodeTable;
  /** Deletes `row` and sets the password in one transaction. It throws if another request deleted it first. */
  consumeCode: (row: Row, passwordHash: string) => Promise<Session | undefined>;
}

async function findCodeRow<Row extends object>(
  { database, clock }: Services,
  table: CodeTable,
  body: CodeSignInRequest,
): Promise<Row | undefined> {
  const values = [normalizeEmail(body.email), await hashCode(body), clock.now().toISOString()];
  const [row] = await database.runAsOwner((connection) =>
    connection.query<Row>(
      `select * from ${table} where email = $1 and code_hash = $2 and expires_at > $3`,
      values,
    ),
  );
  return row;
}

function registerCodeSignIn<Row extends object>(
  app: FastifyInstance,
  services: Services,
  { path, table, consumeCode }: CodeRoute<Row>,
): void {
  app.post<{ Body: CodeSignInRequest }>(
    path,
    { schema: { body: codeSignInSchema } },
    async (request, reply) => {
      const { body } = request;
      requireValidRequest(validateCode(body.code) ?? validateNewPassword(body.password, body.email));
      const row = await verifyWithThrottle(
        services,
        { action: 'enter_code', email: body.email, source: getRequestSource(request) },
        () => findCodeRow<Row>(services, table, body),
      );
      if (!row) throw createInvalidCodeError();
      const session = await consumeCode(row, await hashPassword(body.password));
      if (!session) return refuseInactiveUser(services, reply, body.email);
      return buildSessionResponse(services, reply, session, body.token_delivery);
    },
  );
}

export function registerCodeRoutes(app: FastifyInstance, services: Services): void {
  const { database, clock } = services;

  registerCodeSignIn<{ org_id: string; mail_id: string }>(app, services, {
    path: CODE_SIGN_IN_PATHS.invitation,
    table: 'invitations',
    consumeCode: ({ org_id, mail_id }, passwordHash) =>
      database.write(createJobCaller(org_id), (transaction) =>
        acceptInvitation(transaction, mail_id, passwordHash),
      ),
  });

  registerCodeSignIn<{ email: string; mail_id: string }>(app, services, {
    path: CODE_SIGN_IN_PATHS.passwordReset,
    table: 'password_resets',
    consumeCode: (reset, passwordHash) =>
      database.runAsOwner((connection) =>
        confirmPasswordReset(connection, reset, passwordHash, clock.now().toISOString()),
      ),
  });

  app.post<{ Body: { email: string } }>(
    '/api/password-resets',
    { schema: { body: Joi.object({ email: emailField }) } },
    async (request) => {
      const { email } = request.body;
      const source = getRequestSource(request);
      await database.runAsOwner(async (connection) => {
        await countAttempt(connection, { action: 'request_reset', email, source }, clock.now().toISOString());
        await requestPasswordReset(connection, email);
      });
      return {};
    },
  );
}
