import { addDuration } from '@fti/domain/primitives/time';
import { linkRefunds } from '@fti/domain/returns/refunds';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { createJobCaller, type Transaction } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';

/** The longest time between a credit and the acceptance of the document that prints it. */
const LINK_WINDOW_DAYS = 90;

async function readCandidateIds(
  transaction: Transaction,
): Promise<{ returnIds: string[]; receiptIds: string[] }> {
  const values = [addDuration(transaction.now, { days: -LINK_WINDOW_DAYS })];
  const readIds = async (sql: string): Promise<string[]> =>
    (await transaction.query<{ id: string }>(sql, values)).map(({ id }) => id);
  return {
    returnIds: await readIds(
      'select id from supplier_returns where settled_at is null or settled_at >= $1 order by occurred_at, id',
    ),
    receiptIds: await readIds(
      `select id from receipts
       where accepted_at >= $1 and (document_kind = 'credit_memo' or id in (select receipt_id from receipt_lines where qty < 0))
       order by accepted_at, id`,
    ),
  };
}

/** Enqueued by triggers when a credit is recorded, and when a credit memo or a refund receipt is accepted. */
export const linkRefundsJob: Job = {
  name: 'link_refunds',
  async run({ database }, payload) {
    const caller = createJobCaller((payload as { org_id: string }).org_id);
    const { returnIds, receiptIds } = await database.read(caller, readCandidateIds);
    await database.decideAndWrite(caller, (storedRows) => {
      const rows = new RowOverlay(storedRows);
      linkRefunds(
        rows,
        returnIds.flatMap((id) => rows.getRow('supplier_returns', id) ?? []),
        receiptIds.flatMap((id) => rows.getRow('receipts', id) ?? []),
      );
      return { result: undefined, changes: rows.changes };
    });
  },
};
