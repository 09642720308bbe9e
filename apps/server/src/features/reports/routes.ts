import { joinDetails } from '@fti/domain/primitives/text';
import { REPORT_NAMES, REPORTS, type ReportName } from '@fti/domain/reports/definitions';
import type { MovementFilter } from '@fti/domain/wire/history';
import type { ReportQuery } from '@fti/domain/wire/reports';
import { SPREADSHEET_FORMATS } from '@fti/domain/wire/spreadsheets';
import Joi from 'joi';
import type { Database } from '../../infrastructure/db/database';
import type { Caller } from '../../infrastructure/db/transaction';
import { localDateField, idField, nameField } from '../../infrastructure/http/fields';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { movementFilterSchema, periodSchema } from '../history/schemas';
import { readTimeZone } from '../history/time-zone';
import { listMovementColumns, listReportColumns } from './columns';
import { readMovementRows } from './read-movement-rows';
import { createReportReader } from './report-reader';
import { sendReport, type ReportFormat } from './send-report';

const formatField = Joi.valid('json', ...SPREADSHEET_FORMATS)
  .optional()
  .default('json');

function buildQuerySchema(name: ReportName): Joi.ObjectSchema {
  const { dimensions, isPointInTime } = REPORTS[name];
  return periodSchema.keys({
    from: isPointInTime ? localDateField.optional().default(Joi.ref('to')) : localDateField,
    to: localDateField,
    group_by: Joi.valid(...dimensions).optional(),
    location_id: idField.optional(),
    ...(dimensions.includes('supplier') && { supplier: nameField.optional() }),
  });
}

async function readLocationName(
  database: Database,
  caller: Caller,
  id: string | undefined,
): Promise<string | undefined> {
  if (id === undefined) return undefined;
  const [location] = await database.read(caller, (transaction) =>
    transaction.query<{ name: string }>('select name from locations where id = $1', [id]),
  );
  return location?.name;
}

function buildTitle(
  name: ReportName,
  { from, to, group_by }: ReportQuery,
  locationName: string | undefined,
): string {
  const { title, isPointInTime } = REPORTS[name];
  return joinDetails(
    title,
    locationName,
    group_by && `by ${group_by}`,
    isPointInTime ? to : `${from} to ${to}`,
  );
}

export const registerReportRoutes: RouteGroup = (app, { database }) => {
  const reader = createReportReader(database);
  const onRequest = createManagerHook(database);

  for (const name of REPORT_NAMES) {
    const querySchema = buildQuerySchema(name);
    app.get<{ Querystring: ReportQuery & { format: ReportFormat } }>(
      `/reports/${name}`,
      { onRequest, schema: { querystring: querySchema.keys({ format: formatField }) } },
      async ({ user, query }, reply) => {
        const locationName = await readLocationName(database, user, query.location_id);
        await sendReport(reply, {
          title: buildTitle(name, query, locationName),
          format: query.format,
          columns: listReportColumns(name, query.group_by, locationName),
          rows: reader.readRows(user, name, query),
        });
      },
    );
    app.get<{ Querystring: ReportQuery }>(
      `/api/report-previews/${name}`,
      { onRequest, schema: { querystring: querySchema } },
      ({ user, query }) => reader.readPreview(user, name, query),
    );
  }

  app.get<{ Querystring: MovementFilter }>(
    '/api/report-previews/movements',
    { onRequest, schema: { querystring: movementFilterSchema } },
    ({ user, query }) => reader.readMovementTotals(user, query),
  );
  app.get<{ Querystring: MovementFilter & { format: ReportFormat } }>(
    '/reports/movements',
    { onRequest, schema: { querystring: movementFilterSchema.keys({ format: formatField }) } },
    async ({ user, query }, reply) =>
      sendReport(reply, {
        title: joinDetails(
          'Movements',
          await readLocationName(database, user, query.location_id),
          query.from,
          query.to && `to ${query.to}`,
        ),
        format: query.format,
        columns: listMovementColumns(await database.read(user, readTimeZone)),
        rows: readMovementRows(database, user, query),
      }),
  );
};
