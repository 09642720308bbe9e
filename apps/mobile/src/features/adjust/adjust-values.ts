import type { AdjustPayload, AdjustReason } from '@fti/domain/commands/stock/adjust';
import { validateReasonNote } from '@fti/domain/decision/reason-note';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import { formatQuantity, validateQuantity } from '@fti/domain/primitives/quantity';

export type Direction = 'remove' | 'add';

export interface AdjustValues {
  direction: Direction;
  amount: number;
  reason: AdjustReason | null;
  note: string;
}

export const BLANK_ADJUST_VALUES: AdjustValues = { direction: 'remove', amount: 1, reason: null, note: '' };

export const REASONS_BY_DIRECTION: Record<Direction, AdjustReason[]> = {
  remove: ['damaged', 'lost', 'correction', 'other'],
  add: ['found', 'correction', 'other'],
};

/** A shortage's `foundQuantity` overrides `savedValues`, which may be an abandoned removal from the same bin. */
export function createAdjustValues(
  savedValues: AdjustValues | undefined,
  rejected: AdjustPayload | undefined,
  foundQuantity: number,
): AdjustValues {
  if (foundQuantity > 0) {
    const note = savedValues?.reason === 'found' ? savedValues.note : '';
    return { direction: 'add', amount: foundQuantity, reason: 'found', note };
  }
  if (savedValues) return savedValues;
  if (rejected) {
    const direction = rejected.qty_delta > 0 ? 'add' : 'remove';
    return {
      direction,
      amount: Math.abs(rejected.qty_delta),
      reason: rejected.reason,
      note: rejected.note ?? '',
    };
  }
  return BLANK_ADJUST_VALUES;
}

export function isBlankAdjustment({ direction, amount, reason, note }: AdjustValues): boolean {
  const blank = BLANK_ADJUST_VALUES;
  return (
    direction === blank.direction && amount === blank.amount && reason === blank.reason && note === blank.note
  );
}

export function getQuantityDelta({ direction, amount }: AdjustValues): number {
  return direction === 'add' ? amount : -amount;
}

/** Returns why the adjustment cannot be confirmed yet, or undefined. */
export function validateAdjustment(values: AdjustValues, availableQuantity: number): string | undefined {
  if (-getQuantityDelta(values) > availableQuantity) return describeShortage(availableQuantity);
  if (!values.reason || !REASONS_BY_DIRECTION[values.direction].includes(values.reason))
    return 'Choose a reason';
  return validateQuantity(values.amount, 'positive') ?? validateReasonNote(values.reason, values.note);
}

/** For example "1 as damaged". */
export function summarizeAdjustment({ amount, reason }: AdjustValues): string {
  if (reason === 'correction') return `${formatQuantity(amount)} as a correction`;
  return reason === null || reason === 'other'
    ? formatQuantity(amount)
    : `${formatQuantity(amount)} as ${reason}`;
}
