import type { Span } from '../text-box';

/** In order of preference as the quantity of a line. */
export const QUANTITY_ROLES = ['shipped', 'quantity', 'ordered'] as const;
const FIGURE_ROLES = [...QUANTITY_ROLES, 'backordered', 'line', 'price', 'discount', 'amount'] as const;

export type ColumnRole = (typeof FIGURE_ROLES)[number] | 'unit' | 'code' | 'description' | 'other';

export interface Column extends Span {
  role: ColumnRole;
  /** The number of units that a price is for, where the heading states it. */
  priceBasis?: number;
  /** True for a description whose heading also names the item's code. */
  includesCode?: boolean;
  /** Where the column's text starts, once the items have shown it. */
  textLeft?: number;
}

export function isQuantityRole(role: ColumnRole): boolean {
  return (QUANTITY_ROLES as readonly ColumnRole[]).includes(role);
}

export function isFigureRole(role: ColumnRole): boolean {
  return (FIGURE_ROLES as readonly ColumnRole[]).includes(role);
}

/** True when `count` of `total` items are enough to make a pattern. */
export function isUsual(count: number, total: number): boolean {
  return count > 0 && count >= 0.6 * total;
}

export const LINE_NUMBER_PATTERN = /^\d{1,3}\.?$/;
