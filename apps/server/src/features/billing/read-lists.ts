import type { BillingListQuery, BillingPage, BillSummary, JobSummary } from '@fti/domain/wire/billing';
import type { Transaction } from '../../infrastructure/db/transaction';
import { buildMergeQuery } from '../history/merges';
import { buildPropertyJoin, readListPage, TARGET_JOINS, type ListDefinition } from './list-query';

const BILL_LIST: ListDefinition = {
  withSql: buildMergeQuery('properties'),
  source: 'bills',
  joinSql: TARGET_JOINS,
  searchedColumns: ['job_number', 'invoice_number'],
  orderSql: 'billed_at desc, target.id desc',
  selectSql: `target.id, job_number, target.property_id, invoice_number, billed_at, undone_at,
    (select sum(amount) from jsonb_to_recordset(lines) line (amount numeric)) as price`,
};

const JOB_LIST: ListDefinition = {
  withSql: buildMergeQuery('properties'),
  source: 'jobs',
  joinSql: buildPropertyJoin('target.property_id'),
  searchedColumns: ['number'],
  orderSql: 'target.created_at desc, number desc',
  selectSql: `number as job_number, parts_changed_at is not null as has_parts,
    (select max(date) from jsonb_to_recordset(visits) visit (date text)) as date`,
};

/** Newest first, with those that were undone. */
export function readBillPage(
  transaction: Transaction,
  query: BillingListQuery,
): Promise<BillingPage<BillSummary>> {
  return readListPage(transaction, BILL_LIST, query);
}

/** Newest first. */
export function readJobPage(
  transaction: Transaction,
  query: BillingListQuery,
): Promise<BillingPage<JobSummary>> {
  return readListPage(transaction, JOB_LIST, query);
}
