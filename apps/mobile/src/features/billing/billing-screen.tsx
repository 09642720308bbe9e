import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { getBillingTarget } from '@fti/domain/jobs/charges';
import type { BillingTarget } from '@fti/domain/rows/billing';
import type { UnbilledPage } from '@fti/domain/wire/billing';
import { router, useLocalSearchParams } from 'expo-router';
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { DownloadAction } from '@/shared/download-action';
import { buildJobHref } from '@/shared/stock/job-link';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useFilterText } from '@/ui/use-saved-param';
import { BillList, JobList, UnbilledList } from './billing-lists';
import { getTargetKey } from './billing-text';
import { JobDetail } from './job-detail';
import { MarkupSheet } from './markup-sheet';
import { UnbilledHeader } from './unbilled-header';
import { useBillingPages, useSearchQuery } from './use-billing-pages';

type BillingView = 'unbilled' | 'billed' | 'jobs';
type BillingParams = { view?: string; sort?: string; job?: string; property?: string };

const VIEW_OPTIONS: ChoiceOption<BillingView>[] = [
  { value: 'unbilled', label: 'To bill' },
  { value: 'billed', label: 'Billed' },
  { value: 'jobs', label: 'All jobs' },
];

const NO_SELECTION_STATE = (
  <EmptyState
    icon={BadgeDollarSign}
    title="Choose a job"
    message="Copy its parts to your invoice, then mark it billed. If its parts change later, it comes back with only the difference."
  />
);

function setSelection(target?: BillingTarget): void {
  router.setParams({ job: target?.job_number ?? undefined, property: target?.property_id ?? undefined });
}

function BillingLists({ selectedTarget }: { selectedTarget: BillingTarget | undefined }): ReactNode {
  const isDesk = useIsDesk();
  const params = useLocalSearchParams<BillingParams>();
  const view = VIEW_OPTIONS.find(({ value }) => value === params.view)?.value ?? 'unbilled';
  const sort = params.sort === 'oldest' ? 'oldest' : 'price';
  const [searchText, setSearchText] = useFilterText();
  const q = useSearchQuery(searchText);
  const [isEditingMarkup, setIsEditingMarkup] = useState(false);
  // The other views use its settings, and search in requests of their own.
  const unbilledQuery = { q: view === 'unbilled' ? q : undefined };
  const pages = useBillingPages<UnbilledPage>('unbilled', { ...unbilledQuery, sort }, getTargetKey);
  const settings = pages.firstPage?.settings;
  const onSelect = isDesk ? setSelection : (target: BillingTarget) => router.push(buildJobHref(target));
  const listProps = { q, selectedTarget, onSelect };

  const list = (
    <>
      <Column padding="md" gap="sm">
        <Choice
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
        <SearchField
          label={view === 'billed' ? 'Invoice, job or property' : 'Job or property'}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <Divider />
      {view === 'unbilled' && (
        <UnbilledList
          {...listProps}
          pages={pages}
          header={<UnbilledHeader page={pages.firstPage} sort={sort} />}
        />
      )}
      {view === 'billed' && <BillList {...listProps} />}
      {view === 'jobs' && <JobList {...listProps} />}
    </>
  );
  const actions = (
    <>
      <Button
        label="Markup"
        icon={Percent}
        variant="onBrand"
        shape={isDesk ? 'compact' : 'icon'}
        onPress={() => setIsEditingMarkup(true)}
      />
      {view === 'unbilled' && (
        <DownloadAction
          description="Every unbilled part of the jobs in this list, with its cost and price."
          path="/api/billing/lines"
          query={unbilledQuery}
        />
      )}
    </>
  );
  const detail = selectedTarget && (
    <JobDetail key={getTargetKey(selectedTarget)} target={selectedTarget} isPane />
  );
  return (
    <Screen isWide layout="fill" title="To bill" headerAction={actions}>
      <SplitView list={list} detail={detail ?? NO_SELECTION_STATE} onClose={() => setSelection()} />
      {isEditingMarkup && (
        <MarkupSheet query={{ ...pages, data: settings }} onClose={() => setIsEditingMarkup(false)} />
      )}
    </Screen>
  );
}

/** `job` selects a job, and `property` the issues to a property that have no job number. */
export function BillingScreen(): ReactNode {
  const { job, property } = useLocalSearchParams<BillingParams>();
  const isDesk = useIsDesk();
  const target = getBillingTarget({ job_number: normalizeJobNumber(job), property_id: property ?? null });
  if (target && !isDesk) return <JobDetail key={getTargetKey(target)} target={target} isPane={false} />;
  return <BillingLists selectedTarget={target} />;
}
