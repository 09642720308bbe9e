import { getCurrentRow } from '@fti/domain/rows/current-row';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useOwnJobs } from '@/data/hooks/use-own-jobs';
import type { Snapshot } from '@/data/replica/snapshot';
import { JobPicker } from '@/shared/pickers/job-picker';
import { OpenJobButton } from '@/shared/pickers/open-job-button';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import {
  getDestinationKey,
  listDestinations,
  listOfferedDestinations,
  type Destination,
} from './destinations';
import { PROPERTY_LATER } from './issue-values';

function toOption(snapshot: Snapshot, destination: Destination, showsJob: boolean): ChoiceOption<string> {
  const value = getDestinationKey(destination);
  if (destination.property === PROPERTY_LATER)
    return { value, label: 'Add property later', detail: `Costs ${POINTS_PER_ISSUE} points until added` };
  const property = getCurrentRow(snapshot, 'properties', destination.property ?? '');
  return {
    value,
    label: property?.label ?? '',
    detail: showsJob && destination.jobNumber ? `Job ${destination.jobNumber}` : property?.address_text,
  };
}

interface DestinationBarProps {
  value: Destination;
  onChange: (destination: Destination) => void;
}

/** Offers today's jobs and the recent properties for one tap, and the full pickers. It chooses none by itself. */
export function DestinationBar({ value, onChange }: DestinationBarProps): ReactNode {
  const snapshot = useSnapshot();
  const jobs = useOwnJobs();
  const [openPicker, setOpenPicker] = useState<'job' | 'property'>();
  // What was chosen in a picker or restored from a draft goes first, where it is in view.
  const [pickedValue, setPickedValue] = useState(value);
  const isCleared = value.property === null && pickedValue.property !== null;
  if (isCleared) setPickedValue(value);
  const offers = useMemo(() => listOfferedDestinations(snapshot, jobs), [snapshot, jobs]);
  const destinations = listDestinations(offers, pickedValue, value);
  // The other choices only carry the current job along, so they show their addresses.
  const namedKeys = new Set([...offers, pickedValue, value].map(getDestinationKey));
  const closePicker = (): void => setOpenPicker(undefined);

  function pickValue(changes: Partial<Destination>): void {
    setPickedValue({ ...value, ...changes });
    onChange({ ...value, ...changes });
  }

  return (
    <>
      <OpenJobButton
        propertyId={value.property}
        jobNumber={value.jobNumber}
        onSelect={(jobNumber) => pickValue({ jobNumber })}
      />
      <Row>
        {destinations.length > 0 && (
          <Column fill>
            <Choice
              key={getDestinationKey(pickedValue)}
              label="Property"
              layout="scroll"
              options={destinations.map((destination) =>
                toOption(snapshot, destination, namedKeys.has(getDestinationKey(destination))),
              )}
              value={getDestinationKey(value)}
              onChange={(key) =>
                onChange(destinations.find((each) => getDestinationKey(each) === key) ?? value)
              }
            />
          </Column>
        )}
        <Button
          label="Find or add a property"
          icon={MapPin}
          variant="secondary"
          shape={destinations.length > 0 ? 'icon' : 'regular'}
          fill={destinations.length === 0}
          onPress={() => setOpenPicker('property')}
        />
        <Button label="Job" variant="secondary" onPress={() => setOpenPicker('job')} />
      </Row>
      {openPicker === 'property' && (
        <PropertyPicker
          onSelect={(property) => pickValue({ property })}
          onDefer={() => pickValue({ property: PROPERTY_LATER })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'job' && (
        <JobPicker
          selectedNumber={value.jobNumber}
          onSelect={({ number, property }) =>
            pickValue({ jobNumber: number, property: property?.id ?? value.property })
          }
          onClear={() => pickValue({ jobNumber: '' })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
