import { cleanBarcode } from '@fti/domain/codes/barcode';
import { findCodeMatches, type CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { parseShelfLabel, type ShelfLabel } from '@fti/domain/codes/shelf-label';
import { addQuantities } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { router } from 'expo-router';
import { useState } from 'react';
import { useClient } from '@/data/hooks/use-client';
import type { Snapshot } from '@/data/replica/snapshot';
import type { CameraRead } from '@/device/camera/camera-read';
import { signalScan } from '@/device/scan-feedback';
import { useShowToast } from '@/ui/toast';
import { CameraReadFilter } from './camera-read-filter';

export interface ScanCallbacks {
  /** `quantity` is the number of units that the scanned code stands for. */
  onProduct: (product: Product, quantity: number) => void;
  /** Returns whether it used the label. An unused label opens its shelf, or says why it cannot. */
  onShelf?: (shelf: ShelfLabel) => boolean;
  /** Returns whether it used a code that no product has. Otherwise a sheet offers to link the code. */
  onUnknownCode?: (code: string) => boolean;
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
  /** Returns whether the read had a new scan. */
  handleCameraRead: (read: CameraRead) => boolean;
  resolveScan: (match: CodeMatch | undefined) => void;
}

function describeUnassignedShelf(snapshot: Snapshot, { locationId, code }: ShelfLabel): string {
  const dropOff = snapshot.getRow('drop_offs', locationId);
  return dropOff?.is_open
    ? `Shelf ${code} is in ${dropOff.name}. Scan it in Transfer to drop parts off there.`
    : `Shelf ${code} is not in one of your locations`;
}

export function useScanHandler({ onProduct, onShelf, onUnknownCode }: ScanCallbacks): ScanHandler {
  const { snapshot } = useClient().replica;
  const showToast = useShowToast();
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

  function handleShelf(shelf: ShelfLabel): void {
    if (onShelf?.(shelf)) return signalScan('accepted');
    if (snapshot.getValue().getRow('locations', shelf.locationId)) {
      signalScan('accepted');
      router.push(`/locations/${shelf.locationId}?shelf=${encodeURIComponent(shelf.code)}`);
    } else {
      signalScan('unresolved');
      showToast({ message: describeUnassignedShelf(snapshot.getValue(), shelf), isError: true });
    }
  }

  function handleCode(code: string): void {
    const shelf = parseShelfLabel(code);
    if (shelf) return handleShelf(shelf);
    const matches = findCodeMatches(snapshot.getValue(), code);
    if (matches.length === 1 && matches[0]) return acceptMatch(matches[0]);
    if (matches.length === 0 && onUnknownCode?.(cleanBarcode(code))) return signalScan('accepted');
    signalScan('unresolved');
    setUnresolvedScan((openScan) => openScan ?? { code: cleanBarcode(code), matches });
  }

  function identifyCode(code: string): string | undefined {
    return parseShelfLabel(code) ? code : findCodeMatches(snapshot.getValue(), code)[0]?.product.id;
  }

  function handleCameraRead({ codes, isFallback }: CameraRead): boolean {
    const scans = readFilter.selectScans(codes, isFallback, performance.now(), identifyCode);
    scans.forEach(handleCode);
    return scans.length > 0;
  }

  function resolveScan(match: CodeMatch | undefined): void {
    setUnresolvedScan(undefined);
    if (match) acceptMatch(match);
  }

  return { lastMatch, unresolvedScan, handleCode, handleCameraRead, resolveScan };
}
