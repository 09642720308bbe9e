import { compareText } from '@fti/domain/primitives/text';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { PickerSheet, type PickerOption } from '../pickers/picker-sheet';
import { SupplierSheet } from './supplier-sheet';

const NEW_SUPPLIER: PickerOption = { id: 'new', title: 'New supplier', icon: Plus };

interface SupplierPickerRowProps {
  supplierId: string | undefined;
  /** Shown while no supplier is chosen. */
  hint?: string;
  onChange: (supplierId: string) => void;
}

/** Shows a supplier, and lets the manager pick another or add one. */
export function SupplierPickerRow({ supplierId, hint, onChange }: SupplierPickerRowProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'picker' | 'new'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const options = useSnapshot()
    .listRows('suppliers')
    .filter((supplier) => !supplier.archived)
    .sort((left, right) => compareText(left.name, right.name))
    .map(({ id, name, email }): PickerOption => ({ id, title: name, subtitle: email, icon: Store }));

  function selectOption(id: string): void {
    setOpenSheet(id === NEW_SUPPLIER.id ? 'new' : undefined);
    if (id !== NEW_SUPPLIER.id) onChange(id);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Store}
          title={options.find(({ id }) => id === supplierId)?.title ?? 'Choose a supplier'}
          subtitle={supplierId ? undefined : hint}
          onPress={() => setOpenSheet('picker')}
        />
      </RowGroup>
      {openSheet === 'picker' && (
        <PickerSheet
          title="Buy from"
          options={[...options, NEW_SUPPLIER]}
          selectedId={supplierId}
          onSelect={selectOption}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'new' && <SupplierSheet onSaved={selectOption} onClose={closeSheet} />}
    </>
  );
}
