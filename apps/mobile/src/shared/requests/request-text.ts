import type { Actor } from '@fti/domain/decision/context';
import type { PartRequest, RequestStage } from '@fti/domain/orders/part-requests';
import { createLookup } from '@fti/domain/primitives/lookup';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { describeProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { UNKNOWN_STATUS_BADGE, type BadgeProps } from '@/ui/badge';

export const getStageBadge = createLookup<RequestStage, BadgeProps>(
  {
    asked: { label: 'Asked' },
    approved: { label: 'Approved', tone: 'accent' },
    on_the_way: { label: 'On the way', tone: 'accent' },
    arrived: { label: 'Arrived', tone: 'success' },
    declined: { label: 'Declined', tone: 'danger' },
    cancelled: { label: 'Cancelled' },
  },
  UNKNOWN_STATUS_BADGE,
);

/** For example "2 × Run capacitor" or "25 ft × PEX pipe". */
export function describePartQuantity(rows: RowReader, productId: string, quantity: number): string {
  return `${appendUnit(rows, productId, formatQuantity(quantity))} × ${describeProduct(rows, productId)}`;
}

export function describeRequestedPart(rows: RowReader, { productId, qty }: PartRequest): string {
  return describePartQuantity(rows, productId, qty);
}

/** A manager's device holds every location. */
export function describeNoStock({ role }: Actor): string {
  return role === 'manager' ? 'None in any location' : 'None in your locations';
}

export function buildRequestHref(
  productId: string,
  { locationId, qty, jobNumber }: { locationId?: string; qty?: number; jobNumber?: string | null } = {},
): string {
  const locationQuery = locationId ? `&location=${locationId}` : '';
  const jobQuery = jobNumber ? `&job=${encodeURIComponent(jobNumber)}` : '';
  return `/requests/new?product=${productId}${locationQuery}${jobQuery}${qty ? `&qty=${qty}` : ''}`;
}
