import {
  addQuantities,
  formatQuantity,
  parseDecimal,
  validateQuantity,
} from '@fti/domain/primitives/quantity';
import { useMemo, useState } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { applyKeypadKey, type KeypadKey } from '@/ui/keypad-input';
import { listCountBins, type CountBin } from './count-bins';
import { replaceEntry, type DraftEntry } from './count-values';
import type { CountForm } from './use-count-form';

/** The shortest retail barcode has 8 digits. A handheld scanner types it into the focused field. */
const BARCODE_PATTERN = /\d{8}/;

interface Selection {
  binId: string;
  /** Undefined until the first key, which replaces the bin's entry. */
  edit?: { text: string; previousEntry: DraftEntry | undefined };
}

export interface CountEntryState {
  bins: CountBin[];
  selectedBin: CountBin | undefined;
  /** The selected bin's quantity as typed. Empty means not counted. */
  text: string;
  error: string | undefined;
  selectBin: (binId: string | undefined) => void;
  /** Selects the next blank bin, or none after the last. */
  selectNextBin: () => void;
  changeText: (text: string) => void;
  pressKey: (key: KeypadKey) => void;
  /** Adds `quantity` to the bin's entry and selects the bin. */
  addToBin: (binId: string, quantity: number) => void;
}

function validateCountText(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  if (BARCODE_PATTERN.test(text)) return 'That looks like a barcode, not a quantity';
  return validateQuantity(parseDecimal(text), 'nonNegative');
}

/** Tracks the bin being counted. Every valid edit goes straight into the draft, with the time it was made. */
export function useCountEntry({ location, values, setValue }: CountForm): CountEntryState {
  const { clock } = useClient().replica;
  const snapshot = useSnapshot();
  const { shelfCodes, extraBins, entries } = values;
  const scopeBins = useMemo(
    () => listCountBins(snapshot, location.id, { shelfCodes, extraBins }),
    [snapshot, location.id, shelfCodes, extraBins],
  );
  // Filtering only when needed keeps the array's identity, so a key press does not lay out the list again.
  const bins = scopeBins.some((bin) => bin.isArchived)
    ? scopeBins.filter((bin) => !bin.isArchived || bin.id in entries)
    : scopeBins;

  function findBlankBin(startIndex: number): Selection | undefined {
    const bin = bins.find(({ id }, index) => index >= startIndex && !(id in entries));
    return bin && { binId: bin.id };
  }

  const [selection, setSelection] = useState(() => findBlankBin(0));
  const selectedIndex = bins.findIndex((bin) => bin.id === selection?.binId);
  const selectedEntry = selection && entries[selection.binId];
  const text = selection?.edit?.text ?? (selectedEntry ? formatQuantity(selectedEntry.counted) : '');

  function changeText(nextText: string): void {
    if (!selection) return;
    const { binId, edit = { previousEntry: selectedEntry } } = selection;
    const typedEntry =
      nextText.trim() === ''
        ? undefined
        : { counted: parseDecimal(nextText), counted_at: clock.getTimestamp() };
    // Invalid text restores the previous entry, so its valid prefix is not left behind as the count.
    const entry = validateCountText(nextText) ? edit.previousEntry : typedEntry;
    setSelection({ binId, edit: { ...edit, text: nextText } });
    setValue('entries', (current) => replaceEntry(current, binId, entry));
  }

  function addToBin(binId: string, quantity: number): void {
    const counted_at = clock.getTimestamp();
    setSelection({ binId });
    setValue('entries', (current) =>
      replaceEntry(current, binId, {
        counted: addQuantities(current[binId]?.counted ?? 0, quantity),
        counted_at,
      }),
    );
  }

  return {
    bins,
    selectedBin: bins[selectedIndex],
    text,
    error: validateCountText(text),
    selectBin: (binId) => setSelection(binId === undefined ? undefined : { binId }),
    selectNextBin: () => setSelection(findBlankBin(selectedIndex + 1)),
    changeText,
    pressKey: (key) => changeText(applyKeypadKey(selection?.edit || key === 'delete' ? text : '', key)),
    addToBin,
  };
}
