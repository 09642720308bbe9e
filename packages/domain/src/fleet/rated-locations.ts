import { findLargestPenalty, type Penalties } from '../score/penalties';
import type { StockState } from './stock-totals';

/**
 * Whether a location's score says anything. An empty one that lost no points has 100 for doing nothing. One that
 * was emptied by its losses stays rated, or losing everything would raise the fleet's average.
 */
export function isRated(penalties: Penalties, { hasStock }: StockState): boolean {
  return hasStock || findLargestPenalty(penalties) !== undefined;
}
