import type { Order, OrderLine } from '../rows/orders';
import type { PurchaseOrder } from '../rows/purchasing';

export interface OrderWithLines {
  order: Order;
  /** Without the removed lines. */
  lines: OrderLine[];
}

export interface PastOrderQuery {
  location_id?: string;
  /** Searches the number, supplier, location and parts. */
  q?: string;
  /** The `next_before` of the previous page. */
  before?: string;
}

/** Closed and rejected orders, most recently closed first. */
export interface PastOrderPage {
  orders: OrderWithLines[];
  /** For a manager: those of `orders`, and those withdrawn in the page's period. Absent from an older server. */
  purchase_orders?: PurchaseOrder[];
  next_before: string | null;
}
