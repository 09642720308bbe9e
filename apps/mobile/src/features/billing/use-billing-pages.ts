import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { BillingPage } from '@fti/domain/wire/billing';
import { useEffect, useState } from 'react';
import { toPagedServerQuery, useServerPages, type PagedServerQuery } from '@/data/hooks/use-server-query';

const SEARCH_DELAY_MS = 250;

/** Returns `text` once typing has paused, or undefined when it is blank. */
export function useSearchQuery(text: string): string | undefined {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settledText.trim().slice(0, LIMITS.nameLength) || undefined;
}

export interface BillingPages<Page extends BillingPage<unknown>> extends PagedServerQuery<
  Page['rows'][number]
> {
  firstPage: Page | undefined;
}

/** A row that moves between the requests of two pages is listed once. */
export function useBillingPages<Page extends BillingPage<unknown>>(
  path: string,
  query: Record<string, string | undefined>,
  getKey: (row: Page['rows'][number]) => string,
): BillingPages<Page> {
  const result = useServerPages<Page>(`/api/billing/${path}`, query);
  const rows = result.data?.pages.flatMap((page): Page['rows'][number][] => page.rows);
  const distinctRows = rows && groupByKey(rows, getKey).map(([row]) => row);
  return { ...toPagedServerQuery(result, distinctRows), firstPage: result.data?.pages[0] };
}
