import { validatePackSize } from '@fti/domain/orders/packs';
import { findActiveSupplier, findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { LIMITS } from '@fti/domain/primitives/limits';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { RowReader } from '@fti/domain/rows/row-store';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { FormTextField, validateOnSubmit } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SupplierPickerRow } from './supplier-picker';

interface FormValues {
  supplierId: string | null;
  partNumber: string;
  packSize: string;
}

interface ProductSupplierSheetProps {
  products: Product[];
  onSaved?: () => void;
  onClose: () => void;
}

function getSingleItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function buildInitialValues(rows: RowReader, products: Product[]): FormValues {
  const supplierIds = new Set(products.map(({ id }) => findActiveSupplier(rows, id)?.id));
  const product = getSingleItem(products);
  const productSupplier = product && findProductSupplier(rows, product.id);
  return {
    supplierId: getSingleItem(Array.from(supplierIds)) ?? null,
    partNumber: productSupplier?.part_number ?? '',
    packSize: String(productSupplier?.pack_size ?? ''),
  };
}

function buildCommand(products: Product[], { supplierId, partNumber, packSize }: FormValues): CommandInput {
  const pack_size = parseOptionalDecimal(packSize);
  const fields =
    products.length === 1 ? { part_number: partNumber, pack_size } : { pack_size: pack_size ?? undefined };
  return {
    kind: 'set_product_suppliers',
    supplier_id: supplierId,
    lines: products.map(({ id }) => ({ product_id: id, ...(supplierId !== null && fields) })),
  };
}

/** Sets the supplier and pack size of any number of products, and the supplier's part number of a single one. */
export function ProductSupplierSheet({ products, onSaved, onClose }: ProductSupplierSheetProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const product = getSingleItem(products);
  const [defaultValues] = useState(() => buildInitialValues(snapshot, products));
  const form = useForm({
    defaultValues,
    async onSubmit({ value }) {
      await submitCommand(buildCommand(products, value));
      onClose();
      onSaved?.();
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const partCount = formatCount(products.length, 'part');
  const hasSupplier = products.some(({ id }) => findActiveSupplier(snapshot, id));

  /** The saved part number and pack size are the previous supplier's. */
  function clearSavedTerms(): void {
    for (const name of ['partNumber', 'packSize'] as const) {
      if (form.getFieldValue(name) === defaultValues[name]) form.setFieldValue(name, '');
    }
  }

  const footer = (
    <form.Subscribe selector={(state) => state.values.supplierId}>
      {(supplierId) => (
        <Button
          label={supplierId ? `Save ${partCount}` : `Remove the supplier of ${partCount}`}
          variant={supplierId ? 'primary' : 'danger'}
          blockedReason={supplierId || hasSupplier ? undefined : 'Choose a supplier first'}
          onPress={submit.run}
        />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title={product?.name ?? `Supplier of ${partCount}`} onClose={onClose} footer={footer}>
      <form.Field name="supplierId" listeners={{ onChange: clearSavedTerms }}>
        {(field) => <SupplierPickerRow supplierId={field.state.value} onChange={field.handleChange} />}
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
              onSubmitEditing={() => submit.run()}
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
            hint={product ? 'Enter 1 if it is sold singly' : 'Applies to every chosen part'}
            inputMode="numeric"
            onSubmitEditing={() => submit.run()}
          />
        )}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </Sheet>
  );
}
