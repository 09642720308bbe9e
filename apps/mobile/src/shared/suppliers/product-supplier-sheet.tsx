import { validatePackSize } from '@fti/domain/orders/packs';
import { findActiveSupplier, findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { LIMITS } from '@fti/domain/primitives/limits';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { FormTextField, validateOnSubmit } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import {
  buildInitialValues,
  buildSupplierEdit,
  getSingleItem,
  type ProductSupplierValues,
} from './product-supplier-values';
import { RemoveSupplierButton, useSupplierEditor } from './supplier-editor';
import { SupplierPickerRow } from './supplier-picker';

interface ProductSupplierSheetProps {
  products: Product[];
  onSaved?: () => void;
  onClose: () => void;
}

function getBlockedReason({ supplierId, partNumber, packSize }: ProductSupplierValues): string | undefined {
  if (supplierId) return undefined;
  if (partNumber.trim() !== '') return 'Choose a supplier first';
  return packSize.trim() === '' ? 'Choose a supplier or a pack size' : undefined;
}

/** Sets the supplier and pack size of any number of products, and the supplier's part number of a single one. */
export function ProductSupplierSheet({ products, onSaved, onClose }: ProductSupplierSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const product = getSingleItem(products);
  const productIds = products.map(({ id }) => id);
  const [defaultValues] = useState(() => buildInitialValues(snapshot, productIds));
  const { submitEdit, save, question } = useSupplierEditor(() => {
    onClose();
    onSaved?.();
  });
  const form = useForm({
    defaultValues,
    onSubmit({ value }) {
      submitEdit(buildSupplierEdit(snapshot, productIds, defaultValues, value));
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const partCount = formatCount(products.length, 'part');
  const hasSupplier = productIds.some((id) => findActiveSupplier(snapshot, id));

  /** The saved part number and pack size are the previous supplier's. */
  function clearSavedTerms(): void {
    if (!product || !findProductSupplier(snapshot, product.id)?.supplier_id) return;
    for (const name of ['partNumber', 'packSize'] as const) {
      if (form.getFieldValue(name) === defaultValues[name]) form.setFieldValue(name, '');
    }
  }

  const footer = (
    <form.Subscribe selector={(state) => getBlockedReason(state.values)}>
      {(blockedReason) => (
        <Button label={`Save ${partCount}`} blockedReason={blockedReason} onPress={submit.run} />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title={product?.name ?? `Supplier of ${partCount}`} onClose={onClose} footer={footer}>
      <form.Field name="supplierId" listeners={{ onChange: clearSavedTerms }}>
        {(field) => (
          <SupplierPickerRow
            supplierId={field.state.value}
            hint={hasSupplier ? 'Or leave it, and each part keeps its own' : undefined}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {product && (
        <form.Field name="partNumber">
          {(field) => (
            <FormTextField
              field={field}
              label="Their part number (optional)"
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={LIMITS.codeLength}
            />
          )}
        </form.Field>
      )}
      <form.Field
        name="packSize"
        validators={validateOnSubmit((text) => validatePackSize(parseOptionalDecimal(text)))}
      >
        {(field) => (
          <FormTextField
            field={field}
            label="Units in a pack (optional)"
            hint={product ? 'Enter 1 if it is sold singly' : 'Leave it blank, and each part keeps its own'}
            inputMode="numeric"
          />
        )}
      </form.Field>
      <ErrorNotice message={save.error} />
      <RemoveSupplierButton productIds={productIds} save={save} />
      {question}
    </Sheet>
  );
}
