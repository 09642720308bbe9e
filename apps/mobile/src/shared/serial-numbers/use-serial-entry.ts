import { hasGtin } from '@fti/domain/codes/barcode';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import { extractSerialNumber } from '@fti/domain/serial-numbers/scanned-serial';
import {
  listIssuedUnits,
  normalizeSerialNumber,
  type IssuedQuantity,
  type IssuedUnits,
} from '@fti/domain/serial-numbers/serial-entries';
import { useRef, useState } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import type { CameraRead } from '@/device/camera/camera-read';
import { signalScan } from '@/device/scan-feedback';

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
  const [error, setError] = useState<string>();
  // A label stays in view for many frames, and a removed code must not come back by itself.
  const handledCodesRef = useRef(new Set<string>());
  // Looking a code up reads the whole catalog, which is too slow for every frame.
  const numbersByCodeRef = useRef(new Map<string, string | undefined>());
  const incompleteUnits = allUnits.filter(({ missingCount }) => missingCount > 0);
  const target =
    incompleteUnits.find(({ product }) => product.id === selectedProductId) ?? incompleteUnits[0];
  const isEntered = (serialNumber: string): boolean =>
    allUnits.some((units) => units.entries.some((entry) => entry.serial_number === serialNumber));

  function getSerialNumber(code: string): string | undefined {
    const numbersByCode = numbersByCodeRef.current;
    if (!numbersByCode.has(code)) numbersByCode.set(code, extractSerialNumber(snapshot, code));
    return numbersByCode.get(code);
  }

  function addSerialNumber(text: string): void {
    const serial_number = normalizeSerialNumber(text);
    if (!target || serial_number === '') return;
    const isRepeat = target.entries.some((entry) => entry.serial_number === serial_number);
    setError(isRepeat ? `${serial_number} is already entered` : undefined);
    if (!isRepeat) onChange([...entries, { product_id: target.product.id, serial_number }]);
  }

  function removeEntry(entry: SerialEntry): void {
    handledCodesRef.current.add(entry.serial_number);
    onChange(entries.filter((each) => each !== entry));
  }

  function handleScannedCode(code: string): void {
    const serialNumber = getSerialNumber(code);
    signalScan(target && serialNumber !== undefined && !isEntered(serialNumber) ? 'accepted' : 'unresolved');
    if (serialNumber !== undefined) addSerialNumber(serialNumber);
    else setError('That code is not a serial number. Scan another one on the label, or type it.');
  }

  function handleCameraRead({ codes }: CameraRead): boolean {
    const visibleNumbers = Array.from(new Set(codes.flatMap((code) => getSerialNumber(code) ?? [])));
    const newNumbers = visibleNumbers.filter(
      (each) => !handledCodesRef.current.has(each) && !isEntered(each),
    );
    for (const serialNumber of newNumbers) handledCodesRef.current.add(serialNumber);
    // A model number looks like a serial number, and a serial number can pass for a GTIN. In doubt, the user chooses.
    const [likelyNumber = '', otherNumber] = visibleNumbers.filter((each) => !hasGtin(each));
    const isCertain = otherNumber === undefined && newNumbers.includes(likelyNumber);
    if (newNumbers.length > 0) signalScan(isCertain ? 'accepted' : 'unresolved');
    if (isCertain) addSerialNumber(likelyNumber);
    else if (visibleNumbers.some((each) => !seenCandidates.includes(each))) setSeenCandidates(visibleNumbers);
    return newNumbers.length > 0;
  }

  return {
    allUnits,
    target,
    selectTarget,
    candidates: seenCandidates.filter((each) => !isEntered(each)),
    error,
    addSerialNumber,
    removeEntry,
    handleScannedCode,
    handleCameraRead,
  };
}
