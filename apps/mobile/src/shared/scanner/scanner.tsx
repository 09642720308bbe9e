import type { Product } from '@fti/domain/rows/catalog';
import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { findProductsByCode } from '@/data/queries/products';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { PickerSheet } from '../pickers/picker-sheet';
import { ScannerPanel } from './scanner-panel';
import { UnknownCodeSheet } from './unknown-code-sheet';

export interface ScannerProps {
  /** `quantity` is the number of units that the scanned code stands for. */
  onProduct: (product: Product, quantity: number) => void;
  /** Shows the scan button as an icon, leaving the width to `children`. */
  isCompact?: boolean;
  /** Leaves out the quantities on hand, for a blind count. */
  hidesQuantities?: boolean;
  /** Shown to the left of the scan button, usually a search control. */
  children?: ReactNode;
}

/** A scan button for a screen's footer. The camera opens above it and stays open between scans. */
export function Scanner({ onProduct, isCompact, children }: ScannerProps): ReactNode {
  const snapshot = useSnapshot();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lastProduct, setLastProduct] = useState<Product>();
  const [unresolvedScan, setUnresolvedScan] = useState<{ code: string; owners: Product[] }>();
  const closeSheet = (): void => setUnresolvedScan(undefined);

  function acceptProduct(product: Product | undefined): void {
    closeSheet();
    setLastProduct(product);
    if (product) onProduct(product, 1);
  }

  function handleCode(code: string): void {
    if (unresolvedScan) return;
    const owners = findProductsByCode(snapshot, code);
    if (owners.length === 1) acceptProduct(owners[0]);
    else setUnresolvedScan({ code, owners });
  }

  return (
    <Column gap="sm">
      {isOpen && isFocused && (
        <ScannerPanel
          caption={lastProduct ? `Scanned ${lastProduct.name}` : 'Point at a barcode'}
          isTorchOn={isTorchOn}
          onCode={handleCode}
        />
      )}
      <Row>
        <Column fill>{children}</Column>
        {isOpen ? (
          <>
            <IconButton
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              icon={isTorchOn ? FlashlightOff : Flashlight}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
            <IconButton label="Stop scanning" icon={X} onPress={() => setIsOpen(false)} />
          </>
        ) : (
          <Button
            label="Scan"
            icon={ScanBarcode}
            variant="secondary"
            shape={isCompact ? 'icon' : 'regular'}
            fill={!isCompact}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Row>
      {unresolvedScan?.owners.length === 0 && (
        <UnknownCodeSheet code={unresolvedScan.code} onProduct={acceptProduct} onClose={closeSheet} />
      )}
      {unresolvedScan && unresolvedScan.owners.length > 1 && (
        <PickerSheet
          title="Which part is it?"
          options={unresolvedScan.owners.map(({ id, name, sku }) => ({ id, title: name, subtitle: sku }))}
          onSelect={(productId) => acceptProduct(snapshot.getRow('products', productId))}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
