import { EXPORT_KINDS, IMPORT_KINDS, type ExportKind, type ImportKind } from '@fti/domain/wire/import-fields';
import type { SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import type { RouteShorthandOptions } from 'fastify';
import Joi from 'joi';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { sendSpreadsheet, spreadsheetFormatField } from '../../infrastructure/spreadsheets/download';
import { listExportColumns } from './columns';
import { readExportRows } from './read-rows';
import { TEMPLATE_ROWS } from './templates';

interface ExportRoute<Kind> {
  Params: { kind: Kind };
  Querystring: { format: SpreadsheetFormat };
}

export const registerExportRoutes: RouteGroup = (app, { database }) => {
  const buildRouteOptions = (kinds: readonly ImportKind[]): RouteShorthandOptions => ({
    onRequest: createManagerHook(database),
    config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
    schema: {
      params: Joi.object({ kind: Joi.string().valid(...kinds) }),
      querystring: Joi.object({ format: spreadsheetFormatField }),
    },
  });

  app.get<ExportRoute<ExportKind>>(
    '/api/exports/:kind',
    buildRouteOptions(EXPORT_KINDS),
    ({ user, params: { kind }, query: { format } }, reply) =>
      sendSpreadsheet(reply, {
        title: kind,
        format,
        columns: listExportColumns(kind, format),
        rows: readExportRows(database, user, kind),
      }),
  );

  app.get<ExportRoute<ImportKind>>(
    '/api/exports/:kind/template',
    buildRouteOptions(IMPORT_KINDS),
    ({ params: { kind }, query: { format } }, reply) =>
      sendSpreadsheet(reply, {
        title: `${kind} template`,
        format,
        columns: listExportColumns(kind, format),
        rows: TEMPLATE_ROWS[kind],
      }),
  );
};
