import type { Product } from '@fti/domain/rows/catalog';
import { useState, type ReactNode } from 'react';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { ProductResults } from './product-results';

interface ProductPickerProps {
  /** The location whose stock ranks first and is shown. */
  locationId: string | undefined;
  initialQuery?: string;
  /** Leaves out the quantities on hand, for a blind count. */
  hidesQuantities?: boolean;
  onSelect: (product: Product) => void;
  onClose: () => void;
}

/** Picks a product by search, and closes. */
export function ProductPicker({
  locationId,
  initialQuery = '',
  hidesQuantities,
  onSelect,
  onClose,
}: ProductPickerProps): ReactNode {
  const [query, setQuery] = useState(initialQuery);

  function selectProduct(product: Product): void {
    onClose();
    onSelect(product);
  }

  return (
    <Sheet
      title="Choose a part"
      onClose={onClose}
      layout="fill"
      footer={<SearchField label="Name, SKU or barcode" value={query} onChangeText={setQuery} autoFocus />}
    >
      <KeyboardScanner onCode={setQuery} />
      <ProductResults
        query={query}
        locationId={locationId}
        hidesQuantities={hidesQuantities}
        onSelect={selectProduct}
      />
    </Sheet>
  );
}
