import { joinDetails } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useOwnJobs } from '@/data/hooks/use-own-jobs';
import type { OwnJob } from '@/data/queries/jobs';
import { SideButtonRow } from '@/ui/add-button-row';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';

const SHOWN_JOB_COUNT = 4;

function JobRow({ job: { number, property } }: { job: OwnJob }): ReactNode {
  const query = `job=${encodeURIComponent(number)}${property ? `&property=${property.id}` : ''}`;
  return (
    <SideButtonRow
      label={`Scan a receipt for job ${number}`}
      icon={ReceiptText}
      caption="Receipt"
      onPress={() => router.push(`/scan-receipt?${query}`)}
    >
      <ListRow
        hasShortSubtitle
        title={property?.label ?? `Job ${number}`}
        subtitle={property ? joinDetails(number, property.address_text) : 'No property yet'}
        actionIcon={PackageMinus}
        onPress={() => router.push(`/issue?${query}`)}
      />
    </SideButtonRow>
  );
}

/** A row opens Issue for its job, and its button opens Scan Receipt. */
export function TodaysJobs(): ReactNode {
  const jobs = useOwnJobs().filter(({ timing }) => timing === 'today');
  if (jobs.length === 0) return null;
  return (
    <Section title="Today's jobs">
      <PagedRowGroup firstPageSize={SHOWN_JOB_COUNT}>
        {jobs.map((job) => (
          <JobRow key={job.number} job={job} />
        ))}
      </PagedRowGroup>
    </Section>
  );
}
