import { formatMoney } from '@fti/domain/primitives/money';
import { REPORTS, type ReportName } from '@fti/domain/reports/definitions';
import type { ReportPreview } from '@fti/domain/wire/reports';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { StatisticStrip, type Statistic } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Text } from '@/ui/text';
import { useIsDesk } from '@/ui/theme';
import { listTotalMeasures } from './report-measures';

const MAX_STRIP_LENGTH = 5;

const EXPLANATIONS: Record<ReportName, string> = {
  usage: 'Parts issued, less parts put back, at their cost when issued.',
  'stock-value': "Stock at the end of the day, at that day's catalog costs.",
  losses: 'Adjustments and count variances, less what was reversed or later explained.',
  spend:
    "Orders received + receipts − credits = spent, before tax. An order's invoice counts once, under receipts. What is still on order is not spent yet.",
  purchases:
    'Parts accepted from receipts, less reversals, at the price paid before tax. Spend also covers orders.',
  reconciliation:
    'Opening plus each signed figure is closing. Lost is net of finds, and setup is opening stock entered. Cost changes are new catalog costs, and prices paid that differ from them.',
};

function splitStrips(statistics: Statistic[]): Statistic[][] {
  if (statistics.length <= MAX_STRIP_LENGTH) return [statistics];
  const firstLength = Math.ceil(statistics.length / 2);
  return [statistics.slice(0, firstLength), statistics.slice(firstLength)];
}

export function ReportTotals({ name, preview }: { name: ReportName; preview: ReportPreview }): ReactNode {
  const { currency } = useOrganization();
  const { rankingKey } = REPORTS[name];
  const statistics = listTotalMeasures(name, preview).map(({ key, label }): Statistic => ({
    label,
    value: formatMoney(preview.totals[key] ?? 0, currency),
    color: key === rankingKey ? 'accent' : undefined,
  }));
  return (
    <Column role="group" aria-label="Totals" padding="md" gap="sm">
      <RowGroup>
        {useIsDesk()
          ? splitStrips(
              statistics.length > 1
                ? statistics
                : [...statistics, { label: 'Rows', value: preview.row_count.toLocaleString() }],
            ).map((strip, index) => <StatisticStrip key={index} statistics={strip} />)
          : statistics.map(({ label, value }) => <DetailRow key={label} label={label} value={value} />)}
      </RowGroup>
      <Text variant="detail" color="muted">
        {EXPLANATIONS[name]}
      </Text>
      {preview.row_count > preview.rows.length && (
        <Notice
          tone="accent"
          title={`Showing the largest ${preview.rows.length.toLocaleString()} of ${preview.row_count.toLocaleString()} rows`}
          message="The totals and the download include every row."
        />
      )}
    </Column>
  );
}
