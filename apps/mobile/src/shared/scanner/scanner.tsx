import type { CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { useIsFocused } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Button } from '@/ui/button';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { Column, Row } from '@/ui/layout';
import { PickerSheet, type PickerOption } from '../pickers/picker-sheet';
import { describeCodeMatch } from '../pickers/product-results';
import { UnknownCodeSheet } from '../pickers/unknown-code-sheet';
import { ScannerPanel } from './scanner-panel';
import { useScanHandler, type ScanCallbacks } from './use-scan-handler';

export interface ScannerProps extends ScanCallbacks {
  /** Shows the scan button as an icon, leaving the width to `children`. */
  isCompact?: boolean;
  /** Leaves out the quantities on hand, for a blind count. */
  hidesQuantities?: boolean;
  /** Shown to the left of the scan button, usually a search control. */
  children?: ReactNode;
  /** A narrow button between `children` and the scan button. */
  middleButton?: ReactNode;
}

function describeScan({ product, quantity }: CodeMatch): string {
  return quantity === 1
    ? `Scanned ${product.name}`
    : `Scanned ${formatQuantity(quantity)} of ${product.name}`;
}

function toOwnerOption(match: CodeMatch): PickerOption {
  return { id: match.product.id, title: match.product.name, subtitle: describeCodeMatch(match) };
}

/**
 * A scan button for a screen's footer. The camera opens above it and stays open between scans. A keyboard
 * scanner works whenever the screen has the focus, with the camera open or not.
 */
export function Scanner({
  isCompact,
  hidesQuantities,
  children,
  middleButton,
  ...callbacks
}: ScannerProps): ReactNode {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const { lastMatch, unresolvedScan, handleCode, handleCameraRead, resolveScan } = useScanHandler(callbacks);
  const dismissScan = (): void => resolveScan(undefined);
  const showsLabel = !isCompact && !isOpen;
  return (
    <>
      {isFocused && <KeyboardScanner onCode={handleCode} />}
      {isOpen && isFocused && (
        <ScannerPanel
          lastScanText={lastMatch && describeScan(lastMatch)}
          onRead={handleCameraRead}
          onTypedCode={handleCode}
        />
      )}
      <HiddenWhileTyping>
        <Row>
          <Column fill>{children}</Column>
          {middleButton}
          <Button
            label={isOpen ? 'Stop scanning' : 'Scan'}
            icon={isOpen ? X : ScanBarcode}
            variant="secondary"
            shape={showsLabel ? 'regular' : 'icon'}
            fill={showsLabel}
            isNarrow={showsLabel}
            onPress={() => setIsOpen(!isOpen)}
          />
        </Row>
      </HiddenWhileTyping>
      {unresolvedScan?.matches.length === 0 && (
        <UnknownCodeSheet
          code={unresolvedScan.code}
          hidesQuantities={hidesQuantities}
          onMatch={resolveScan}
          onClose={dismissScan}
        />
      )}
      {unresolvedScan && unresolvedScan.matches.length > 1 && (
        <PickerSheet
          title="Which part is it?"
          options={unresolvedScan.matches.map(toOwnerOption)}
          onSelect={(id) => resolveScan(unresolvedScan.matches.find(({ product }) => product.id === id))}
          onClose={dismissScan}
        />
      )}
    </>
  );
}
