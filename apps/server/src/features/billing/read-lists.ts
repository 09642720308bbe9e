import type { BillingListQuery, BillingPage, BillSummary, JobSummary } from '@fti/domain/wire/billing';
import { QueryParameters } from '../../infrastructure/db/query-parameters';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildMergeQuery } from '../history/merges';
import { TARGET_JOINS } from './read-unbilled';
import {
  buildOffsetPage,
  buildPageClause,
  buildPropertyJoin,
  buildSearchCondition,
  PROPERTY_NAMES_SQL,
} from './search';

/** Newest first, with those that were undone. */
export async function readBillPage(
  transaction: Transaction,
  { q, before: offset = 0 }: BillingListQuery,
): Promise<BillingPage<BillSummary>> {
  const parameters = new QueryParameters();
  const rows = await transaction.query<BillSummary>(
    `with ${buildMergeQuery('properties')}
     select target.id, job_number, target.property_id, invoice_number, billed_at, undone_at, ${PROPERTY_NAMES_SQL},
       (select sum(amount) from jsonb_to_recordset(lines) line (amount numeric)) as price
     from bills target ${TARGET_JOINS}
     where ${buildSearchCondition(q, ['job_number', 'invoice_number'], parameters)}
     order by billed_at desc, target.id desc ${buildPageClause(offset, parameters)}`,
    parameters.values,
  );
  return buildOffsetPage(rows, offset);
}

/** Newest first. */
export async function readJobPage(
  transaction: Transaction,
  { q, before: offset = 0 }: BillingListQuery,
): Promise<BillingPage<JobSummary>> {
  const parameters = new QueryParameters();
  const rows = await transaction.query<JobSummary>(
    `with ${buildMergeQuery('properties')}
     select number as job_number, ${PROPERTY_NAMES_SQL}, parts_changed_at is not null as has_parts,
       (select max(date) from jsonb_to_recordset(visits) visit (date text)) as date
     from jobs ${buildPropertyJoin('jobs.property_id')}
     where ${buildSearchCondition(q, ['number'], parameters)}
     order by jobs.created_at desc, number desc ${buildPageClause(offset, parameters)}`,
    parameters.values,
  );
  return buildOffsetPage(rows, offset);
}
