import {
  IMPORT_LIMITS,
  type ImportState,
  type ImportSummary,
  type UndoState,
} from '@fti/domain/wire/imports';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';

const UNDO_SQL = `(
  select json_build_object('id', id, 'status', status, 'member_id', member_id, 'updated_at', updated_at,
    'left_count', (preview ->> 'problem_count')::integer + rejection_count)
  from imports undos where undos.undone_import_id = imports.id and status <> 'draft'
  order by status = 'failed', updated_at desc limit 1
) as undo`;

type StoredState<State> = Omit<State, 'progress'> & {
  member_id: string;
  step_count: number;
  applied_step_count: number;
  previous_undo_id: string | null;
};

export type UploadRow = StoredState<ImportState> & { undone_import_id: null };
export type ImportRow = UploadRow | StoredState<UndoState>;

export function toImportState(row: ImportRow): ImportState | UndoState {
  const { step_count, applied_step_count, ...state } = row;
  return { ...state, progress: applied_step_count / Math.max(step_count, 1) };
}

export async function findImport(transaction: Transaction, importId: string): Promise<ImportRow | undefined> {
  const [row] = await transaction.query<ImportRow>(
    `select id, member_id, file_name, status, updated_at, plan_id, preview, step_count, applied_step_count, rejections,
       rejection_count, failure_message, is_undoable, undone_import_id, previous_undo_id, ${UNDO_SQL}
     from imports where id = $1`,
    [importId],
  );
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

/** Like `requireImport`, but does not find an undo. */
export async function requireUpload(transaction: Transaction, importId: string): Promise<UploadRow> {
  const row = await requireImport(transaction, importId);
  if (row.undone_import_id !== null) throw createImportNotFoundError();
  return row;
}

/** Returns the caller's drafts and everybody's confirmed imports, latest first. */
export function listImports(transaction: Transaction): Promise<ImportSummary[]> {
  return transaction.query(
    `select id, member_id, file_name, status, updated_at, ${UNDO_SQL}
     from imports where undone_import_id is null order by updated_at desc limit $1`,
    [IMPORT_LIMITS.listedImports],
  );
}
