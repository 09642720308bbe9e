import { joinDetails } from '@fti/domain/primitives/text';
import { REPORTS } from '@fti/domain/reports/definitions';
import type { ReportPreview } from '@fti/domain/wire/reports';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { DownloadAction } from '@/shared/download-action';
import { usePeriodPresets } from '@/shared/period/use-period-presets';
import { useReportPreview } from '@/shared/use-report-preview';
import { Divider } from '@/ui/layout';
import { QueryState } from '@/ui/query-state';
import { Screen } from '@/ui/screen';
import { ReportControls } from './report-controls';
import { ReportRows } from './report-rows';
import {
  describeDates,
  describeGrouping,
  describeSupplierFilter,
  parseReportView,
  type ReportParams,
} from './report-view';

export function ReportScreen(): ReactNode {
  const view = parseReportView(useLocalSearchParams<ReportParams>(), usePeriodPresets()['This month']);
  const { name } = view;
  const query = { ...view.query };
  const { data: preview, error, refetch } = useReportPreview<ReportPreview>(name, query);
  const locationName = useSnapshot().getRow('locations', query.location_id ?? '')?.name;
  const description = joinDetails(
    REPORTS[name].title,
    describeSupplierFilter(view),
    locationName,
    describeDates(view),
    describeGrouping(query.group_by),
  );
  return (
    <Screen
      title="Reports"
      layout="fill"
      isWide
      headerAction={<DownloadAction description={description} path={`/reports/${name}`} query={query} />}
    >
      <ReportControls view={view} onChange={(changes) => router.setParams(changes)} />
      <Divider />
      {preview ? (
        <ReportRows key={JSON.stringify(view)} view={view} preview={preview} />
      ) : (
        <QueryState subject="the report" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
