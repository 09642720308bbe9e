import type { CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { Product } from '@fti/domain/rows/catalog';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getCurrentLocation } from '@/data/queries/locations';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { NewProductSheet } from '../pickers/new-product-sheet';
import { ProductPicker } from '../pickers/product-picker';
import { LinkBarcodeButton } from './link-barcode-button';
import { PackQuantityRow } from './pack-quantity-row';

interface UnknownCodeSheetProps {
  code: string;
  hidesQuantities: boolean | undefined;
  onMatch: (match: CodeMatch) => void;
  onClose: () => void;
}

/** Offers to link `code` to an existing product, or to create a product that has it. */
export function UnknownCodeSheet({
  code,
  hidesQuantities,
  onMatch,
  onClose,
}: UnknownCodeSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const [openSheet, setOpenSheet] = useState<'pick' | 'create'>();
  const [product, setProduct] = useState<Product>();
  const [quantity, setQuantity] = useState(1);
  const closeSheet = (): void => setOpenSheet(undefined);
  const isTooLong = code.length > LIMITS.barcodeLength;
  const footer = product ? (
    <LinkBarcodeButton
      link={{ product_id: product.id, barcode: code, pack_quantity: quantity }}
      onLink={() => onMatch({ product, quantity })}
    />
  ) : (
    <>
      <Button label="Create off-catalog product" variant="secondary" onPress={() => setOpenSheet('create')} />
      <Button label="Link to an existing part" onPress={() => setOpenSheet('pick')} />
    </>
  );
  return (
    <Sheet title="Unknown barcode" onClose={onClose} footer={!isTooLong && footer}>
      <Column gap="xs">
        <Text variant="code" numberOfLines={3}>
          {code}
        </Text>
        <Text color="muted">
          {isTooLong
            ? 'This code is too long to be the barcode of a part. Try another one on the label.'
            : 'No part in the catalog has this barcode.'}
        </Text>
      </Column>
      {product && (
        <>
          <RowGroup>
            <ListRow title={product.name} subtitle={product.sku} onPress={() => setOpenSheet('pick')} />
          </RowGroup>
          <PackQuantityRow unit={product.unit} value={quantity} onChange={setQuantity} />
        </>
      )}
      {openSheet === 'pick' && (
        <ProductPicker
          locationId={getCurrentLocation(snapshot)?.id}
          hidesQuantities={hidesQuantities}
          onSelect={setProduct}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'create' && (
        <NewProductSheet
          initialBarcode={code}
          onCreate={(newProduct) => onMatch({ product: newProduct, quantity: 1 })}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
}
