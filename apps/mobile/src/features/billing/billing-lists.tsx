import { formatMoney } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { addDuration, formatDate } from '@fti/domain/primitives/time';
import { formatLocalDate } from '@fti/domain/reports/period';
import type { BillingTarget } from '@fti/domain/rows/billing';
import {
  UNBILLED_REMINDER_DAYS,
  type BillingPage,
  type BillSummary,
  type JobSummary,
  type PropertyNames,
  type UnbilledJob,
  type UnbilledPage,
} from '@fti/domain/wire/billing';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useNow } from '@/data/hooks/use-now';
import type { PagedServerQuery } from '@/data/hooks/use-server-query';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { QueryState } from '@/ui/query-state';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import type { VirtualListProps } from '@/ui/virtual-list-props';
import { describeInvoice, describeTarget, getTargetKey, NO_JOB_NUMBER } from './billing-text';
import { useBillingPages, type BillingPages } from './use-billing-pages';

export interface BillingListProps {
  q: string | undefined;
  selectedTarget: BillingTarget | undefined;
  onSelect: (target: BillingTarget) => void;
}

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'getKey' | 'renderItem' | 'empty' | 'header'
> {
  pages: PagedServerQuery<Item>;
  q: string | undefined;
}

function PagedList<Item>({ pages, q, empty, ...listProps }: PagedListProps<Item>): ReactNode {
  const { data, error, refetch, loadMore, isLoadingMore } = pages;
  if (!data) return <QueryState subject="jobs" error={error} onRetry={refetch} />;
  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Check the spelling, or look in the other lists."
    />
  );
  const footer = (
    <Column padding="md" gap="sm">
      <ErrorNotice message={error} />
      {loadMore && <Button label="Show more" variant="secondary" isBusy={isLoadingMore} onPress={loadMore} />}
    </Column>
  );
  return <VirtualList {...listProps} items={data} empty={q ? noMatchState : empty} footer={footer} />;
}

interface TargetRowProps extends Omit<BillingListProps, 'q'> {
  item: BillingTarget & PropertyNames;
  details?: string;
  price?: number;
  children?: ReactNode;
}

function TargetRow({ item, details, price, selectedTarget, onSelect, children }: TargetRowProps): ReactNode {
  const { currency } = useOrganization();
  const { job_number, property_id, property_label } = item;
  return (
    <ListRow
      title={describeTarget(item)}
      subtitle={[job_number === null ? NO_JOB_NUMBER : (property_label ?? 'No property'), details]
        .filter(Boolean)
        .join('\n')}
      trailing={price === undefined ? undefined : <Text variant="label">{formatMoney(price, currency)}</Text>}
      isSelected={selectedTarget !== undefined && getTargetKey(selectedTarget) === getTargetKey(item)}
      onPress={() => onSelect({ job_number, property_id })}
    >
      {children}
    </ListRow>
  );
}

export function UnbilledList({
  pages,
  header,
  q,
  ...rowProps
}: BillingListProps & { pages: BillingPages<UnbilledPage>; header: ReactElement }): ReactNode {
  const { currency } = useOrganization();
  const overdueTime = addDuration(useNow(), { days: -UNBILLED_REMINDER_DAYS });
  const renderJob = (job: UnbilledJob): ReactElement => (
    <TargetRow
      {...rowProps}
      item={job}
      price={job.price}
      details={joinDetails(formatCount(job.line_count, 'part'), `cost ${formatMoney(job.cost, currency)}`)}
    >
      {job.since <= overdueTime && <Badge label={`Since ${formatDate(job.since)}`} tone="warning" />}
      {job.price < 0 && <Badge label="Customer credit" tone="accent" />}
      {job.price >= 0 && job.was_billed && <Badge label="Changed since billed" tone="accent" />}
      {job.unpriced_line_count > 0 && (
        <Badge label={`${job.unpriced_line_count} with no price`} tone="warning" />
      )}
    </TargetRow>
  );
  const empty = (
    <EmptyState
      icon={CircleCheck}
      title="Nothing to bill"
      message="Parts appear here when they are issued: under their job, or without a job number under their property."
    />
  );
  return (
    <PagedList
      pages={pages}
      q={q}
      header={header}
      getKey={getTargetKey}
      renderItem={renderJob}
      empty={empty}
    />
  );
}

export function BillList({ q, ...rowProps }: BillingListProps): ReactNode {
  const getKey = (bill: BillSummary): string => bill.id;
  const pages = useBillingPages<BillingPage<BillSummary>>('bills', { q }, getKey);
  const renderBill = (bill: BillSummary): ReactElement => (
    <TargetRow
      {...rowProps}
      item={bill}
      price={bill.price}
      details={joinDetails(describeInvoice(bill.invoice_number), formatDate(bill.billed_at))}
    >
      {bill.undone_at !== null && <Badge label="Undone" />}
    </TargetRow>
  );
  const empty = (
    <EmptyState
      icon={FileCheck}
      title="Nothing billed yet"
      message="Jobs appear here once you mark them billed."
    />
  );
  return <PagedList pages={pages} q={q} getKey={getKey} renderItem={renderBill} empty={empty} />;
}

export function JobList({ q, ...rowProps }: BillingListProps): ReactNode {
  const getKey = (job: JobSummary): string => job.job_number;
  const pages = useBillingPages<BillingPage<JobSummary>>('jobs', { q }, getKey);
  const renderJob = (job: JobSummary): ReactElement => (
    <TargetRow
      {...rowProps}
      item={{ ...job, property_id: null }}
      details={joinDetails(job.date && formatLocalDate(job.date), !job.has_parts && 'No parts')}
    />
  );
  const empty = (
    <EmptyState
      icon={BriefcaseBusiness}
      title="No jobs yet"
      message="Import them from your dispatch system, or type a job number on an issue."
    />
  );
  return <PagedList pages={pages} q={q} getKey={getKey} renderItem={renderJob} empty={empty} />;
}
