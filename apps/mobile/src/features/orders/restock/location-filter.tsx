import type { Location } from '@fti/domain/rows/locations';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { toLocationOption } from '@/shared/pickers/location-picker';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { Button } from '@/ui/button';

const ALL_LOCATIONS: PickerOption = { id: 'all', title: 'All locations', icon: ListFilter };

interface LocationFilterProps {
  /** Undefined means all locations. */
  location: Location | undefined;
  onChange: (locationId: string | undefined) => void;
}

export function LocationFilter({ location, onChange }: LocationFilterProps): ReactNode {
  const snapshot = useSnapshot();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        fill
        label={location?.name ?? ALL_LOCATIONS.title}
        icon={ListFilter}
        variant="secondary"
        shape="compact"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Show orders for"
          options={[ALL_LOCATIONS, ...listLocations(snapshot).map(toLocationOption)]}
          selectedId={location?.id ?? ALL_LOCATIONS.id}
          onSelect={(id) => onChange(id === ALL_LOCATIONS.id ? undefined : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
