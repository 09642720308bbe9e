import { findCodeMatches } from '@fti/domain/codes/barcode-lookup';
import type { Product } from '@fti/domain/rows/catalog';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { ProductResults, type ProductResultsProps } from './product-results';

export interface ProductSearchSheetProps extends Pick<
  ProductResultsProps,
  'locationId' | 'hidesQuantities' | 'onSelect' | 'onLinkBarcode'
> {
  title?: string;
  initialQuery?: string;
  onClose: () => void;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

/** Picks a product by search, and closes. A scanned or entered code with one owner picks it at once. */
export function ProductSearchSheet({
  title = 'Choose a part',
  initialQuery = '',
  onSelect,
  onClose,
  children,
  ...resultsProps
}: ProductSearchSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const [query, setQuery] = useState(initialQuery);

  function selectProduct(product: Product, quantity: number): void {
    onClose();
    onSelect(product, quantity);
  }

  function submitCode(code: string): void {
    const [match, ...otherMatches] = findCodeMatches(snapshot, code);
    if (match && otherMatches.length === 0) selectProduct(match.product, match.quantity);
    else setQuery(code);
  }

  const footer = (
    <SearchField
      label="Name, SKU or barcode"
      value={query}
      onChangeText={setQuery}
      onSubmitEditing={() => submitCode(query)}
      autoFocus
    />
  );
  return (
    <Sheet title={title} onClose={onClose} layout="fill" footer={footer}>
      <KeyboardScanner onCode={submitCode} />
      <ProductResults {...resultsProps} query={query} onSelect={selectProduct} />
      {children}
    </Sheet>
  );
}
