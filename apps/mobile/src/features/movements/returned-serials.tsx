import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { isSameSerialEntry } from '@fti/domain/serial-numbers/serial-entries';
import type { ReactNode } from 'react';
import { CheckboxRow } from '@/ui/checkbox-row';
import { RowGroup, Section } from '@/ui/panel';
import type { Correction } from './correction-values';

interface ReturnedSerialsProps {
  correction: Correction;
  onChange: (entries: SerialEntry[]) => void;
}

/** Asks which units of a lowered part go back, so that the issue keeps the serial numbers of the others. */
export function ReturnedSerials({
  correction: { loweredUnits, serialEntries },
  onChange,
}: ReturnedSerialsProps): ReactNode {
  if (loweredUnits.length === 0) return null;
  return (
    <Section title="Which unit goes back?">
      <RowGroup>
        {loweredUnits.flatMap(({ product, entries }) =>
          entries.map((entry) => {
            const otherEntries = serialEntries.filter((each) => !isSameSerialEntry(each, entry));
            return (
              <CheckboxRow
                key={`${product.id}:${entry.serial_number}`}
                title={entry.serial_number}
                subtitle={product.name}
                isChecked={otherEntries.length === serialEntries.length}
                onChange={(isChecked) => onChange(isChecked ? otherEntries : [...otherEntries, entry])}
              />
            );
          }),
        )}
      </RowGroup>
    </Section>
  );
}
