import type { ReportName } from '@fti/domain/reports/definitions';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from '@/data/hooks/use-client';
import { toServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';

/** Reads the sums of a report while the screen is in front. */
export function useReportPreview<Preview>(
  name: ReportName | 'movements',
  query: Record<string, string | undefined>,
): ServerQuery<Preview> {
  const { api } = useClient();
  const result = useQuery({
    queryKey: ['report', name, query],
    queryFn: () => api.request<Preview>(`/api/report-previews/${name}`, { query }),
    // Every sync refreshes active queries, and a report is too expensive to refresh under another screen.
    enabled: useIsFocused(),
  });
  return toServerQuery(result);
}
