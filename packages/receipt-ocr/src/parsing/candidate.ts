import type { Pricing } from './pricing';
import type { Row, Token } from './tokens';

/** How far a candidate departs from the plain reading of its row. */
export const PENALTY = { none: 0, slight: 0.2, plausible: 1, unlikely: 3 } as const;

interface BaseCandidate {
  row: Row;
  /** What the row adds to the subtotal. */
  cents: number;
  penalty: number;
}

export interface ItemCandidate extends BaseCandidate {
  kind: 'item';
  /** The row's tokens left of the amount. */
  labelTokens: Token[];
  pricing: Pricing | undefined;
}

export interface NonItemCandidate extends BaseCandidate {
  kind: 'discount' | 'void' | 'charge' | 'ignored';
}

/** One possible meaning of a printed row. */
export type Candidate = ItemCandidate | NonItemCandidate;

export function isItem(candidate: Candidate): candidate is ItemCandidate {
  return candidate.kind === 'item';
}

export function createIgnoredCandidate(row: Row, penalty: number): Candidate {
  return { kind: 'ignored', row, cents: 0, penalty };
}

export function createItemCandidate(
  row: Row,
  { cents, labelTokens }: Pick<ItemCandidate, 'cents' | 'labelTokens'>,
  penalty: number,
  pricing?: Pricing,
): ItemCandidate {
  return { kind: 'item', row, cents, penalty, labelTokens, pricing };
}
