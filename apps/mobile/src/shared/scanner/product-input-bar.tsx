import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ProductPicker } from '../pickers/product-picker';
import { Scanner, type ScannerProps } from './scanner';

interface ProductInputBarProps extends Pick<ScannerProps, 'onProduct' | 'onShelf'> {
  /** The location whose stock search ranks first and shows. */
  locationId: string;
  /** The form's lines. When they are given, one search can add several parts. */
  lines?: { productId: string; qty: number }[];
}

/** Search and Scan side by side, for the footer of any screen that builds a list of parts. */
export function ProductInputBar({ locationId, lines, onProduct, onShelf }: ProductInputBarProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Scanner onProduct={onProduct} onShelf={onShelf}>
      <Button label="Search" icon={Search} variant="secondary" onPress={() => setIsSearching(true)} />
      {isSearching && (
        <ProductPicker
          locationId={locationId}
          addedQuantities={lines && new Map(lines.map(({ productId, qty }) => [productId, qty]))}
          onSelect={onProduct}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Scanner>
  );
}
