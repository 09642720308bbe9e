import type { InstallationFilter, InstallationPage } from '@fti/domain/wire/installations';
import { listInstalledParts, type InstalledPart } from '../queries/installations';
import { useSnapshot } from './use-client';
import { toPagedServerQuery, useServerPages, type PagedServerQuery } from './use-server-query';

export interface InstalledPartsResult {
  parts: InstalledPart[];
  /** Whether the server does not show this property to the member. */
  isHidden: boolean;
  query: PagedServerQuery<InstallationPage>;
}

/**
 * Returns the device's matching parts at once, and adds older ones and those of colleagues when the server replies.
 * Without a `filter`, it reads nothing.
 */
export function useInstalledParts(filter: InstallationFilter | undefined): InstalledPartsResult {
  const snapshot = useSnapshot();
  const result = useServerPages<InstallationPage>(
    '/api/installations',
    { ...filter },
    { enabled: filter !== undefined },
  );
  const pages = result.data?.pages;
  const installations = pages?.flatMap((page) => page.installations);
  return {
    parts: filter ? listInstalledParts(snapshot, filter, installations) : [],
    isHidden: pages?.[0]?.is_hidden ?? false,
    query: toPagedServerQuery(result, pages),
  };
}
