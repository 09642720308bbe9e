import type { CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { useState, type ReactNode } from 'react';
import { ProductSearchSheet, type ProductSearchSheetProps } from './product-search-sheet';
import { UnknownCodeSheet } from './unknown-code-sheet';

/** Picks a product by search, and closes. An unknown barcode can be linked to a product on the way. */
export function ProductPicker(props: Omit<ProductSearchSheetProps, 'onLinkBarcode' | 'children'>): ReactNode {
  const [unknownBarcode, setUnknownBarcode] = useState<string>();

  function selectMatch({ product, quantity }: CodeMatch): void {
    props.onClose();
    props.onSelect(product, quantity);
  }

  return (
    <ProductSearchSheet {...props} onLinkBarcode={setUnknownBarcode}>
      {unknownBarcode !== undefined && (
        <UnknownCodeSheet
          startsPicking
          code={unknownBarcode}
          hidesQuantities={props.hidesQuantities}
          onMatch={selectMatch}
          onClose={() => setUnknownBarcode(undefined)}
        />
      )}
    </ProductSearchSheet>
  );
}
