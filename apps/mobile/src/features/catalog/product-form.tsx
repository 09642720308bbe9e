import type { ProductFields } from '@fti/domain/commands/catalog/update-product';
import { LIMITS } from '@fti/domain/limits';
import { parseUnitCost, validateUnitCost } from '@fti/domain/money';
import { useForm } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useOrganization } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';

interface ProductFormProps {
  title: string;
  initialFields: ProductFields;
  onSubmit: (fields: ProductFields) => Promise<void>;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function ProductForm({ title, initialFields, onSubmit, children }: ProductFormProps): ReactNode {
  const { currency } = useOrganization();
  const { name, sku, barcode, unit, unit_cost, off_catalog } = initialFields;
  const form = useForm({
    defaultValues: {
      name,
      sku,
      unit,
      off_catalog,
      barcode: barcode ?? '',
      unit_cost: unit_cost === 0 ? '' : String(unit_cost),
    },
    onSubmit: ({ value }) =>
      onSubmit({
        ...value,
        barcode: value.barcode || null,
        unit_cost: parseUnitCost(value.unit_cost),
      }),
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button label="Save part" onPress={submit.run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Column gap="lg">
        <form.Field name="name" validators={requireNonBlank('Enter a name for the part')}>
          {(field) => <FormTextField field={field} label="Name" />}
        </form.Field>
        <form.Field
          name="unit_cost"
          validators={{ onChange: ({ value }) => validateUnitCost(parseUnitCost(value)) }}
        >
          {(field) => (
            <FormTextField
              field={field}
              label={`Unit cost (${currency})`}
              hint="What you pay for one. Past movements keep the cost they had."
              inputMode="decimal"
            />
          )}
        </form.Field>
        <form.Field name="unit" validators={requireNonBlank('Enter a unit')}>
          {(field) => (
            <FormTextField
              field={field}
              label="Unit"
              hint="For example each, ft or lb"
              autoCapitalize="none"
              maxLength={LIMITS.codeLength}
            />
          )}
        </form.Field>
        <form.Field name="sku">
          {(field) => (
            <FormTextField
              field={field}
              label="SKU"
              hint={sku === '' ? 'Leave it blank to have one made' : undefined}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={LIMITS.codeLength}
            />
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
        <form.Field name="off_catalog">
          {(field) => (
            <RowGroup>
              <CheckboxRow
                title="Off-catalog"
                subtitle="Bought on the road, and not a part you normally stock"
                isChecked={field.state.value}
                onChange={field.handleChange}
              />
            </RowGroup>
          )}
        </form.Field>
      </Column>
      {children}
    </Screen>
  );
}
