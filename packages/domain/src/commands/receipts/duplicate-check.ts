import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import {
  buildFingerprint,
  extractFeatures,
  findCandidateFingerprints,
  matchDuplicates,
  type FingerprintedLine,
} from '../../receipts/fingerprint';
import type { DuplicateMatch, Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';

export const DUPLICATE_ANSWERS = ['same', 'separate'] as const;
export type DuplicateAnswer = (typeof DUPLICATE_ANSWERS)[number];

/** It lacks the other receipt's id and time when only a rejection has told the device of it. */
export type DuplicateQuestion = Partial<DuplicateMatch> & Pick<DuplicateMatch, 'is_same_photo'>;

const SAME_PHOTO_MESSAGE = 'This photo was already accepted as another receipt, so nothing was added';
const NO_ORIGINAL_MESSAGE = 'The other copy of this receipt added no parts, so this one has to add them';

/** A rejection tells a device what the server knows about receipts that the device cannot see. */
function findOpenRejectionReason(rows: RowReader, receiptId: string): string | null | undefined {
  return rows
    .findRows('command_results', { status: 'rejected' })
    .find((result) => result.resolved_at === null && result.command_json?.includes(receiptId))?.reason;
}

/**
 * "Is this the same receipt?" Returns what the review of `receipt` has to ask about, given the `rows` of a device.
 * `receipt` has the reviewed vendor, and `lines` are the reviewed lines.
 */
export function findDuplicateQuestion(
  rows: RowReader,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
): DuplicateQuestion | undefined {
  const acceptedFingerprints = rows
    .findRows('receipts', { status: 'accepted' })
    .map((other) => buildFingerprint(rows, other));
  const [acceptedMatch] = matchDuplicates(extractFeatures(receipt, lines), acceptedFingerprints);
  if (acceptedMatch) return acceptedMatch;
  const rejectionReason = findOpenRejectionReason(rows, receipt.id);
  if (rejectionReason === SAME_PHOTO_MESSAGE) return { is_same_photo: true };
  if (rejectionReason === NO_ORIGINAL_MESSAGE || receipt.duplicate_of === null) return undefined;
  const original = rows.getRow('receipts', receipt.duplicate_of.receipt_id);
  return original && buildFingerprint(rows, original).state === 'ignored' ? undefined : receipt.duplicate_of;
}

/** Keeps two copies from each being dismissed in favour of the other. */
export function requireOriginal(
  { rows, isPrediction }: CommandContext,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
): void {
  const original =
    receipt.duplicate_of && rows.getRow('receipt_fingerprints', receipt.duplicate_of.receipt_id);
  if (isPrediction || original?.state !== 'ignored') return;
  const features = extractFeatures(receipt, lines);
  if (matchDuplicates(features, findCandidateFingerprints(rows, features)).length === 0) {
    throw new Rejection('conflict', NO_ORIGINAL_MESSAGE);
  }
}

/** Compares a receipt that adds parts with the organization's others. Unless `isSeparate`, it rejects or flags a match. */
export function checkDuplicates(
  { rows }: CommandContext,
  receipt: Receipt,
  lines: readonly FingerprintedLine[],
  isSeparate: boolean,
): Pick<Receipt, 'flags' | 'separate_ids'> {
  const features = extractFeatures(receipt, lines);
  const candidates = findCandidateFingerprints(rows, features);
  if (isSeparate) {
    return {
      flags: [],
      separate_ids: matchDuplicates(features, candidates).map((match) => match.receipt_id),
    };
  }
  const [match] = matchDuplicates(
    features,
    candidates.filter(({ state }) => state === 'posted'),
  );
  if (match?.is_same_photo) throw new Rejection('conflict', SAME_PHOTO_MESSAGE);
  return { flags: match ? [{ kind: 'receipt', other_id: match.receipt_id }] : [], separate_ids: [] };
}
