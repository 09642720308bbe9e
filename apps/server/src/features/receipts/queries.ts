import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { ReceiptDetail } from '@fti/domain/wire/receipts';
import type { Transaction } from '../../infrastructure/db/transaction';
import { HttpError } from '../../infrastructure/http/http-error';
import { readReceiptRows } from '../history/linked-rows';

export async function findReceipt(transaction: Transaction, receiptId: string): Promise<Receipt | undefined> {
  return (await transaction.query<Receipt>('select * from receipts where id = $1', [receiptId]))[0];
}

/** Row-level security makes a receipt outside the caller's locations look like an unknown one. */
export async function readReceiptDetail(transaction: Transaction, receiptId: string): Promise<ReceiptDetail> {
  const receipt = await findReceipt(transaction, receiptId);
  if (!receipt) throw new HttpError(404, 'not_found', 'That receipt was not found in your locations');
  const lines = await transaction.query<ReceiptLine>(
    'select * from receipt_lines where receipt_id = $1 and photo_id = $2 order by line_index',
    [receipt.id, receipt.photo_id],
  );
  return { receipt, lines, linked_rows: await readReceiptRows(transaction, receipt, lines) };
}
