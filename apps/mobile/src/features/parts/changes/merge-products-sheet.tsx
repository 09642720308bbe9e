import { isSameUnit } from '@fti/domain/primitives/units';
import type { Product } from '@fti/domain/rows/catalog';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { MergeSheet } from '@/shared/merge-sheet';
import {
  ConversionFields,
  INITIAL_CONVERSION_TEXTS,
  NO_CONVERSION_MESSAGE,
  parseConversion,
} from './conversion-fields';
import { StockEffectSummary, useStockEffect } from './stock-effect';

interface MergeProductsSheetProps {
  duplicate: Product;
  keptProduct: Product;
  /** Whether the attention list suggested the merge. */
  isSuggested: boolean;
  onClose: () => void;
}

/** Shows what a merge does to the stock, and asks for the conversion when the units differ. */
export function MergeProductsSheet({
  duplicate,
  keptProduct,
  isSuggested,
  onClose,
}: MergeProductsSheetProps): ReactNode {
  const [texts, setTexts] = useState(INITIAL_CONVERSION_TEXTS);
  const hasSameUnit = isSameUnit(duplicate.unit, keptProduct.unit);
  const conversion = hasSameUnit ? undefined : parseConversion(texts);
  const isComplete = hasSameUnit || conversion !== undefined;
  const command: CommandInput = {
    kind: 'merge_products',
    duplicate_product_id: duplicate.id,
    product_id: keptProduct.id,
    conversion,
  };
  const { effect, refusal } = useStockEffect(isComplete ? command : undefined, [duplicate, keptProduct]);
  return (
    <MergeSheet
      mergeCommand={command}
      dismissCommand={
        isSuggested
          ? { kind: 'update_product', product_id: duplicate.id, distinct_from_id: keptProduct.id }
          : undefined
      }
      label="Merge parts"
      message={`The stock, barcodes and open orders of ${duplicate.name} (${duplicate.sku}) move to ${keptProduct.name} (${keptProduct.sku}). This cannot be undone.`}
      keptName={keptProduct.name}
      blockedReason={isComplete ? undefined : NO_CONVERSION_MESSAGE}
      refusal={refusal}
      onClose={onClose}
    >
      {!hasSameUnit && (
        <ConversionFields
          unit={duplicate.unit}
          replacementUnit={keptProduct.unit}
          texts={texts}
          onChange={setTexts}
        />
      )}
      <StockEffectSummary effect={effect} />
    </MergeSheet>
  );
}
