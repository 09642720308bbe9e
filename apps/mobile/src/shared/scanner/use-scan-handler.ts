import { extractItemCode } from '@fti/domain/codes/barcode';
import { findCodeMatches, type CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { parseShelfLabel, type ShelfLabel } from '@fti/domain/codes/shelf-label';
import { addQuantities } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { useClient } from '@/data/hooks/use-client';
import type { CameraRead } from '@/device/camera/camera-read';
import { signalScan } from '@/device/scan-feedback';
import { CameraReadFilter } from './camera-read-filter';

export interface ScanCallbacks {
  /** `quantity` is the number of units that the scanned code stands for. */
  onProduct: (product: Product, quantity: number) => void;
  /** By default, a shelf label opens that shelf in its location. */
  onShelf?: (shelf: ShelfLabel) => void;
}

/** A code that no product has, or that several have. */
interface UnresolvedScan {
  code: string;
  matches: CodeMatch[];
}

interface ScanHandler {
  /** The latest product, with the total of its consecutive scans. */
  lastMatch: CodeMatch | undefined;
  unresolvedScan: UnresolvedScan | undefined;
  /** For a typed code or a scanner's trigger, each of which counts. */
  handleCode: (code: string) => void;
  handleCameraRead: (read: CameraRead) => void;
  resolveScan: (match: CodeMatch | undefined) => void;
}

function openShelf({ locationId, code }: ShelfLabel): void {
  router.push(`/locations/${locationId}?shelf=${encodeURIComponent(code)}`);
}

export function useScanHandler({ onProduct, onShelf = openShelf }: ScanCallbacks): ScanHandler {
  const { snapshot } = useClient().replica;
  const [readFilter] = useState(() => new CameraReadFilter());
  const [lastMatch, setLastMatch] = useState<CodeMatch>();
  const [unresolvedScan, setUnresolvedScan] = useState<UnresolvedScan>();

  function acceptMatch({ product, quantity }: CodeMatch): void {
    signalScan('accepted');
    setLastMatch((previous) => ({
      product,
      quantity: addQuantities(previous?.product.id === product.id ? previous.quantity : 0, quantity),
    }));
    onProduct(product, quantity);
  }

  function handleCode(code: string): void {
    const shelf = parseShelfLabel(code);
    if (shelf) {
      signalScan('accepted');
      return onShelf(shelf);
    }
    const matches = findCodeMatches(snapshot.getValue(), code);
    if (matches.length === 1 && matches[0]) return acceptMatch(matches[0]);
    signalScan('unresolved');
    setUnresolvedScan((openScan) => openScan ?? { code: extractItemCode(code), matches });
  }

  function identifyCode(code: string): string | undefined {
    return parseShelfLabel(code) ? code : findCodeMatches(snapshot.getValue(), code)[0]?.product.id;
  }

  function handleCameraRead({ codes, isFallback }: CameraRead): void {
    // The filter also sees the reads behind an open sheet, so closing it does not scan the same label again.
    const scans = readFilter.selectScans(codes, isFallback, performance.now(), identifyCode);
    if (!unresolvedScan) scans.forEach(handleCode);
  }

  function resolveScan(match: CodeMatch | undefined): void {
    setUnresolvedScan(undefined);
    if (match) acceptMatch(match);
  }

  return { lastMatch, unresolvedScan, handleCode, handleCameraRead, resolveScan };
}
