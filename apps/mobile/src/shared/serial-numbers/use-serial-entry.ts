import { hasGtin } from '@fti/domain/codes/barcode';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { extractSerialNumber } from '@fti/domain/serial-numbers/scanned-serial';
import {
  listIssuedUnits,
  normalizeSerialNumber,
  type IssuedQuantity,
  type IssuedUnits,
} from '@fti/domain/serial-numbers/serial-entries';
import { useState } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { CameraRead } from '@/device/camera/camera-read';
import { signalScan } from '@/device/scan-feedback';
import { useLabelCodes } from './use-label-codes';

/** What a form issues, and the serial numbers that it has for that. */
export interface SerialNumberField {
  quantities: IssuedQuantity[];
  entries: SerialEntry[];
  onChange: (entries: SerialEntry[]) => void;
}

/** Returns the products of `field` that take serial numbers. */
export function useSerializedUnits({
  quantities,
  entries,
}: Omit<SerialNumberField, 'onChange'>): IssuedUnits[] {
  return listIssuedUnits(useSnapshot(), quantities, entries).filter(
    (units) => units.missingCount + units.entries.length > 0,
  );
}

interface SerialEntryState {
  allUnits: IssuedUnits[];
  /** The product that gets the next serial number. Undefined when none is missing. */
  target: IssuedUnits | undefined;
  selectTarget: (productId: string) => void;
  /** Codes that the camera has seen, of which the user has to choose. */
  candidates: string[];
  error: string | undefined;
  addSerialNumber: (text: string) => void;
  removeEntry: (entry: SerialEntry) => void;
  handleScannedCode: (code: string) => void;
  /** Returns whether the read had a new code. */
  handleCameraRead: (read: CameraRead) => boolean;
}

export function useSerialEntry(field: SerialNumberField): SerialEntryState {
  const { entries, onChange } = field;
  const snapshot = useSnapshot();
  const allUnits = useSerializedUnits(field);
  const [selectedProductId, selectTarget] = useState<string>();
  const [seenCandidates, setSeenCandidates] = useState<string[]>([]);
  const [removedNumbers, setRemovedNumbers] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const { handleCameraRead, forgetCodes } = useLabelCodes(handleLabel);
  const incompleteUnits = allUnits.filter(({ missingCount }) => missingCount > 0);
  const target =
    incompleteUnits.find(({ product }) => product.id === selectedProductId) ?? incompleteUnits[0];

  function isEntered(serialNumber: string): boolean {
    return allUnits.some((units) => units.entries.some((entry) => entry.serial_number === serialNumber));
  }

  function addSerialNumber(text: string): void {
    const serial_number = normalizeSerialNumber(text);
    if (!target || serial_number === '') return;
    const isRepeat = target.entries.some((entry) => entry.serial_number === serial_number);
    setError(isRepeat ? `${serial_number} is already entered` : undefined);
    if (isRepeat) return;
    setSeenCandidates([]);
    onChange([...entries, { product_id: target.product.id, serial_number }]);
  }

  function removeEntry(entry: SerialEntry): void {
    forgetCodes();
    setRemovedNumbers([...removedNumbers, entry.serial_number]);
    onChange(entries.filter((each) => each !== entry));
  }

  function handleScannedCode(code: string): void {
    const serialNumber = extractSerialNumber(snapshot, code);
    signalScan(target && serialNumber !== undefined && !isEntered(serialNumber) ? 'accepted' : 'unresolved');
    if (serialNumber !== undefined) addSerialNumber(serialNumber);
    else setError('That code is not a serial number. Scan another one on the label, or type it.');
  }

  /** A model number looks like a serial number, and a serial number can pass for a GTIN. In doubt, the user chooses. */
  function handleLabel(codes: string[]): void {
    const newNumbers = codes
      .flatMap((code) => extractSerialNumber(snapshot, code) ?? [])
      .filter((each) => !isEntered(each));
    if (newNumbers.length === 0) return;
    const candidates = Array.from(new Set([...seenCandidates, ...newNumbers]));
    const [likelyNumber, otherNumber] = candidates.filter(
      (each) => !hasGtin(each) && !removedNumbers.includes(each),
    );
    const isCertain = likelyNumber !== undefined && otherNumber === undefined;
    signalScan(isCertain ? 'accepted' : 'unresolved');
    if (isCertain) addSerialNumber(likelyNumber);
    else setSeenCandidates(candidates);
  }

  return {
    allUnits,
    target,
    selectTarget,
    candidates: seenCandidates,
    error,
    addSerialNumber,
    removeEntry,
    handleScannedCode,
    handleCameraRead,
  };
}
