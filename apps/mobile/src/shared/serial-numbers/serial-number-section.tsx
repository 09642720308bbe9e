import { formatCount } from '@fti/domain/primitives/text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { SerialNumberSheet } from './serial-number-sheet';
import { useSerializedUnits, type SerialNumberField } from './use-serial-entry';

interface SerialNumberRowsProps extends Omit<SerialNumberField, 'onChange'> {
  onPress: () => void;
}

/** One row for each serialized part. It shows nothing when there is none. */
export function SerialNumberRows({ onPress, ...values }: SerialNumberRowsProps): ReactNode {
  const allUnits = useSerializedUnits(values);
  if (allUnits.length === 0) return null;
  return (
    <Section title="Serial numbers">
      <RowGroup>
        {allUnits.map(({ product, entries, missingCount }) => (
          <ListRow
            key={product.id}
            icon={ScanBarcode}
            title={product.name}
            subtitle={entries.map((entry) => entry.serial_number).join(', ')}
            onPress={onPress}
          >
            {missingCount > 0 && (
              <Badge label={`Add ${formatCount(missingCount, 'serial number')}`} tone="warning" />
            )}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

/** A form's serial numbers, which a tap edits. */
export function SerialNumberSection({ field }: { field: SerialNumberField }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SerialNumberRows
        quantities={field.quantities}
        entries={field.entries}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SerialNumberSheet field={field} confirmLabel="Done" onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
