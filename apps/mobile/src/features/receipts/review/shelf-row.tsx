import { DEFAULT_SHELF_CODE } from '@fti/domain/codes/shelf-code';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listShelfCodes } from '@/data/queries/bins';
import { ShelfPicker } from '@/shared/pickers/shelf-picker';
import { ListRow } from '@/ui/list-row';

interface ShelfRowProps {
  locationId: string;
  /** Null puts each part in its existing bin. */
  shelfCode: string | null;
  onChange: (shelfCode: string | null) => void;
}

export function ShelfRow({ locationId, shelfCode, onChange }: ShelfRowProps): ReactNode {
  const snapshot = useSnapshot();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon={Rows3}
        title={shelfCode === null ? 'Usual shelves' : `Shelf ${shelfCode}`}
        subtitle={shelfCode === null ? `New parts go on shelf ${DEFAULT_SHELF_CODE}` : undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ShelfPicker
          shelfCodes={listShelfCodes(snapshot, [locationId])}
          value={shelfCode}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
