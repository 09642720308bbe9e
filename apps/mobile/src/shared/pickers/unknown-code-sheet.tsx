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
import { LinkBarcodeButton } from './link-barcode-button';
import { NewProductSheet } from './new-product-sheet';
import { PackQuantityRow } from './pack-quantity-row';
import { ProductSearchSheet } from './product-search-sheet';
import { useIncompleteCatalogText } from './use-incomplete-catalog-text';

const UNKNOWN_CODE_TEXT = { title: 'Unknown barcode', message: 'No part in the catalog has this barcode.' };

interface UnknownCodeSheetProps {
  code: string;
  hidesQuantities?: boolean;
  /** Set when the user has already chosen to link the code. */
  startsPicking?: boolean;
  onMatch: (match: CodeMatch) => void;
  onClose: () => void;
}

/** Offers to link `code` to an existing product, or to create a product that has it. */
export function UnknownCodeSheet({
  code,
  hidesQuantities,
  startsPicking,
  onMatch,
  onClose,
}: UnknownCodeSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const { title, message } = useIncompleteCatalogText() ?? UNKNOWN_CODE_TEXT;
  const [openSheet, setOpenSheet] = useState<'pick' | 'create' | undefined>(
    startsPicking ? 'pick' : undefined,
  );
  const [product, setProduct] = useState<Product>();
  const [quantity, setQuantity] = useState(1);
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectExistingProduct(productId: string): void {
    closeSheet();
    setProduct(snapshot.getRow('products', productId));
  }

  if (openSheet === 'pick') {
    return (
      <ProductSearchSheet
        title={`Link ${code} to which part?`}
        locationId={getCurrentLocation(snapshot)?.id}
        hidesQuantities={hidesQuantities}
        onSelect={({ id }) => selectExistingProduct(id)}
        onClose={closeSheet}
      />
    );
  }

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
    <Sheet title={title} onClose={onClose} footer={!isTooLong && footer}>
      <Column gap="xs">
        <Text variant="code" numberOfLines={3}>
          {code}
        </Text>
        <Text color="muted">
          {isTooLong
            ? 'This code is too long to be the barcode of a part. Try another one on the label.'
            : message}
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
      {openSheet === 'create' && (
        <NewProductSheet
          initialBarcode={code}
          onCreate={onMatch}
          onUseExisting={selectExistingProduct}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
}
