import { findCodeMatches } from '@fti/domain/codes/barcode-lookup';
import type { Product } from '@fti/domain/rows/catalog';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useSnapshot } from '@/data/hooks/use-client';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { selectInputText } from '@/ui/select-on-focus';
import { Sheet } from '@/ui/sheet';
import { SearchField } from '@/ui/text-field';
import { ProductResults, type ProductResultsProps } from './product-results';

export interface ProductSearchSheetProps extends Pick<
  ProductResultsProps,
  'locationId' | 'hidesQuantities' | 'onSelect' | 'onLinkBarcode'
> {
  title?: string;
  initialQuery?: string;
  /** What the form has already, by product id. When given, a row's plus button adds its part without closing. */
  addedQuantities?: ReadonlyMap<string, number>;
  onClose: () => void;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

/** Picks a product by search, and closes. A scanned or entered code with one owner picks it at once. */
export function ProductSearchSheet({
  addedQuantities,
  title = addedQuantities ? 'Add parts' : 'Choose a part',
  initialQuery = '',
  onSelect,
  onClose,
  children,
  ...resultsProps
}: ProductSearchSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const [query, setQuery] = useState(initialQuery);
  const [hasAdded, setHasAdded] = useState(false);
  const inputRef = useRef<TextInput>(null);

  function selectProduct(product: Product, quantity: number): void {
    onClose();
    onSelect(product, quantity);
  }

  /** The results stay, for another size of the same part. The next key starts a new query. */
  function addProduct(product: Product, quantity: number): void {
    onSelect(product, quantity);
    setHasAdded(true);
    if (inputRef.current && query !== '') selectInputText(inputRef.current, query.length);
  }

  function submitCode(code: string): void {
    const [match, ...otherMatches] = findCodeMatches(snapshot, code);
    if (match && otherMatches.length === 0) selectProduct(match.product, match.quantity);
    else setQuery(code);
  }

  const footer = (
    <Row>
      <Column fill>
        <SearchField
          ref={inputRef}
          label="Name, SKU or barcode"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => submitCode(query)}
          autoFocus
        />
      </Column>
      {hasAdded && <Button label="Done" onPress={onClose} />}
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} layout="fill" footer={footer}>
      <KeyboardScanner onCode={submitCode} />
      <ProductResults
        {...resultsProps}
        query={query}
        onSelect={selectProduct}
        list={addedQuantities && { quantities: addedQuantities, onAdd: addProduct }}
      />
      {children}
    </Sheet>
  );
}
