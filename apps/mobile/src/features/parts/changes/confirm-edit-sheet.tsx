import { needsConversion, type ProductEdits } from '@fti/domain/commands/catalog/update-product';
import type { Product } from '@fti/domain/rows/catalog';
import { calculateProductStock } from '@fti/domain/rows/product-stock';
import type { RowReader } from '@fti/domain/rows/row-store';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import {
  ConversionFields,
  INITIAL_CONVERSION_TEXTS,
  NO_CONVERSION_MESSAGE,
  parseConversion,
} from './conversion-fields';
import { StockEffectSummary, useStockEffect } from './stock-effect';

function isConverted(rows: RowReader, product: Product, { unit = product.unit }: ProductEdits): boolean {
  return needsConversion(rows, product, unit);
}

/** Whether `edit` changes what the part's stock is counted in, or what it is worth. */
export function affectsStock(rows: RowReader, product: Product, edit: ProductEdits): boolean {
  const isRevalued = edit.unit_cost !== undefined && calculateProductStock(rows, product).quantity > 0;
  return isRevalued || isConverted(rows, product, edit);
}

interface ConfirmEditSheetProps {
  product: Product;
  edit: ProductEdits;
  onClose: () => void;
}

/** Shows what an edit does to the stock, and asks for the conversion to a new unit. Saving leaves the screen. */
export function ConfirmEditSheet({ product, edit, onClose }: ConfirmEditSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const isOffline = useIsOffline();
  const [texts, setTexts] = useState(INITIAL_CONVERSION_TEXTS);
  const unit = edit.unit?.trim() ?? product.unit;
  const changesUnit = isConverted(snapshot, product, edit);
  const conversion = parseConversion(texts);
  const command: CommandInput | undefined = changesUnit
    ? conversion && { kind: 'change_unit', product_id: product.id, ...edit, unit, conversion }
    : { kind: 'update_product', product_id: product.id, ...edit };
  const { effect, refusal } = useStockEffect(command, [product]);
  const save = useAction(async (input: CommandInput) => {
    await submitCommand(input);
    onClose();
    navigateBack();
  });
  const offlineReason = changesUnit && isOffline ? 'Changing the unit needs a connection' : undefined;
  const footer = (
    <>
      <Button label="Cancel" variant="plain" onPress={onClose} />
      <Button
        isIrreversible
        label={changesUnit ? `Convert to ${unit}` : 'Change cost'}
        isBusy={save.isRunning}
        blockedReason={offlineReason ?? (command ? undefined : NO_CONVERSION_MESSAGE)}
        onPress={() => command && save.run(command)}
      />
    </>
  );
  return (
    <Sheet title={changesUnit ? 'Change the unit?' : 'Change the cost?'} footer={footer} onClose={onClose}>
      {changesUnit && (
        <ConversionFields unit={product.unit} replacementUnit={unit} texts={texts} onChange={setTexts} />
      )}
      <ErrorNotice message={save.isRunning ? undefined : (refusal ?? save.error)} />
      <StockEffectSummary effect={effect} />
      {changesUnit && (
        <Text variant="detail" color="muted">
          {`Levels, open orders and barcodes convert too, and past movements stay in ${product.unit}. If only the word was wrong, enter 1 = 1 to rename it everywhere.`}
        </Text>
      )}
    </Sheet>
  );
}
