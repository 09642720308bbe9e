import { findDuplicate, putReceipt } from '@fti/domain/receipts/fingerprint';
import type { MatchedReading } from '@fti/domain/receipts/match-reading';
import { buildLineKeys, isAwaitingReading, UNPOSTED_LINE_FIELDS } from '@fti/domain/receipts/receipt';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { WriteTransaction } from '../../infrastructure/db/transaction';
import { updateRows } from '../../infrastructure/db/update-rows';
import type { ReferencedReading } from './match-reference';
import type { PhotoKey } from './photo-files';

export const MAX_READING_ATTEMPTS = 3;

/** Recording this marks the receipt as failed. */
export const EMPTY_READING: MatchedReading = { vendor_text: null, lines: [] };

/** Returns undefined once the photo has been read or retaken, or its receipt accepted. */
function findUnreadReceipt(rows: RowReader, key: PhotoKey): Receipt | undefined {
  const receipt = rows.getRow('receipts', key.receipt_id);
  return receipt?.photo_id === key.photo_id && isAwaitingReading(receipt) ? receipt : undefined;
}

/**
 * Returns the receipt whose attempt starts, or undefined when none should. Attempts are counted before
 * they run, so a photo that kills the worker also fails after `MAX_READING_ATTEMPTS`.
 */
export function startReadingAttempt(
  transaction: WriteTransaction,
  key: PhotoKey,
): Promise<Receipt | undefined> {
  return updateRows(transaction, (rows) => {
    const receipt = findUnreadReceipt(rows, key);
    if (!receipt) return undefined;
    if (receipt.reading_attempt_count >= MAX_READING_ATTEMPTS) {
      rows.putRow('receipts', { ...receipt, status: 'failed' });
      return undefined;
    }
    return rows.putRow('receipts', {
      ...receipt,
      status: 'parsing',
      reading_attempt_count: receipt.reading_attempt_count + 1,
      reading_updated_at: transaction.now,
    });
  });
}

/** Moves the receipt to `review`, or to `failed` when `reading` has no lines. A late reading is ignored. */
export function recordReading(
  transaction: WriteTransaction,
  key: PhotoKey,
  reading: ReferencedReading,
): Promise<void> {
  return updateRows(transaction, (rows) => {
    const receipt = findUnreadReceipt(rows, key);
    if (!receipt) return;
    const lines = reading.lines.map((line, index) =>
      rows.putRow('receipt_lines', {
        ...line,
        ...buildLineKeys(receipt, index),
        ...UNPOSTED_LINE_FIELDS,
        code: line.code ?? null,
        closed_at: null,
      }),
    );
    const readReceipt: Receipt = {
      ...receipt,
      status: lines.length > 0 ? 'review' : 'failed',
      document_kind: reading.document_kind ?? 'receipt',
      vendor_text: reading.vendor_text,
      invoice_number: reading.invoice_number ?? null,
      po_number: reading.po_number ?? null,
      printed_order: reading.printed_order ?? null,
      printed_job: reading.printed_job ?? null,
      purchase_date: reading.purchase_date ?? null,
      total: reading.total ?? null,
      subtotal: reading.subtotal ?? null,
    };
    putReceipt(rows, { ...readReceipt, duplicate_of: findDuplicate(rows, readReceipt, lines) ?? null });
  });
}
