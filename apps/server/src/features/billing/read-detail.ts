import type { BillingTarget } from '@fti/domain/rows/billing';
import type { BillingDetail, JobIssue } from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildMergeQuery } from '../history/merges';
import { PROPERTY_NAMES_SQL, TARGET_JOINS } from './list-query';
import { buildTargetCondition } from './priced-lines';
import { readTargetParts, readUnbilledLines } from './read-job-parts';
import { readSettings } from './read-unbilled';

/** How many bills and issues a detail lists. Only a property can have more. */
const MAX_RECORD_COUNT = 200;

type Header = Pick<BillingDetail, 'property_id' | 'property_label' | 'address_text' | 'visits'>;

async function readHeader(
  transaction: Transaction,
  { job_number, property_id }: BillingTarget,
): Promise<Header> {
  const [header] = await transaction.query<Header>(
    `with ${buildMergeQuery('properties')}
     select properties.id as property_id, ${PROPERTY_NAMES_SQL}, coalesce(visits, '[]') as visits
     from (select $1::text as job_number, $2::uuid as property_id) target ${TARGET_JOINS}
     where jobs.id is not null or properties.id is not null`,
    [job_number, property_id],
  );
  if (!header) throw new HttpError(404, 'not_found', 'That job was not found');
  return header;
}

export async function readBillingDetail(
  transaction: Transaction,
  target: BillingTarget,
): Promise<BillingDetail> {
  const header = await readHeader(transaction, target);
  const parameters = new QueryParameters();
  const conditionSql = await buildTargetCondition(transaction, target, parameters);
  const unbilled_lines = await readUnbilledLines(transaction, target);
  const receipts = await transaction.query<{ id: string }>(
    `select id from receipts where status <> 'accepted' and ${conditionSql} order by uploaded_at, id`,
    parameters.values,
  );
  return {
    ...header,
    target,
    version: transaction.version,
    settings: await readSettings(transaction),
    unbilled_lines,
    parts: await readTargetParts(transaction, target, unbilled_lines),
    bills: await transaction.query<BillingDetail['bills'][number]>(
      `select id, job_number, property_id, invoice_number, lines, member_id, billed_at, undone_by, undone_at
       from (select * from bills where ${conditionSql} offset 0) bill
       order by billed_at desc, version desc limit ${MAX_RECORD_COUNT}`,
      parameters.values,
    ),
    issues: await transaction.query<JobIssue>(
      `select id, member_id, occurred_at, property_id, lacks_serial_numbers, undone_at from issues where ${conditionSql}
       order by occurred_at desc, id limit ${MAX_RECORD_COUNT}`,
      parameters.values,
    ),
    unaccepted_receipt_ids: receipts.map(({ id }) => id),
  };
}
