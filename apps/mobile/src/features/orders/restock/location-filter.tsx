import type { Location } from '@fti/domain/rows/locations';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { ALL_LOCATIONS, LocationFilterSheet } from '@/shared/pickers/location-filter-sheet';
import { Button } from '@/ui/button';

interface LocationFilterProps {
  /** Undefined means all locations. */
  location: Location | undefined;
  onChange: (locationId: string | undefined) => void;
}

export function LocationFilter({ location, onChange }: LocationFilterProps): ReactNode {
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
        <LocationFilterSheet
          title="Show orders for"
          selectedId={location?.id}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
