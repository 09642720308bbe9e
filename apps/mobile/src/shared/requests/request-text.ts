import type { Actor } from '@fti/domain/decision/context';
import type { RequestStage } from '@fti/domain/orders/part-requests';
import { REQUEST_STAGE_LABELS } from '@fti/domain/orders/request-descriptions';
import type { BadgeProps } from '@/ui/badge';

const STAGE_TONES: Partial<Record<RequestStage, BadgeProps['tone']>> = {
  approved: 'accent',
  on_the_way: 'accent',
  arrived: 'success',
  declined: 'danger',
};

export function getStageBadge(stage: RequestStage): BadgeProps {
  return { label: REQUEST_STAGE_LABELS[stage], tone: STAGE_TONES[stage] };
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
