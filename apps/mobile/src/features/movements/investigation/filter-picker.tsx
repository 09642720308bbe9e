import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { compareText, joinDetails } from '@fti/domain/primitives/text';
import { MISSING_VALUE, type MovementFilter } from '@fti/domain/wire/history';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getProductSearchFields } from '@/data/queries/search-fields';
import type { Snapshot } from '@/data/replica/snapshot';
import { PeriodSheet } from '@/shared/period/period-sheet';
import { toLocationOption } from '@/shared/pickers/location-picker';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { toPropertyOption } from '@/shared/pickers/property-picker';
import { JobNumberField } from '@/shared/stock/job-number-field';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TYPE_FILTER_LABELS, type FilterName } from './filter-definitions';

interface PickerProps {
  filter: MovementFilter;
  onChange: (changes: MovementFilter) => void;
  onClose: () => void;
}

interface OptionSource {
  field: keyof MovementFilter;
  listOptions: (snapshot: Snapshot) => PickerOption[];
  /** Listed before the others, which are sorted by title. */
  leadingOptions?: PickerOption[];
}

type OptionFilterName = Exclude<FilterName, 'Job' | 'Dates'>;

// Archived rows and former members are offered too, because they have history.
const OPTION_SOURCES: Record<OptionFilterName, OptionSource> = {
  Location: {
    field: 'location_id',
    listOptions: (snapshot) => snapshot.listRows('locations').map(toLocationOption),
  },
  Person: {
    field: 'member_id',
    listOptions: (snapshot) =>
      snapshot.listRows('members').map(({ id, display_name, active }) => ({
        id,
        title: display_name,
        subtitle: active ? undefined : 'Deactivated',
      })),
  },
  Part: {
    field: 'product_id',
    listOptions: (snapshot) =>
      snapshot
        .listRows('products')
        .filter((product) => product.replaced_by === null)
        .map((product) => ({
          id: product.id,
          title: product.name,
          subtitle: joinDetails(product.sku, product.archived && 'Archived'),
          getSearchFields: () => getProductSearchFields(product, snapshot),
        })),
  },
  Property: {
    field: 'property_id',
    leadingOptions: [{ id: MISSING_VALUE, title: 'No property' }],
    listOptions: (snapshot) =>
      snapshot
        .listRows('properties')
        .filter((property) => property.replaced_by === null)
        .map(toPropertyOption),
  },
  Type: {
    field: 'type',
    listOptions: () => Object.entries(TYPE_FILTER_LABELS).map(([id, title]) => ({ id, title })),
  },
};

function OptionPicker({
  name,
  filter,
  onChange,
  onClose,
}: PickerProps & { name: OptionFilterName }): ReactNode {
  const snapshot = useSnapshot();
  const { field, listOptions, leadingOptions = [] } = OPTION_SOURCES[name];
  const [options] = useState(() =>
    leadingOptions.concat(listOptions(snapshot).sort((left, right) => compareText(left.title, right.title))),
  );
  return (
    <PickerSheet
      title={`Choose a ${name.toLowerCase()}`}
      options={options}
      selectedId={filter[field]}
      onSelect={(id) => onChange({ [field]: id })}
      onClose={onClose}
    />
  );
}

function JobSheet({ filter, onChange, onClose }: PickerProps): ReactNode {
  const [text, setText] = useState(filter.job_number === MISSING_VALUE ? '' : (filter.job_number ?? ''));
  const jobNumber = normalizeJobNumber(text) ?? undefined;

  function applyJobNumber(): void {
    onClose();
    onChange({ job_number: jobNumber });
  }

  return (
    <Sheet
      title="Find a job"
      onClose={onClose}
      footer={
        <Button label={jobNumber ? `Show job ${jobNumber}` : 'Show all jobs'} onPress={applyJobNumber} />
      }
    >
      <JobNumberField
        label="Job number"
        value={text}
        onChangeText={setText}
        onSubmitEditing={applyJobNumber}
        autoFocus
      />
    </Sheet>
  );
}

/** The sheet that sets the filter `name`. */
export function FilterPicker({ name, ...props }: PickerProps & { name: FilterName }): ReactNode {
  if (name === 'Dates')
    return <PeriodSheet period={props.filter} onSelect={props.onChange} onClose={props.onClose} />;
  return name === 'Job' ? <JobSheet {...props} /> : <OptionPicker name={name} {...props} />;
}
