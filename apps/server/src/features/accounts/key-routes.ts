import { toSingleLine } from '@fti/domain/accounts/members';
import { API_KEYS_PATH, type ApiKeyList } from '@fti/domain/wire/integrations';
import Joi from 'joi';
import { nameField } from '../../infrastructure/http/fields';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { requireAdmin, writeAsAdmin } from '../../infrastructure/http/require-admin';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { requireValidRequest } from './fields';

export const registerKeyRoutes: RouteGroup = (app, { database }) => {
  app.get(API_KEYS_PATH, ({ user }) =>
    database.read(user, async (transaction): Promise<ApiKeyList> => {
      requireAdmin(transaction);
      return { keys: await listApiKeys(transaction) };
    }),
  );

  app.post<{ Body: { name: string } }>(
    API_KEYS_PATH,
    { schema: { body: Joi.object({ name: nameField }) } },
    ({ user, body }) =>
      writeAsAdmin(database, user, (transaction) => {
        const name = toSingleLine(body.name);
        requireValidRequest(name === '' ? 'Enter a name for the key' : undefined);
        return createApiKey(transaction, name);
      }),
  );

  app.post<IdRoute>(
    `${API_KEYS_PATH}/:id/revoke`,
    { schema: { params: idParamsSchema } },
    ({ user, params }) => writeAsAdmin(database, user, (transaction) => revokeApiKey(transaction, params.id)),
  );
};
