import type { BillingTarget } from '@fti/domain/rows/billing';
import type { BillingDetail, UnbilledLine } from '@fti/domain/wire/billing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { toServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';

const PATH = '/api/billing/detail';

export function toTargetQuery({
  job_number,
  property_id,
}: BillingTarget): Record<string, string | undefined> {
  return { job_number: job_number ?? undefined, property_id: property_id ?? undefined };
}

export function listShownLines({ unbilled_lines }: BillingDetail): UnbilledLine[] {
  return unbilled_lines.filter(({ qty }) => qty !== 0);
}

function serializeLines(detail: BillingDetail): string {
  return JSON.stringify(
    listShownLines(detail).map(({ product_id, qty, unit_price }) => [product_id, qty, unit_price]),
  );
}

function serializeMarks({ bills, settings }: BillingDetail): string {
  return JSON.stringify([settings, bills.map(({ id, undone_at }) => [id, undone_at])]);
}

interface JobDetailQuery extends ServerQuery<BillingDetail> {
  /** Set while the server has other unbilled lines than `data`. */
  showLatest: (() => void) | undefined;
}

/**
 * A manager may be typing the lines into an invoice, so a late sync must not change them unnoticed. They stay as they
 * were until the manager asks, or someone changes the job's bills or the markup.
 */
export function useJobDetail(target: BillingTarget): JobDetailQuery {
  const { api } = useClient();
  const query = toTargetQuery(target);
  const result = useQuery({
    queryKey: [PATH, query],
    queryFn: () => api.request<BillingDetail>(PATH, { query }),
    // A cached copy would be the first that the manager sees.
    gcTime: 0,
  });
  const latest = result.data;
  const [shown, setShown] = useState<BillingDetail>();
  const isHeld =
    latest !== undefined &&
    shown !== undefined &&
    listShownLines(shown).length > 0 &&
    serializeMarks(shown) === serializeMarks(latest) &&
    serializeLines(shown) !== serializeLines(latest);
  if (!isHeld && shown !== latest) setShown(latest);
  return {
    ...toServerQuery(result),
    data: isHeld ? shown : latest,
    showLatest: isHeld ? () => setShown(latest) : undefined,
  };
}
