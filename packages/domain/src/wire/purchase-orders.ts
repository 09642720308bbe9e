import type { OrderLine } from '../rows/orders';
import type { PurchaseOrder, PurchaseOrderLine } from '../rows/purchasing';

export const PURCHASE_ORDER_FORMATS = ['pdf', 'csv'] as const;
export type PurchaseOrderFormat = (typeof PURCHASE_ORDER_FORMATS)[number];

export type SettledQuantities = Pick<OrderLine, 'qty_received' | 'qty_written_off'>;

export interface PurchaseOrderSection {
  location_id: string;
  location_name: string;
  lines: PurchaseOrderLine[];
  subtotal: number;
}

export interface PurchaseOrderDetail {
  purchase_order: PurchaseOrder;
  /** One per location, by name. */
  sections: PurchaseOrderSection[];
  /** By printed line id, in the printed unit. Absent from an older server. */
  deliveries?: Record<string, SettledQuantities>;
}

/** Newest first. */
export interface PurchaseOrderPage {
  purchase_orders: PurchaseOrder[];
  /** The `before` parameter of the next page. */
  next_before: string | null;
}
