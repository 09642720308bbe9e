import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { guessJobNumber } from '@fti/domain/receipts/printed-reference';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Receipt } from '@fti/domain/rows/receipts';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { DraftForm } from '@/data/hooks/use-draft-form';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { ReviewValues } from './review-values';

interface PrintedJobNoticeProps extends Pick<DraftForm<ReviewValues>, 'values' | 'setValue'> {
  receipt: Receipt;
}

/** Offers the printed reference as the job, until the review has that job. It asks for a property that it lacks. */
export function PrintedJobNotice({ receipt, values, setValue }: PrintedJobNoticeProps): ReactNode {
  const snapshot = useSnapshot();
  const [isPicking, setIsPicking] = useState(false);
  const { printed_job, printed_order, po_number } = receipt;
  const jobNumber =
    printed_job?.number ?? (printed_order ? null : normalizeJobNumber(guessJobNumber(po_number ?? '')));
  const property = getCurrentRow(snapshot, 'properties', printed_job?.property_id ?? values.propertyId ?? '');
  if (jobNumber === null || jobNumber === values.jobNumber) return null;

  function chooseJob(propertyId: string): void {
    setValue('propertyId', propertyId);
    setValue('jobNumber', jobNumber);
  }

  return (
    <Notice
      tone="accent"
      title={printed_job ? `It has the number of job ${jobNumber}` : `Is ${jobNumber} a job number?`}
      message={property?.label}
    >
      <Button
        label={`Used on job ${jobNumber}`}
        variant="secondary"
        onPress={() => (property ? chooseJob(property.id) : setIsPicking(true))}
      />
      {isPicking && <PropertyPicker onSelect={chooseJob} onClose={() => setIsPicking(false)} />}
    </Notice>
  );
}
