import { LIMITS } from '@fti/domain/primitives/limits';
import { formatCount } from '@fti/domain/primitives/text';
import type { Supplier } from '@fti/domain/rows/purchasing';
import { useMemo, useState, type ReactNode } from 'react';
import { useCatalogPercent, useSnapshot } from '@/data/hooks/use-client';
import { keepStoredValues } from '@/shared/suppliers/product-supplier-values';
import { useSupplierEditor } from '@/shared/suppliers/supplier-editor';
import { Button } from '@/ui/button';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { parsePastedParts } from './pasted-parts';

const VISIBLE_ROW_COUNT = 6;
const MAX_SHOWN_PROBLEMS = 5;

function describeProblems(problems: string[]): string {
  const hiddenCount = problems.length - MAX_SHOWN_PROBLEMS;
  return [
    ...problems.slice(0, MAX_SHOWN_PROBLEMS),
    ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : []),
  ].join('\n');
}

export function PastePartsSheet({
  supplier,
  onClose,
}: {
  supplier: Supplier;
  onClose: () => void;
}): ReactNode {
  const snapshot = useSnapshot();
  const products = snapshot.listRows('products');
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const { lines, problems } = useMemo(
    () =>
      parsePastedParts(
        text,
        products.filter(({ conversion }) => !conversion),
      ),
    [text, products],
  );
  const partCount = formatCount(lines.length, 'part');
  const { submitEdit, save, question } = useSupplierEditor(() => {
    onClose();
    showToast({ message: `Saved ${partCount}` });
  });
  const isCatalogComplete = useCatalogPercent() === undefined;
  const emptyReason = lines.length === 0 ? 'Paste some rows first' : undefined;
  const footer = (
    <Button
      label={`Save ${partCount}`}
      blockedReason={isCatalogComplete ? emptyReason : 'Wait for the rest of the catalog'}
      onPress={() => submitEdit(keepStoredValues(snapshot, { supplier_id: supplier.id, lines }, 'pack_size'))}
    />
  );
  return (
    <Sheet title={`Parts from ${supplier.name}`} onClose={onClose} footer={footer}>
      <Text>Copy three columns from a spreadsheet: your SKU, their part number and the units in a pack.</Text>
      <TextField
        label="Rows"
        placeholder="PEX-EL-10, 4471203, 10"
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={VISIBLE_ROW_COUNT}
        maxLength={LIMITS.pushBytes}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isCatalogComplete && problems.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(problems.length, 'row')} will be skipped`}
          message={describeProblems(problems)}
        />
      )}
      <ErrorNotice message={save.error} />
      {question}
    </Sheet>
  );
}
