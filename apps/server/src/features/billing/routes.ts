import { getBillingTarget } from '@fti/domain/jobs/charges';
import { normalizeJobNumber } from '@fti/domain/jobs/job';
import type { BillingTarget } from '@fti/domain/rows/billing';
import {
  UNBILLED_SORTS,
  type BillingListQuery,
  type LineDownloadQuery,
  type TargetQuery,
  type UnbilledListQuery,
} from '@fti/domain/wire/billing';
import Joi from 'joi';
import type { Caller, Transaction } from '../../infrastructure/db/transaction';
import { codeField, idField, nameField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { sendSpreadsheet, spreadsheetFormatField } from '../../infrastructure/spreadsheets/download';
import { LINE_COLUMNS, readBillRows, readUnbilledRows } from './line-download';
import { readBillingDetail } from './read-detail';
import { readBillPage, readJobPage } from './read-lists';
import { readUnbilledPage } from './read-unbilled';

const MAX_OFFSET = 1_000_000;

const listSchema = Joi.object({
  q: nameField.optional(),
  before: Joi.number().integer().min(0).max(MAX_OFFSET).optional(),
});
const unbilledListSchema = listSchema.keys({ sort: Joi.valid(...UNBILLED_SORTS).optional() });
const targetSchema = Joi.object({ job_number: codeField.optional(), property_id: idField.optional() });
const downloadSchema = targetSchema.keys({
  q: nameField.optional(),
  bill_id: idField.optional(),
  version: Joi.number().integer().min(0).optional(),
  format: spreadsheetFormatField.optional(),
});

function parseTarget({ job_number, property_id }: TargetQuery): BillingTarget | undefined {
  return getBillingTarget({ job_number: normalizeJobNumber(job_number), property_id: property_id ?? null });
}

export const registerBillingRoutes: RouteGroup = (app, { database }) => {
  const onRequest = createManagerHook(database);
  // Reads wait without a connection, so searches of a long list cannot take the pool from technicians' syncs.
  const enqueueRead = createBoundedQueue({ maxRunning: 3, maxWaiting: 50 });

  function runRead<Result>(
    caller: Caller,
    read: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return enqueueRead(() => database.read(caller, read));
  }

  app.get<{ Querystring: UnbilledListQuery }>(
    '/api/billing/unbilled',
    { onRequest, schema: { querystring: unbilledListSchema } },
    ({ user, query }) => runRead(user, (transaction) => readUnbilledPage(transaction, query)),
  );
  app.get<{ Querystring: BillingListQuery }>(
    '/api/billing/bills',
    { onRequest, schema: { querystring: listSchema } },
    ({ user, query }) => runRead(user, (transaction) => readBillPage(transaction, query)),
  );
  app.get<{ Querystring: BillingListQuery }>(
    '/api/billing/jobs',
    { onRequest, schema: { querystring: listSchema } },
    ({ user, query }) => runRead(user, (transaction) => readJobPage(transaction, query)),
  );
  app.get<{ Querystring: TargetQuery }>(
    '/api/billing/detail',
    { onRequest, schema: { querystring: targetSchema } },
    ({ user, query }) => {
      const target = parseTarget(query);
      if (!target) throw new HttpError(400, 'invalid', 'Give a job_number or a property_id');
      return runRead(user, (transaction) => readBillingDetail(transaction, target));
    },
  );
  app.get<{ Querystring: LineDownloadQuery }>(
    '/api/billing/lines',
    { onRequest, schema: { querystring: downloadSchema } },
    async ({ user, query }, reply) => {
      const { bill_id, job_number = '', format = 'csv' } = query;
      const rows = await runRead(user, (transaction) =>
        bill_id
          ? readBillRows(transaction, bill_id)
          : readUnbilledRows(transaction, parseTarget(query), query),
      );
      const title = `${bill_id ? 'Billed' : 'To bill'} ${job_number}`;
      await sendSpreadsheet(reply, { title, format, columns: LINE_COLUMNS, rows });
    },
  );
};
