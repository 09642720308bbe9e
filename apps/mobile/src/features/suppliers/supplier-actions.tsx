import type { Supplier } from '@fti/domain/rows/purchasing';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { OnlineCommandButton } from '@/shared/online-command';
import { SupplierSheet } from '@/shared/suppliers/supplier-sheet';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { PastePartsSheet } from './paste-parts-sheet';

export function SupplierActions({ supplier }: { supplier: Supplier }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'edit' | 'paste'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { id, name, archived } = supplier;
  return (
    <>
      <Row align="stretch">
        <Button
          fill
          label="Edit supplier"
          icon={Pencil}
          variant="secondary"
          onPress={() => setOpenSheet('edit')}
        />
        {!archived && (
          <Button
            fill
            label="Paste a list"
            icon={ClipboardPaste}
            variant="secondary"
            onPress={() => setOpenSheet('paste')}
          />
        )}
      </Row>
      {openSheet === 'paste' && <PastePartsSheet supplier={supplier} onClose={closeSheet} />}
      {openSheet === 'edit' && (
        <SupplierSheet supplier={supplier} onSaved={closeSheet} onClose={closeSheet}>
          <OnlineCommandButton
            command={{ kind: 'update_supplier', supplier_id: id, archived: !archived }}
            icon={Archive}
            label={archived ? 'Restore supplier' : 'Archive supplier'}
            message={
              archived
                ? 'Its parts are ordered from it again.'
                : 'Its parts count as having no supplier. Its purchase orders stay, and you can restore it.'
            }
            successMessage={`${archived ? 'Restored' : 'Archived'} ${name}`}
            onSuccess={closeSheet}
          />
        </SupplierSheet>
      )}
    </>
  );
}
