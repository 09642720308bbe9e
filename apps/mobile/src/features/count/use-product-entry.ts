import type { Product } from '@fti/domain/rows/catalog';
import { useState } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { chooseExtraBin, type CountBin } from './count-bins';
import type { CountEntryState } from './use-count-entry';
import type { CountForm } from './use-count-form';

interface ProductEntryState {
  /** Selects the product's bin, adding one to the count if needed. A scan also adds its `quantity`. */
  enterProduct: (product: Product, quantity?: number) => void;
  /** Set while a product that is on several of the count's shelves waits for the choice of one. */
  shelfQuestion: { bins: CountBin[]; answer: (binId: string) => void; dismiss: () => void } | undefined;
}

export function useProductEntry(form: CountForm, entry: CountEntryState): ProductEntryState {
  const snapshot = useSnapshot();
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

  return {
    enterProduct,
    shelfQuestion: ambiguousScan && {
      bins: ambiguousScan.bins,
      answer: (binId) => enterBin(binId, ambiguousScan.quantity),
      dismiss: () => setAmbiguousScan(undefined),
    },
  };
}
