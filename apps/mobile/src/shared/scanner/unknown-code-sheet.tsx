import { LIMITS } from '@fti/domain/limits';
import type { Product } from '@fti/domain/rows/catalog';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { NewProductSheet } from '../pickers/new-product-sheet';

interface UnknownCodeSheetProps {
  code: string;
  onProduct: (product: Product) => void;
  onClose: () => void;
}

export function UnknownCodeSheet({ code, onProduct, onClose }: UnknownCodeSheetProps): ReactNode {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Sheet
      title="Unknown barcode"
      onClose={onClose}
      footer={<Button label="Create off-catalog product" onPress={() => setIsCreating(true)} />}
    >
      <Text variant="code" numberOfLines={3}>
        {code}
      </Text>
      <Text color="muted">No part in the catalog has this barcode.</Text>
      {isCreating && (
        <NewProductSheet
          initialBarcode={code.slice(0, LIMITS.barcodeLength)}
          onCreate={onProduct}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
