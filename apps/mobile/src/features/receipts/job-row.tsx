import { joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { JobPickerRow } from '@/shared/pickers/job-picker';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { CheckboxRow } from '@/ui/checkbox-row';

interface JobValues {
  propertyId: string | null;
  jobNumber: string | null;
}

interface JobRowProps {
  values: JobValues;
  setValue: (name: keyof JobValues, value: string | null) => void;
}

/** The "Used on this job" checkbox. Checking it asks for the property. */
export function JobRow({ values: { propertyId, jobNumber }, setValue }: JobRowProps): ReactNode {
  const property = getCurrentRow(useSnapshot(), 'properties', propertyId ?? '');
  const [isPicking, setIsPicking] = useState(false);

  function clearJob(): void {
    setValue('propertyId', null);
    setValue('jobNumber', null);
  }

  return (
    <>
      <CheckboxRow
        title="Used on this job"
        subtitle={joinDetails(property?.label, jobNumber ? `Job ${jobNumber}` : property?.address_text)}
        isChecked={property !== undefined}
        onChange={(isChecked) => (isChecked ? setIsPicking(true) : clearJob())}
      />
      {isPicking && (
        <PropertyPicker onSelect={(id) => setValue('propertyId', id)} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

/** Choosing a job also sets its property. */
export function JobNumberRow({ values: { propertyId, jobNumber }, setValue }: JobRowProps): ReactNode {
  return (
    <JobPickerRow
      selectedNumber={jobNumber}
      onSelect={({ number, property }) => {
        setValue('jobNumber', number);
        setValue('propertyId', property?.id ?? propertyId);
      }}
      onClear={() => setValue('jobNumber', null)}
    />
  );
}
