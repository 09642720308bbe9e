import type { ImportState, ImportSummary } from '@fti/domain/wire/imports';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';

const RECENT_IMPORT_COUNT = 5;

export interface ImportRow extends Omit<ImportState, 'progress'> {
  member_id: string;
  step_count: number;
  applied_step_count: number;
}

export function toImportState(row: ImportRow): ImportState {
  const {
    id,
    file_name,
    status,
    updated_at,
    plan_id,
    preview,
    rejections,
    rejection_count,
    failure_message,
  } = row;
  const progress = row.applied_step_count / Math.max(row.step_count, 1);
  return {
    id,
    file_name,
    status,
    updated_at,
    plan_id,
    preview,
    progress,
    rejections,
    rejection_count,
    failure_message,
  };
}

export async function findImport(transaction: Transaction, importId: string): Promise<ImportRow | undefined> {
  const [row] = await transaction.query<ImportRow>('select * from imports where id = $1', [importId]);
  return row;
}

export function createImportNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'That import is no longer available. Choose the file again.');
}

export async function requireImport(transaction: Transaction, importId: string): Promise<ImportRow> {
  const row = await findImport(transaction, importId);
  if (!row) throw createImportNotFoundError();
  return row;
}

export function listRecentImports(transaction: Transaction): Promise<ImportSummary[]> {
  return transaction.query(
    'select id, file_name, status, updated_at from imports order by updated_at desc limit $1',
    [RECENT_IMPORT_COUNT],
  );
}
