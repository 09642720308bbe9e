import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listLocations } from '@/data/queries/locations';
import { toLocationOption } from './location-picker';
import { PickerSheet, type PickerOption } from './picker-sheet';

export const ALL_LOCATIONS: PickerOption = { id: 'all', title: 'All locations', icon: ListFilter };

interface LocationFilterSheetProps {
  title: string;
  /** Undefined means all locations. */
  selectedId: string | undefined;
  onSelect: (locationId: string | undefined) => void;
  onClose: () => void;
}

/** Picks one location or all of them, and closes. */
export function LocationFilterSheet({ selectedId, onSelect, ...props }: LocationFilterSheetProps): ReactNode {
  const locations = listLocations(useSnapshot());
  return (
    <PickerSheet
      {...props}
      options={[ALL_LOCATIONS, ...locations.map(toLocationOption)]}
      selectedId={selectedId ?? ALL_LOCATIONS.id}
      onSelect={(id) => onSelect(id === ALL_LOCATIONS.id ? undefined : id)}
    />
  );
}
