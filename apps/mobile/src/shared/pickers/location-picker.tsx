import { createLookup } from '@fti/domain/primitives/lookup';
import { getLocationKindLabel, type Location, type LocationKind } from '@fti/domain/rows/locations';
import Building from 'lucide-react-native/icons/building';
import Van from 'lucide-react-native/icons/van';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { PickerSheet, type PickerOption } from './picker-sheet';

export const getLocationGlyph = createLookup<LocationKind, Glyph>(
  {
    van: Van,
    warehouse: Warehouse,
    site: Building,
  },
  Building,
);

export function toLocationOption({ id, name, kind }: Location): PickerOption {
  return { id, title: name, subtitle: getLocationKindLabel(kind), icon: getLocationGlyph(kind) };
}

interface LocationPickerRowProps {
  /** Precedes the location's name, for example "From". */
  preposition: string;
  location: Location;
  onChange: (locationId: string) => void;
}

/** Shows a location, and lets the member pick another if they have more than one. */
export function LocationPickerRow({ preposition, location, onChange }: LocationPickerRowProps): ReactNode {
  const locations = listLocations(useSnapshot());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={getLocationGlyph(location.kind)}
        title={`${preposition} ${location.name}`}
        onPress={locations.length > 1 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <PickerSheet
          title="Choose a location"
          options={locations.map(toLocationOption)}
          selectedId={location.id}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
