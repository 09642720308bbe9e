import type { SetProductSuppliersPayload } from '@fti/domain/commands/suppliers/set-product-suppliers';
import { findActiveSupplier } from '@fti/domain/orders/product-suppliers';
import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { ConfirmSheet, Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { countErasedPartNumbers, keepStoredValues } from './product-supplier-values';

type SaveAction = Action<[SetProductSuppliersPayload]>;

interface PartNumberQuestionProps {
  edit: SetProductSuppliersPayload;
  save: SaveAction;
  onClose: () => void;
}

/** Asks what becomes of the previous supplier's part numbers before `edit` is saved. */
function PartNumberQuestion({ edit, save, onClose }: PartNumberQuestionProps): ReactNode {
  const snapshot = useSnapshot();
  const erasedCount = countErasedPartNumbers(snapshot, edit);
  const numberCount = formatCount(erasedCount, 'part number');
  const footer = (
    <>
      <Button label={`Erase ${numberCount} and save`} variant="danger" onPress={() => save.run(edit)} />
      <Button
        label={`Keep ${numberCount} and save`}
        variant="secondary"
        onPress={() => save.run(keepStoredValues(snapshot, edit, 'part_number'))}
      />
    </>
  );
  return (
    <Sheet title="Keep the old part numbers?" onClose={onClose} footer={footer}>
      <Text>
        {formatCount(erasedCount, 'part has', 'parts have')} a number from another supplier. A number that you
        keep is printed on orders to the new one.
      </Text>
      <ErrorNotice message={save.error} />
    </Sheet>
  );
}

interface SupplierEditor {
  /** Saves `edit`, after `question` if it would erase part numbers. */
  submitEdit: (edit: SetProductSuppliersPayload) => void;
  /** Saves without a question. */
  save: SaveAction;
  /** Render it inside the form's sheet. */
  question: ReactNode;
}

export function useSupplierEditor(onSaved: () => void): SupplierEditor {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const [questionedEdit, setQuestionedEdit] = useState<SetProductSuppliersPayload>();
  const save = useAction(async (edit: SetProductSuppliersPayload) => {
    await submitCommand({ kind: 'set_product_suppliers', ...edit });
    onSaved();
  });
  return {
    submitEdit: (edit) =>
      countErasedPartNumbers(snapshot, edit) > 0 ? setQuestionedEdit(edit) : save.run(edit),
    save,
    question: questionedEdit && (
      <PartNumberQuestion edit={questionedEdit} save={save} onClose={() => setQuestionedEdit(undefined)} />
    ),
  };
}

/** Removes the supplier of those of `productIds` that have one, after a confirmation. */
export function RemoveSupplierButton({
  productIds,
  save,
}: {
  productIds: string[];
  save: SaveAction;
}): ReactNode {
  const snapshot = useSnapshot();
  const [isConfirming, setIsConfirming] = useState(false);
  const lines = productIds.filter((id) => findActiveSupplier(snapshot, id)).map((id) => ({ product_id: id }));
  if (lines.length === 0) return null;
  const label = `Remove the supplier of ${formatCount(lines.length, 'part')}`;
  return (
    <>
      <Button label={label} variant="danger" shape="compact" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`${label}?`}
          message="The supplier's part numbers and pack sizes are erased too. A part without a supplier is not emailed."
          confirmLabel="Remove and erase"
          error={save.error}
          onConfirm={() => save.run({ supplier_id: null, lines })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
