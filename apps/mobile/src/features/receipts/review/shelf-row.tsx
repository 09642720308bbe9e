import { DEFAULT_SHELF_CODE } from '@fti/domain/ledger/bins';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listBinViews } from '@/data/queries/bins';
import type { Snapshot } from '@/data/replica/snapshot';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { ListRow } from '@/ui/list-row';

const OWN_BIN_OPTION: PickerOption = {
  id: '',
  title: 'Usual shelves',
  subtitle: `New parts go on shelf ${DEFAULT_SHELF_CODE}`,
};

interface ShelfRowProps {
  locationId: string;
  /** Null puts each part in its existing bin. */
  shelfCode: string | null;
  onChange: (shelfCode: string | null) => void;
}

function toShelfOption(code: string): PickerOption {
  return { id: code, title: `Shelf ${code}` };
}

function listShelfOptions(snapshot: Snapshot, locationId: string): PickerOption[] {
  const codes = new Set(listBinViews(snapshot, { location_id: locationId }).map(({ bin }) => bin.code));
  return [OWN_BIN_OPTION, ...Array.from(codes, toShelfOption)];
}

export function ShelfRow({ locationId, shelfCode, onChange }: ShelfRowProps): ReactNode {
  const snapshot = useSnapshot();
  const [isPicking, setIsPicking] = useState(false);
  const { id, title, subtitle } = shelfCode === null ? OWN_BIN_OPTION : toShelfOption(shelfCode);
  return (
    <>
      <ListRow icon={Rows3} title={title} subtitle={subtitle} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PickerSheet
          title="Put on which shelf?"
          options={listShelfOptions(snapshot, locationId)}
          selectedId={id}
          onSelect={(code) => onChange(code === OWN_BIN_OPTION.id ? null : code)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
