import { extractItemCode } from '@fti/domain/codes/barcode';
import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import { parseUnitCost } from '@fti/domain/primitives/money';
import type { Product } from '@fti/domain/rows/catalog';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { OptionalBarcodeField, PRODUCT_VALIDATORS, UnitCostField, UnitField } from '../product-fields';

interface NewProductSheetProps {
  initialName?: string;
  initialBarcode?: string;
  onCreate: (product: Product) => void;
  onClose: () => void;
}

export function NewProductSheet({
  initialName = '',
  initialBarcode = '',
  onCreate,
  onClose,
}: NewProductSheetProps): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const [productId] = useState(() => client.platform.generateId());
  const form = useForm({
    defaultValues: { name: initialName, barcode: initialBarcode, unit: DEFAULT_UNIT, unit_cost: '' },
    async onSubmit({ value }) {
      await submitCommand({
        ...value,
        kind: 'create_product',
        client_id: productId,
        product_id: productId,
        unit_cost: parseUnitCost(value.unit_cost),
        off_catalog: true,
      });
      const product = client.replica.snapshot.getValue().getRow('products', productId);
      if (product) onCreate(product);
    },
  });
  const submit = useAction(() => form.handleSubmit());
  return (
    <Sheet
      title="Create off-catalog product"
      onClose={onClose}
      footer={<Button label="Save product" onPress={submit.run} />}
    >
      <KeyboardScanner onCode={(code) => form.setFieldValue('barcode', extractItemCode(code))} />
      <form.Field name="name" validators={PRODUCT_VALIDATORS.name}>
        {(field) => <FormTextField field={field} label="Name" autoFocus />}
      </form.Field>
      <form.Field name="unit_cost" validators={PRODUCT_VALIDATORS.unit_cost}>
        {(field) => (
          <UnitCostField field={field} hint="If you leave it blank, a manager is asked to price it" />
        )}
      </form.Field>
      <form.Field name="unit" validators={PRODUCT_VALIDATORS.unit}>
        {(field) => <UnitField field={field} />}
      </form.Field>
      <form.Field name="barcode">{(field) => <OptionalBarcodeField field={field} />}</form.Field>
      <ErrorNotice message={submit.error} />
    </Sheet>
  );
}
