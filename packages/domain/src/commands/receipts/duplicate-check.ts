import type { CommandContext } from '../../decision/context';
import { findAccessibleRow } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import {
  buildFingerprint,
  extractFeatures,
  findCandidateFingerprints,
  findDuplicate,
  matchDuplicates,
  putReceipt,
  type FingerprintedLine,
} from '../../receipts/fingerprint';
import type { DuplicateMatch, Receipt } from '../../rows/receipts';
import type { RowOverlay } from '../../rows/row-overlay';
import type { RowReader } from '../../rows/row-store';

export const DUPLICATE_ANSWERS = ['same', 'separate'] as const;
export type DuplicateAnswer = (typeof DUPLICATE_ANSWERS)[number];

const SAME_PHOTO_MESSAGE = 'This photo was already accepted as another receipt, so nothing was added';
const NO_ORIGINAL_MESSAGE = 'The other copy of this receipt added no parts, so this one has to add them';

/**
 * "Is this the same receipt?" Returns what the review of `receipt` has to ask about, given the `rows` of a device.
 * `receipt` has the reviewed vendor, and `lines` are the reviewed lines.
 */
export function findDuplicateQuestion(
  rows: RowReader,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
): DuplicateMatch | undefined {
  const acceptedFingerprints = rows
    .findRows('receipts', { status: 'accepted' })
    .map((other) => buildFingerprint(rows, other));
  const [acceptedMatch] = matchDuplicates(extractFeatures(receipt, lines), acceptedFingerprints);
  if (acceptedMatch) return acceptedMatch;
  if (receipt.duplicate_of === null) return undefined;
  const original = rows.getRow('receipts', receipt.duplicate_of.receipt_id);
  return original && buildFingerprint(rows, original).state === 'ignored' ? undefined : receipt.duplicate_of;
}

/** Stores the server's current match on a receipt, because its reviewer's device may not hold the other one. */
export function refreshDuplicateMatch(
  rows: RowOverlay,
  {
    receipt_id,
    vendor_text,
    lines,
  }: { receipt_id: string; vendor_text?: string | null; lines: readonly FingerprintedLine[] },
): void {
  const receipt = rows.getRow('receipts', receipt_id);
  if (!receipt) return;
  const reviewedReceipt = vendor_text === undefined ? receipt : { ...receipt, vendor_text };
  putReceipt(rows, { ...receipt, duplicate_of: findDuplicate(rows, reviewedReceipt, lines) ?? null });
}

/**
 * Keeps two copies from each being dismissed in favour of the other. Returns the copy that counts, if the actor's
 * rows include it.
 */
export function requireOriginal(
  { rows, isPrediction }: CommandContext,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
): Receipt | undefined {
  if (isPrediction) return undefined;
  const storedMatch = receipt.duplicate_of;
  const isStoredMatchValid =
    storedMatch && rows.getRow('receipt_fingerprints', storedMatch.receipt_id)?.state !== 'ignored';
  const match = isStoredMatchValid ? storedMatch : findDuplicate(rows, receipt, lines);
  if (!match) throw new Rejection('duplicate_receipt', NO_ORIGINAL_MESSAGE);
  return rows.getRow('receipts', match.receipt_id);
}

/** Compares a receipt that adds parts with the organization's others. Unless `isSeparate`, it rejects or flags a match. */
export function checkDuplicates(
  context: CommandContext,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
  isSeparate: boolean,
): Pick<Receipt, 'flags' | 'separate_ids'> {
  const features = extractFeatures(receipt, lines);
  const candidates = findCandidateFingerprints(context.rows, features);
  const [postedMatch] = matchDuplicates(
    features,
    candidates.filter(({ state }) => state === 'posted'),
  );
  if (postedMatch?.is_same_photo) {
    // Otherwise the answer was about a look-alike.
    const isKnownToReviewer =
      receipt.duplicate_of?.is_same_photo || findAccessibleRow(context, 'receipts', postedMatch.receipt_id);
    if (!isSeparate || !isKnownToReviewer) throw new Rejection('duplicate_receipt', SAME_PHOTO_MESSAGE);
  }
  if (isSeparate) {
    return {
      flags: [],
      separate_ids: matchDuplicates(features, candidates).map((match) => match.receipt_id),
    };
  }
  return {
    flags: postedMatch ? [{ kind: 'receipt', other_id: postedMatch.receipt_id }] : [],
    separate_ids: [],
  };
}
