import { distance } from 'fastest-levenshtein';
import { groupByKey } from '../primitives/group-by-key';
import { calculateAmount } from '../primitives/money';
import { addDuration, compareTimestamps, getEarlierTimestamp, getLaterTimestamp } from '../primitives/time';
import type { DuplicateMatch, Receipt, ReceiptFingerprint, ReceiptLine } from '../rows/receipts';
import type { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';
import { normalizeWording } from './line-identity';
import { isMisreadDate, isPlausibleDate } from './misread-date';
import { getPurchasedQuantity, isAttachedDocument, listReceiptLines, sumLineAmounts } from './receipt';

/** The share of characters in which two readings of one text may differ. */
const MAX_MISREAD_SHARE = 0.25;
/** Without two equal printed dates, receipts that were sent further apart are taken for repeat purchases. */
const UNDATED_WINDOW_DAYS = 30;
const LOOKUP_WINDOW_DAYS = 365;

export type FingerprintedLine = Pick<ReceiptLine, 'description' | 'product_id' | 'qty' | 'unit_cost'>;
export type ReceiptFeatures = Omit<ReceiptFingerprint, 'state'>;

/** Values each unit of an unpriced document at 1, so that packing slips are compared by their quantities. */
function toComparableLines(lines: readonly FingerprintedLine[]): readonly FingerprintedLine[] {
  return lines.some(({ unit_cost }) => unit_cost !== 0)
    ? lines
    : lines.map((line) => ({ ...line, unit_cost: 1 }));
}

export function extractFeatures(
  receipt: Receipt,
  listedLines: readonly FingerprintedLine[],
): ReceiptFeatures {
  const lines = toComparableLines(listedLines);
  const { id, uploaded_at, photo_digest, document_kind, vendor_text, purchase_date, separate_ids } = receipt;
  return {
    id,
    uploaded_at,
    photo_digest,
    document_kind,
    vendor_text,
    purchase_date,
    separate_ids,
    total: receipt.total ? receipt.total.toFixed(2) : null,
    line_sum: lines.length > 0 ? sumLineAmounts(lines).toFixed(2) : null,
    lines: lines.map(({ description, product_id, qty, unit_cost }) => ({
      description,
      product_id,
      amount: calculateAmount(qty, unit_cost),
    })),
  };
}

function getFingerprintState(receipt: Receipt, lines: ReceiptLine[]): ReceiptFingerprint['state'] {
  if (lines.some((line) => getPurchasedQuantity(line) > 0)) return 'posted';
  if (isAttachedDocument(receipt) && receipt.invoice_status !== 'cancelled') return 'posted';
  return receipt.status === 'accepted' || receipt.duplicate_of !== null ? 'ignored' : 'pending';
}

export function buildFingerprint(rows: RowReader, receipt: Receipt): ReceiptFingerprint {
  const lines = listReceiptLines(rows, receipt);
  return { ...extractFeatures(receipt, lines), state: getFingerprintState(receipt, lines) };
}

/** Stores `receipt` with its fingerprint. Call it after writing its lines. */
export function putReceipt(rows: RowOverlay, receipt: Receipt): void {
  rows.putRow('receipts', receipt);
  rows.putRow('receipt_fingerprints', buildFingerprint(rows, receipt));
}

/** Allows for misread characters, and for a text that one photo cut short. */
function isSimilarText(leftText: string, rightText: string): boolean {
  const left = normalizeWording(leftText);
  const right = normalizeWording(rightText);
  const commonLength = Math.min(left.length, right.length);
  const lengthDifference = Math.abs(left.length - right.length);
  return distance(left, right) - lengthDifference <= commonLength * MAX_MISREAD_SHARE;
}

/** Whether at least half of the shorter list's lines are on the other receipt. */
function haveSimilarLines(left: ReceiptFeatures, right: ReceiptFeatures): boolean {
  const [fewerLines, moreLines] =
    left.lines.length <= right.lines.length ? [left.lines, right.lines] : [right.lines, left.lines];
  const sharedLines = fewerLines.filter(({ amount, product_id, description }) =>
    moreLines.some(
      (other) =>
        other.amount === amount &&
        ((product_id !== null && other.product_id === product_id) ||
          isSimilarText(description, other.description)),
    ),
  );
  return sharedLines.length * 2 >= fewerLines.length;
}

function getPlausibleDate({ purchase_date, uploaded_at }: ReceiptFeatures): string | null {
  return purchase_date !== null && isPlausibleDate(purchase_date, uploaded_at) ? purchase_date : null;
}

function haveCompatibleDates(left: ReceiptFeatures, right: ReceiptFeatures): boolean {
  if (left.purchase_date !== null && left.purchase_date === right.purchase_date) return true;
  const [leftDate, rightDate] = [left, right].map(getPlausibleDate);
  if (leftDate && rightDate && !isMisreadDate(leftDate, rightDate)) return false;
  const earlierTime = getEarlierTimestamp(left.uploaded_at, right.uploaded_at);
  return (
    getLaterTimestamp(left.uploaded_at, right.uploaded_at) <=
    addDuration(earlierTime, { days: UNDATED_WINDOW_DAYS })
  );
}

function haveEqualKey(
  left: ReceiptFeatures,
  right: ReceiptFeatures,
  key: 'photo_digest' | 'total' | 'line_sum',
): boolean {
  return left[key] !== null && left[key] === right[key];
}

/** A priced packing slip has the figures of its invoice. */
function areSlipAndInvoice(left: ReceiptFeatures, right: ReceiptFeatures): boolean {
  const kinds = [left.document_kind, right.document_kind];
  return kinds.includes('packing_slip') && kinds.includes('invoice');
}

/** Whether two readings may be of one paper. A vendor or lines that were not read contradict nothing. */
function isLookAlike(left: ReceiptFeatures, right: ReceiptFeatures): boolean {
  return (
    (haveEqualKey(left, right, 'total') || haveEqualKey(left, right, 'line_sum')) &&
    !areSlipAndInvoice(left, right) &&
    haveCompatibleDates(left, right) &&
    isSimilarText(left.vendor_text ?? '', right.vendor_text ?? '') &&
    haveSimilarLines(left, right)
  );
}

/** Returns the `candidates` that may be the same paper as `receipt`: identical photos first, then the latest. */
export function matchDuplicates(
  receipt: ReceiptFeatures,
  candidates: ReceiptFingerprint[],
): DuplicateMatch[] {
  return candidates
    .filter(
      (other) =>
        other.id !== receipt.id && other.state !== 'ignored' && !other.separate_ids.includes(receipt.id),
    )
    .filter((other) => haveEqualKey(receipt, other, 'photo_digest') || isLookAlike(receipt, other))
    .map((other) => ({
      receipt_id: other.id,
      uploaded_at: other.uploaded_at,
      is_same_photo: haveEqualKey(receipt, other, 'photo_digest'),
    }))
    .sort(
      (left, right) =>
        Number(right.is_same_photo) - Number(left.is_same_photo) ||
        compareTimestamps(right.uploaded_at, left.uploaded_at),
    );
}

/** Returns the organization's fingerprints that share a photo or an amount with `receipt`. A device holds none. */
export function findCandidateFingerprints(rows: RowReader, receipt: ReceiptFeatures): ReceiptFingerprint[] {
  const { photo_digest, total, line_sum } = receipt;
  const range = {
    column: 'uploaded_at',
    from: addDuration(receipt.uploaded_at, { days: -LOOKUP_WINDOW_DAYS }),
  } as const;
  const candidates = [
    photo_digest === null ? [] : rows.findRows('receipt_fingerprints', { photo_digest }),
    total === null ? [] : rows.findRows('receipt_fingerprints', { total }, range),
    line_sum === null ? [] : rows.findRows('receipt_fingerprints', { line_sum }, range),
  ];
  return groupByKey(candidates.flat(), ({ id }) => id).map(([fingerprint]) => fingerprint);
}

/** Returns the organization's receipt that is most likely the same paper as `receipt` with `lines`. */
export function findDuplicate(
  rows: RowReader,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
): DuplicateMatch | undefined {
  const features = extractFeatures(receipt, lines);
  return matchDuplicates(features, findCandidateFingerprints(rows, features))[0];
}
