import { extractItemCode } from '@fti/domain/barcode';
import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import { LIMITS } from '@fti/domain/limits';
import { parseUnitCost, validateUnitCost } from '@fti/domain/money';
import type { Product } from '@fti/domain/rows/catalog';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient, useOrganization } from '@/data/hooks/use-client';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Button } from '@/ui/button';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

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
  const { currency } = useOrganization();
  const [productId] = useState(() => client.platform.generateId());
  const form = useForm({
    defaultValues: { name: initialName, barcode: initialBarcode, unit: DEFAULT_UNIT, unit_cost: '' },
    async onSubmit({ value }) {
      await client.queueCommands([
        {
          ...value,
          kind: 'create_product',
          client_id: productId,
          product_id: productId,
          unit_cost: parseUnitCost(value.unit_cost),
          off_catalog: true,
        },
      ]);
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
      <form.Field name="name" validators={requireNonBlank('Enter a name for the part')}>
        {(field) => <FormTextField field={field} label="Name" autoFocus />}
      </form.Field>
      <form.Field
        name="unit_cost"
        validators={{ onChange: ({ value }) => validateUnitCost(parseUnitCost(value)) }}
      >
        {(field) => (
          <FormTextField
            field={field}
            label={`Unit cost (${currency})`}
            hint="If you leave it blank, a manager is asked to price it"
            inputMode="decimal"
          />
        )}
      </form.Field>
      <form.Field name="unit">
        {(field) => (
          <FormTextField field={field} label="Unit" autoCapitalize="none" maxLength={LIMITS.codeLength} />
        )}
      </form.Field>
      <form.Field name="barcode">
        {(field) => (
          <FormTextField
            field={field}
            label="Barcode (optional)"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={LIMITS.barcodeLength}
          />
        )}
      </form.Field>
      <ErrorNotice message={submit.error} />
    </Sheet>
  );
}
