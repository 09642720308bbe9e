import { isAwaitingDelivery } from '@fti/domain/orders/delivery';
import type { Order } from '@fti/domain/rows/orders';
import { router } from 'expo-router';
import type { OrdersFrame } from '../orders-layout';

export type Stage = 'approve' | 'send' | 'delivery' | 'done';

export interface StageProps {
  frame: OrdersFrame;
  /** The stage's orders on the device that pass the filters, by location. */
  stageOrders: Order[];
  /** Those of `stageOrders` that match `query`. */
  orders: Order[];
  /** Trimmed. */
  query: string;
  /** Undefined means all locations. */
  locationId: string | undefined;
}

export function getStage(order: Order): Stage {
  if (order.closed_at !== null) return 'done';
  if (order.status === 'proposed') return 'approve';
  return isAwaitingDelivery(order) ? 'delivery' : 'send';
}

export function openStage(stage: string): void {
  router.setParams({ stage, order: undefined, purchase_order: undefined, only: undefined });
}
