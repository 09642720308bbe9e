import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ProductPicker } from '../pickers/product-picker';
import { Scanner, type ScannerProps } from './scanner';

interface ProductInputBarProps extends Pick<ScannerProps, 'onProduct' | 'onShelf'> {
  /** The location whose stock search ranks first and shows. */
  locationId: string | undefined;
  /** The form's lines. When they are given, one search can add several parts. */
  lines?: { productId: string; qty: number }[];
  /** A narrow button for a further way to add parts, between Search and Scan. */
  children?: ReactNode;
}

/** Search and Scan side by side, for the footer of any screen that builds a list of parts. */
export function ProductInputBar({
  locationId,
  lines,
  onProduct,
  onShelf,
  children,
}: ProductInputBarProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Scanner middleButton={children} onProduct={onProduct} onShelf={onShelf}>
      <Button
        isNarrow
        label="Search"
        icon={Search}
        variant="secondary"
        onPress={() => setIsSearching(true)}
      />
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
