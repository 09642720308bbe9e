import type { Timestamp } from '../primitives/time';
import type { LineRequest } from './part-requests';

export type OrderStatus = 'proposed' | 'approved' | 'sent' | 'partially_received' | 'closed' | 'rejected';

export interface Order {
  id: string;
  location_id: string;
  source: 'restock_proposal' | 'external';
  status: OrderStatus;
  is_opening_stock: boolean;
  created_at: Timestamp;
  /** The supplier's name or order number, or the warehouse's name. */
  reference?: string | null;
  /** The purchase order that carries every line of this order. */
  purchase_order_id?: string | null;
  /** The warehouse that fills this order. It is then handed over, and never sent or received. */
  warehouse_id?: string | null;
  /** When the order joined the warehouse's pick list. Earlier orders get scarce stock first. */
  pick_listed_at?: Timestamp | null;
  approved_by: string | null;
  /** Null on a rejected order whose every line was removed. */
  rejected_by?: string | null;
  rejection_reason?: string | null;
  sent_at: Timestamp | null;
  /** When the order was closed or rejected. */
  closed_at: Timestamp | null;
}

/** The state of a bin for which a quantity to order was chosen, in the unit of `product_id`. */
export interface RestockBasis {
  product_id: string;
  /** The quantity on hand plus that on placed orders. */
  supply_qty: number;
  min_level: number;
  max_level: number | null;
}

export interface OrderLine {
  id: string;
  order_id: string;
  location_id: string;
  product_id: string;
  bin_id: string;
  /** Set once the line has followed a move or a merge. Read it with `getDeliveryBinId`. */
  original_bin_id?: string | null;
  /** In the product's stock unit, never in packs. */
  qty_ordered: number;
  qty_received: number;
  qty_written_off: number;
  write_off_reason: string | null;
  /**
   * The cost of one unit of `product_id`, frozen when the line is ordered, handed over or rejected. Until then it is
   * null. Read it with `getLineUnitCost`.
   */
  unit_cost: number | null;
  /** Set on a proposal's line. `findStaleLine` compares it with the bin. */
  basis?: RestockBasis | null;
  /**
   * Marks the bin's one open proposal line, which the database enforces. A line that a reversal reopens, or
   * that a merge moves to a bin which already has one, stays open without the mark.
   */
  reserves_bin?: boolean | null;
  /** Oldest first. Read them with `listRequestShares`. */
  requests?: LineRequest[] | null;
  /** A removed line stays as a tombstone, so the removal reaches every device. */
  removed: boolean;
  /** When the line was removed, or its order was closed or rejected. */
  closed_at: Timestamp | null;
}

/**
 * All that a warehouse's clerk may read of another location's order line. Database triggers maintain it, so no
 * decision on the server may depend on it.
 */
export interface PickLine {
  id: string;
  /** The warehouse. */
  location_id: string;
  order_id: string;
  order_line_id: string;
  /** The location that gets the parts. */
  recipient_id: string;
  recipient_name: string;
  product_id: string;
  /** What is left to hand over. It is 0 once the line has left the pick list. */
  qty: number;
  /** The part of `qty` that is needed today. */
  urgent_qty: number;
  /** The order's `pick_listed_at`. */
  listed_at: Timestamp;
  /** The Unix epoch once the line has left the pick list, so that devices drop it at their next pull. */
  expired_at: Timestamp | null;
}

export interface OrderTables {
  orders: Order;
  order_lines: OrderLine;
  pick_lines: PickLine;
}

export const ORDER_SYNC_RULES = {
  orders: { retentionColumn: 'closed_at' },
  order_lines: { retentionColumn: 'closed_at' },
  pick_lines: { retentionColumn: 'expired_at' },
} as const;
