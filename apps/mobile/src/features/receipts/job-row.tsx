import { joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { CheckboxRow } from '@/ui/checkbox-row';

interface JobRowProps {
  propertyId: string | null;
  onChange: (propertyId: string | null) => void;
}

/** The "Used on this job" checkbox. Checking it asks for the property. */
export function JobRow({ propertyId, onChange }: JobRowProps): ReactNode {
  const property = getCurrentRow(useSnapshot(), 'properties', propertyId ?? '');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <CheckboxRow
        title="Used on this job"
        subtitle={property && joinDetails(property.label, property.address_text)}
        isChecked={property !== undefined}
        onChange={(isChecked) => (isChecked ? setIsPicking(true) : onChange(null))}
      />
      {isPicking && <PropertyPicker onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}
