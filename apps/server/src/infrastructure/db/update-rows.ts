import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { decideWithRows } from './row-loader';
import { writeRows } from './row-writer';
import type { WriteTransaction } from './transaction';

/** Runs the pure function `update`, writes the rows that it put, and returns its result. */
export async function updateRows<Result>(
  transaction: WriteTransaction,
  update: (rows: RowOverlay) => Result,
): Promise<Result> {
  const { decision } = await decideWithRows(transaction, (storedRows) => {
    const rows = new RowOverlay(storedRows);
    return { result: update(rows), changes: rows.changes };
  });
  await writeRows(transaction, decision.changes);
  return decision.result;
}
