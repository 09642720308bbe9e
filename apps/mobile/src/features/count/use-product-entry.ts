import type { ShelfLabel } from '@fti/domain/codes/shelf-label';
import type { Product } from '@fti/domain/rows/catalog';
import { useState } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useShowToast } from '@/ui/toast';
import { chooseExtraBin, type CountBin } from './count-bins';
import type { CountEntryState } from './use-count-entry';
import type { CountForm } from './use-count-form';

interface ProductEntryState {
  /** Selects the product's bin, adding one to the count if needed. A scan also adds its `quantity`. */
  enterProduct: (product: Product, quantity?: number) => void;
  /** Selects the shelf's first blank bin. Returns false for a shelf in another location. */
  enterShelf: (shelf: ShelfLabel) => boolean;
  /** Set while a product that is on several of the count's shelves waits for the choice of one. */
  shelfQuestion: { bins: CountBin[]; answer: (binId: string) => void; dismiss: () => void } | undefined;
}

export function useProductEntry(form: CountForm, entry: CountEntryState): ProductEntryState {
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const [ambiguousScan, setAmbiguousScan] = useState<{ bins: CountBin[]; quantity: number | undefined }>();

  function enterBin(binId: string, quantity: number | undefined): void {
    if (quantity === undefined) entry.selectBin(binId);
    else entry.addToBin(binId, quantity);
  }

  function addExtraBin(product: Product): string {
    const shelfCode = entry.selectedBin?.code ?? form.values.shelfCodes?.[0];
    const bin = chooseExtraBin(snapshot, form.location.id, product.id, shelfCode);
    form.setValue('extraBins', (bins) => [...bins.filter(({ id }) => id !== bin.id), bin]);
    return bin.id;
  }

  function enterProduct(product: Product, quantity?: number): void {
    const bins = entry.bins.filter((bin) => bin.product_id === product.id);
    if (entry.selectedBin?.product_id === product.id) enterBin(entry.selectedBin.id, quantity);
    else if (bins.length > 1) setAmbiguousScan({ bins, quantity });
    else enterBin(bins[0]?.id ?? addExtraBin(product), quantity);
  }

  // Opening the shelf, as other screens do, would show the quantities that a count hides.
  function enterShelf({ locationId, code }: ShelfLabel): boolean {
    if (locationId !== form.location.id) return false;
    const bins = entry.bins.filter((bin) => bin.code === code);
    const bin = bins.find(({ id }) => !(id in form.values.entries)) ?? bins[0];
    if (bin) entry.selectBin(bin.id);
    else showToast({ message: `Shelf ${code} is not in this count`, isError: true });
    return true;
  }

  return {
    enterProduct,
    enterShelf,
    shelfQuestion: ambiguousScan && {
      bins: ambiguousScan.bins,
      answer: (binId) => enterBin(binId, ambiguousScan.quantity),
      dismiss: () => setAmbiguousScan(undefined),
    },
  };
}
