import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { CompactPullResponse, PushRequest, PushResponse } from '@fti/domain/wire/sync';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { createTextField, idField, timestampField } from '../../infrastructure/http/fields';
import type { Services } from '../../infrastructure/services/services';
import { createCatalogPageReader } from './catalog-pages';
import { PULL_PAGE_SIZE } from './changed-rows';
import { commandSchemas } from './parse-command';
import { readPullPage, type PullQuery } from './pull';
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

const cursorField = createTextField(1000);
const limitField = Joi.number().integer().min(1).max(PULL_PAGE_SIZE).optional().prefs({ convert: true });

const catalogSchema = Joi.object({ since: cursorField, limit: limitField.default(PULL_PAGE_SIZE) });

const pullSchema = Joi.object({
  since: cursorField.optional().default(''),
  catalog: cursorField.optional(),
  limit: limitField,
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

  app.get<{ Querystring: PullQuery }>(
    '/sync/pull',
    { schema: { querystring: pullSchema } },
    ({ user, query }): Promise<CompactPullResponse> =>
      database.read(user, (transaction) => readPullPage(transaction, query)),
  );

  const readCatalogPage = createCatalogPageReader();
  app.get<{ Querystring: { since: string; limit: number } }>(
    '/sync/catalog',
    { schema: { querystring: catalogSchema }, compress: false },
    async ({ user, query, headers }, reply): Promise<Buffer> => {
      const body = await database.read(user, (transaction) =>
        readCatalogPage(transaction, query.since, query.limit),
      );
      reply.type('application/json');
      if (!headers['accept-encoding']?.includes('gzip')) return gunzipSync(body);
      reply.header('content-encoding', 'gzip');
      return body;
    },
  );
}
