import { LIMITS } from '@fti/domain/primitives/limits';
import type { PullResponse, PushRequest, PushResponse } from '@fti/domain/wire/sync';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { createTextField, idField, timestampField } from '../../infrastructure/http/fields';
import type { Services } from '../../infrastructure/services/services';
import { PULL_PAGE_SIZE, type PageOptions } from './changed-rows';
import { commandSchemas } from './parse-command';
import { readPullPage } from './pull';
import { applyPush } from './push';

const pushSchema = Joi.object<PushRequest>({
  sent_at: timestampField,
  commands: Joi.array().max(LIMITS.commandsPerPush),
  previous_client_id: idField.optional(),
  interactive: Joi.boolean().optional(),
});

/** A push validates its commands one at a time, so their schemas are not in `pushSchema`. */
const documentedPushSchema = pushSchema.fork('commands', (commands) =>
  (commands as Joi.ArraySchema).items(Joi.alternatives(Array.from(commandSchemas.values())).optional()),
);

const pullSchema = Joi.object({
  since: createTextField(1000).optional().default(''),
  limit: Joi.number().integer().min(1).max(PULL_PAGE_SIZE).optional().prefs({ convert: true }),
  results_since: timestampField.optional(),
});

export function registerSyncRoutes(app: FastifyInstance, { database }: Services): void {
  app.post<{ Body: PushRequest }>(
    '/sync/push',
    { schema: { body: pushSchema, documentedBody: documentedPushSchema }, bodyLimit: LIMITS.pushBytes },
    async ({ user, log, body }): Promise<PushResponse> => ({
      results: await applyPush({ database, caller: user, log }, body),
    }),
  );

  app.get<{ Querystring: { since: string } & PageOptions }>(
    '/sync/pull',
    { schema: { querystring: pullSchema } },
    ({ user, query }): Promise<PullResponse> =>
      database.read(user, (transaction) => readPullPage(transaction, query.since, query)),
  );
}
