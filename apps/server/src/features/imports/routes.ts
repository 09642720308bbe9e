import { cleanText } from '@fti/domain/imports/cells';
import type { ImportKind } from '@fti/domain/wire/import-fields';
import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_FILE_BYTES, type ImportOptions } from '@fti/domain/wire/imports';
import { errorCodes } from 'fastify';
import Joi from 'joi';
import { createTextField, idField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { idParamsSchema, type IdRoute } from '../../infrastructure/http/id-route';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { sendSpreadsheet } from '../../infrastructure/spreadsheets/download';
import { confirmDraft, createDraft, createUndoDraft, updateDraft } from './drafts';
import { listImports, requireImport, toImportState } from './import-rows';
import { warmPreviewProcess } from './preview/run-preview';
import { buildProblemReport } from './problem-report';
import { importKindField, importOptionsSchema } from './schemas';

const MAX_FILE_NAME_LENGTH = 255;
const PREVIEW_CONFIG = { rateLimit: { max: 60, timeWindow: '1 minute' } };

const registerUploadRoute: RouteGroup = (app, services) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error) => {
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    throw isTooLarge ? new HttpError(413, 'file_too_large', FILE_TOO_LARGE_MESSAGE) : error;
  });
  app.post<{ Querystring: { kind: ImportKind; file_name: string }; Body: Buffer | undefined }>(
    '/api/imports',
    {
      bodyLimit: MAX_IMPORT_FILE_BYTES,
      config: PREVIEW_CONFIG,
      schema: {
        querystring: Joi.object({ kind: importKindField, file_name: createTextField(MAX_FILE_NAME_LENGTH) }),
      },
    },
    async ({ user, query, body = Buffer.alloc(0) }) => {
      const file = { name: cleanText(query.file_name), bytes: body };
      return toImportState(await createDraft(services, user, file, { kind: query.kind }));
    },
  );
};

const registerDraftRoutes: RouteGroup = (app, services) => {
  app.post<IdRoute & { Body: ImportOptions }>(
    '/api/imports/:id/preview',
    { config: PREVIEW_CONFIG, schema: { params: idParamsSchema, body: importOptionsSchema } },
    async ({ user, params, body }) => toImportState(await updateDraft(services, user, params.id, body)),
  );

  app.post<IdRoute & { Body: { plan_id: string } }>(
    '/api/imports/:id/confirm',
    { schema: { params: idParamsSchema, body: Joi.object({ plan_id: idField }) } },
    async ({ user, params, body }) =>
      toImportState(await confirmDraft(services, user, params.id, body.plan_id)),
  );

  app.post<IdRoute>(
    '/api/imports/:id/undo',
    { config: PREVIEW_CONFIG, schema: { params: idParamsSchema } },
    async ({ user, params }) => toImportState(await createUndoDraft(services, user, params.id)),
  );
};

const registerReadRoutes: RouteGroup = (app, { database, config }) => {
  const routeOptions = { schema: { params: idParamsSchema } };

  app.get('/api/imports', ({ user }) => {
    // The Import screen reads this list when it opens, so an upload is likely to follow.
    warmPreviewProcess();
    return database.read(user, listImports);
  });

  app.get<IdRoute>('/api/imports/:id', routeOptions, async ({ user, params }) =>
    toImportState(await database.read(user, (transaction) => requireImport(transaction, params.id))),
  );

  app.get<IdRoute>('/api/imports/:id/problems', routeOptions, async ({ user, params }, reply) => {
    const row = await database.read(user, (transaction) => requireImport(transaction, params.id));
    await sendSpreadsheet(reply, {
      title: 'Import problems',
      format: 'csv',
      ...buildProblemReport(config.dataDirectory, row),
    });
  });
};

export const registerImportRoutes: RouteGroup = async (app, services) => {
  // Each group has a scope of its own, so the upload's body parser applies to no other route.
  for (const registerRoutes of [registerUploadRoute, registerDraftRoutes, registerReadRoutes]) {
    await app.register(async (scope) => {
      scope.addHook('onRequest', createManagerHook(services.database));
      await registerRoutes(scope, services);
    });
  }
};
