import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { toSerialKey } from '@fti/domain/serial-numbers/serial-entries';
import {
  MIN_SERIAL_QUERY_LENGTH,
  type Installation,
  type InstallationFilter,
  type InstallationPage,
} from '@fti/domain/wire/installations';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { buildPage } from '../../infrastructure/http/page';
import { readMergedIds } from '../history/merges';

export const INSTALLATION_PAGE_SIZE = 50;

export interface InstallationQuery extends InstallationFilter {
  /** The `next_before` of the previous page. */
  before?: string;
}

async function isPropertyHidden(transaction: Transaction, propertyId: string): Promise<boolean> {
  if (transaction.actor.role === 'manager') return false;
  const rows = await transaction.query('select where $1 = any (list_work_property_ids())', [propertyId]);
  return rows.length === 0;
}

function requireSerialKey(text: string): string {
  const key = toSerialKey(text);
  if (key.length >= MIN_SERIAL_QUERY_LENGTH) return key;
  throw new HttpError(400, 'invalid_request', `Enter at least ${MIN_SERIAL_QUERY_LENGTH} letters or digits`);
}

/** The function `list_installations` decides what a technician may see. */
export async function readInstallationPage(
  transaction: Transaction,
  { property_id, job_number, serial_number, missing, before }: InstallationQuery,
): Promise<InstallationPage> {
  const selectedRows = await transaction.query<Installation>(
    'select * from list_installations($1, $2, $3, $4, $5, $6)',
    [
      property_id === undefined ? null : await readMergedIds(transaction, 'properties', property_id),
      job_number === undefined ? null : (normalizeJobNumber(job_number) ?? ''),
      serial_number === undefined ? null : requireSerialKey(serial_number),
      missing === undefined ? null : true,
      before ?? null,
      INSTALLATION_PAGE_SIZE + 1,
    ],
  );
  const { rows, next_before } = buildPage(selectedRows, INSTALLATION_PAGE_SIZE);
  const is_hidden =
    property_id !== undefined && rows.length === 0 && (await isPropertyHidden(transaction, property_id));
  return { installations: rows, next_before, is_hidden };
}
