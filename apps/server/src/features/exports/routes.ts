import type { ImportKind } from '@fti/domain/wire/import-fields';
import type { SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import Joi from 'joi';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { sendSpreadsheet, spreadsheetFormatField } from '../../infrastructure/spreadsheets/download';
import { importKindField } from '../imports/schemas';
import { listExportColumns } from './columns';
import { readExportRows } from './read-rows';
import { TEMPLATE_ROWS } from './templates';

interface ExportRoute {
  Params: { kind: ImportKind };
  Querystring: { format: SpreadsheetFormat };
}

export const registerExportRoutes: RouteGroup = (app, { database }) => {
  const routeOptions = {
    onRequest: createManagerHook(database),
    config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
    schema: {
      params: Joi.object({ kind: importKindField }),
      querystring: Joi.object({ format: spreadsheetFormatField }),
    },
  };

  app.get<ExportRoute>(
    '/api/exports/:kind',
    routeOptions,
    ({ user, params: { kind }, query: { format } }, reply) =>
      sendSpreadsheet(reply, {
        title: kind,
        format,
        columns: listExportColumns(kind, format),
        rows: readExportRows(database, user, kind),
      }),
  );

  app.get<ExportRoute>(
    '/api/exports/:kind/template',
    routeOptions,
    ({ params: { kind }, query: { format } }, reply) =>
      sendSpreadsheet(reply, {
        title: `${kind} template`,
        format,
        columns: listExportColumns(kind, format),
        rows: TEMPLATE_ROWS[kind],
      }),
  );
};
