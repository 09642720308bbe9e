import { trimToNull } from '@fti/domain/primitives/text';
import type { ReturnSupplier } from '@fti/domain/returns/supplier-return';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { useState, type ReactNode } from 'react';
import { useOnlineCommand } from '@/shared/use-online-command';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { ReturnNumberField, SupplierFields } from '../return-fields';

interface DetailsSheetProps {
  supplierReturn: SupplierReturn;
  onClose: () => void;
}

export function DetailsSheet({ supplierReturn, onClose }: DetailsSheetProps): ReactNode {
  const [supplier, setSupplier] = useState<ReturnSupplier>(supplierReturn);
  const [returnNumber, setReturnNumber] = useState(supplierReturn.return_number ?? '');
  const { buttonProps, error } = useOnlineCommand(
    {
      kind: 'update_return',
      return_id: supplierReturn.id,
      supplier_id: supplier.supplier_id,
      supplier_name: trimToNull(supplier.supplier_name),
      return_number: trimToNull(returnNumber),
    },
    'Return saved',
    onClose,
  );
  return (
    <Sheet title="Edit return" onClose={onClose} footer={<Button label="Save return" {...buttonProps} />}>
      <SupplierFields supplier={supplier} onChange={setSupplier} />
      <ReturnNumberField value={returnNumber} onChangeText={setReturnNumber} />
      <ErrorNotice message={error} />
    </Sheet>
  );
}
