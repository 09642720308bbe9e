import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ShelvingUnit from 'lucide-react-native/icons/shelving-unit';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { toLocationOption } from '@/shared/pickers/location-picker';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { ShelfPicker, USUAL_SHELF_OPTION } from '@/shared/pickers/shelf-picker';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import {
  listDestinations,
  listDestinationShelves,
  type Destination,
  type TransferValues,
} from './transfer-values';

function toDestinationOption(destination: Destination): PickerOption {
  if ('kind' in destination) return toLocationOption(destination);
  return { id: destination.id, title: destination.name, subtitle: 'Drop-off', icon: ArrowDownToLine };
}

interface DestinationBarProps {
  values: TransferValues;
  sourceName: string;
  onChange: (destinationId: string, shelfCode: string | null) => void;
}

/** The destination and its shelf, side by side for the footer. */
export function DestinationBar({ values, sourceName, onChange }: DestinationBarProps): ReactNode {
  const snapshot = useSnapshot();
  const [openPicker, setOpenPicker] = useState<'destination' | 'shelf'>();
  const closePicker = (): void => setOpenPicker(undefined);
  const { sourceId, destinationId, shelfCode } = values;
  const destinations = listDestinations(snapshot);
  const destination = destinations.find(({ id }) => id === destinationId);
  return (
    <Row align="stretch">
      <Button
        fill
        label={destination ? `To ${destination.name}` : 'Where to?'}
        icon={destination ? undefined : ArrowDownToLine}
        variant="secondary"
        onPress={() => setOpenPicker('destination')}
      />
      {destination && (
        <Button
          fill
          label={shelfCode === null ? USUAL_SHELF_OPTION.title : `Shelf ${shelfCode}`}
          variant="secondary"
          onPress={() => setOpenPicker('shelf')}
        />
      )}
      {openPicker === 'destination' && (
        <PickerSheet
          title="Transfer to"
          options={[
            ...destinations.filter(({ id }) => id !== sourceId).map(toDestinationOption),
            { id: sourceId, title: 'Another shelf', subtitle: `In ${sourceName}`, icon: ShelvingUnit },
          ]}
          selectedId={destinationId}
          onSelect={(id) => onChange(id, id === destinationId ? shelfCode : null)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'shelf' && destination && (
        <ShelfPicker
          shelfCodes={listDestinationShelves(snapshot, destination)}
          value={shelfCode}
          onSelect={(code) => onChange(destination.id, code)}
          onClose={closePicker}
        />
      )}
    </Row>
  );
}
