import { extractItemCode } from '@fti/domain/codes/barcode';
import { findCodeMatches, type CodeMatch } from '@fti/domain/codes/barcode-lookup';
import { DEFAULT_UNIT } from '@fti/domain/commands/catalog/create-product';
import { parseUnitCost } from '@fti/domain/primitives/money';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { FormTextField } from '@/ui/form';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { OptionalBarcodeField, PRODUCT_VALIDATORS, UnitCostField, UnitField } from '../product-fields';
import { SaveButton } from './save-button';

interface NewProductSheetProps {
  initialName?: string;
  initialBarcode?: string;
  /** Also called with an existing product that the user takes instead. */
  onCreate: (match: CodeMatch) => void;
  /** Takes the place of `onCreate` for an existing product. */
  onUseExisting?: (productId: string) => void;
  onClose: () => void;
}

export function NewProductSheet({
  initialName = '',
  initialBarcode = '',
  onCreate,
  onUseExisting,
  onClose,
}: NewProductSheetProps): ReactNode {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const [productId] = useState(() => client.platform.generateId());

  function selectProduct(id: string, barcode: string): void {
    const snapshot = client.replica.snapshot.getValue();
    const product = snapshot.getRow('products', id);
    if (product) onCreate(findCodeMatches(snapshot, barcode, [product])[0] ?? { product, quantity: 1 });
  }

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
      selectProduct(productId, value.barcode);
    },
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <form.Subscribe selector={(state) => state.values}>
      {({ name, barcode }) => (
        <SaveButton
          label="Save part"
          duplicateQuery={{ table: 'products', id: productId, name, barcode }}
          duplicateAction={{ verb: 'Use', onSelect: (id) => (onUseExisting ?? selectProduct)(id, barcode) }}
          onSave={submit.run}
        />
      )}
    </form.Subscribe>
  );
  return (
    <Sheet title="Create off-catalog product" onClose={onClose} footer={footer}>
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
