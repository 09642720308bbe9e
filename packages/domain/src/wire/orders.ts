import type { Order, OrderLine } from '../rows/orders';

export interface OrderWithLines {
  order: Order;
  /** Without the removed lines. */
  lines: OrderLine[];
}

export interface PastOrderQuery {
  location_id?: string;
  /** The `next_before` of the previous page. */
  before?: string;
}

/** Closed and rejected orders, most recently closed first. */
export interface PastOrderPage {
  orders: OrderWithLines[];
  next_before: string | null;
}
