import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { LIMITS } from '@fti/domain/primitives/limits';
import { joinDetails } from '@fti/domain/primitives/text';
import type { SearchFields } from '@fti/domain/search/word-filter';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useState, type ReactNode } from 'react';
import { useOwnJobs } from '@/data/hooks/use-own-jobs';
import type { OwnJob } from '@/data/queries/jobs';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';
import { useWordFilter } from '../use-word-filter';

const TIMING_HEADINGS: Record<OwnJob['timing'], string> = {
  today: 'Today',
  recent: 'Recent',
  upcoming: 'Coming up',
  past: 'Earlier',
};

/** A typed number that the device does not know has no `property`. */
type PickedJob = Pick<OwnJob, 'number' | 'property'>;

interface JobPickerProps {
  selectedNumber?: string | null;
  onSelect: (job: PickedJob) => void;
  /** When given, the sheet offers to remove the selected job. */
  onClear?: () => void;
  onClose: () => void;
}

function getJobFields({ number, property }: OwnJob): SearchFields {
  return { text: [number, property?.label, property?.address_text].join('\n') };
}

/** Picks one of the member's jobs or takes a typed number, and closes. */
export function JobPicker({ selectedNumber, onSelect, onClear, onClose }: JobPickerProps): ReactNode {
  const jobs = useOwnJobs();
  const [text, setText] = useState('');
  const matches = useWordFilter(jobs, text, getJobFields);
  const typedNumber = normalizeJobNumber(text);

  function selectJob(job: PickedJob): void {
    onClose();
    onSelect(job);
  }

  function selectTypedJob(): void {
    if (typedNumber === null) return;
    selectJob(
      jobs.find(({ number }) => number === typedNumber) ?? { number: typedNumber, property: undefined },
    );
  }

  function clearJob(): void {
    onClose();
    onClear?.();
  }

  const footer = (
    <>
      <TextField
        label="Job number"
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectTypedJob}
        maxLength={LIMITS.codeLength}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={jobs.length === 0}
      />
      {onClear && selectedNumber && typedNumber === null ? (
        <Button label="No job" variant="secondary" onPress={clearJob} />
      ) : (
        <Button
          label={`Use job ${typedNumber}`}
          blockedReason={typedNumber === null ? 'Choose a job, or type its number' : undefined}
          onPress={selectTypedJob}
        />
      )}
    </>
  );
  return (
    <Sheet title="Choose a job" onClose={onClose} layout="fill" footer={footer}>
      <VirtualList
        items={matches}
        getKey={(job) => job.number}
        renderItem={(job) => (
          <>
            {matches.find(({ timing }) => timing === job.timing) === job && (
              <ListHeading title={TIMING_HEADINGS[job.timing]} />
            )}
            <ListRow
              title={job.number}
              subtitle={joinDetails(job.property?.label, job.property?.address_text)}
              isSelected={job.number === selectedNumber}
              onPress={() => selectJob(job)}
            />
          </>
        )}
        empty={
          <EmptyState
            icon={BriefcaseBusiness}
            title={typedNumber === null ? 'No recent jobs' : 'Not one of your recent jobs'}
            message="Type the number of any job."
          />
        }
      />
    </Sheet>
  );
}

/** A form's row for its optional job. */
export function JobPickerRow(props: Omit<JobPickerProps, 'onClose'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={BriefcaseBusiness}
        title={props.selectedNumber ? `Job ${props.selectedNumber}` : 'Job (optional)'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <JobPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
