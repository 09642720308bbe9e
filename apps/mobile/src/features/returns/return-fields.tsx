import { LIMITS } from '@fti/domain/primitives/limits';
import { compareText } from '@fti/domain/primitives/text';
import { findReturnSupplierName, type ReturnSupplier } from '@fti/domain/returns/supplier-return';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import { PickerSheet, type PickerOption } from '@/shared/pickers/picker-sheet';
import { PickerField } from '@/ui/picker-field';
import { TextField, type TextFieldProps } from '@/ui/text-field';

const OTHER_STORE: PickerOption = { id: 'other', title: 'Another store', icon: Pencil };

function listSupplierOptions(snapshot: Snapshot): PickerOption[] {
  // A supplier that a manager has just added has no `supplier_names` row until it syncs.
  const suppliers = snapshot.listRows(snapshot.actor.role === 'manager' ? 'suppliers' : 'supplier_names');
  return suppliers
    .filter(({ archived }) => !archived)
    .map(({ id, name }) => ({ id, title: name, icon: Store }))
    .sort((left, right) => compareText(left.title, right.title));
}

interface SupplierFieldsProps {
  /** A `supplier_name` that is not null, even a blank one, shows the field for a store's name. */
  supplier: ReturnSupplier;
  onChange: (supplier: ReturnSupplier) => void;
}

/** Picks one of the suppliers, or takes the name of another store. */
export function SupplierFields({ supplier, onChange }: SupplierFieldsProps): ReactNode {
  const snapshot = useSnapshot();
  const [isPicking, setIsPicking] = useState(false);
  const options = listSupplierOptions(snapshot);
  const canPick = options.length > 0 || supplier.supplier_id !== null;
  const isOtherStore = supplier.supplier_name !== null || !canPick;

  function selectOption(id: string): void {
    if (id === OTHER_STORE.id) onChange({ supplier_id: null, supplier_name: supplier.supplier_name ?? '' });
    else onChange({ supplier_id: id, supplier_name: null });
  }

  return (
    <>
      {canPick && (
        <PickerField
          label="Supplier"
          text={isOtherStore ? OTHER_STORE.title : findReturnSupplierName(snapshot, supplier)}
          placeholder="Choose, if you know"
          icon={Store}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isOtherStore && (
        <TextField
          label="Store (optional)"
          value={supplier.supplier_name ?? ''}
          onChangeText={(supplier_name) => onChange({ supplier_id: null, supplier_name })}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
        />
      )}
      {isPicking && (
        <PickerSheet
          title="Return to"
          options={[...options, OTHER_STORE]}
          selectedId={isOtherStore ? OTHER_STORE.id : supplier.supplier_id}
          onSelect={selectOption}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function ReturnNumberField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactNode {
  return (
    <TextField
      {...props}
      label="Return number (optional)"
      hint="The RMA or claim number from the supplier"
      maxLength={LIMITS.codeLength}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
