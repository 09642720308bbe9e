import type { ProductDetails, ProductFields } from '@fti/domain/commands/catalog/update-product';
import { LIMITS } from '@fti/domain/primitives/limits';
import { parseUnitCost } from '@fti/domain/primitives/money';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { SaveButton } from '@/shared/pickers/save-button';
import {
  OptionalBarcodeField,
  PRODUCT_VALIDATORS,
  SellPriceField,
  UnitCostField,
  UnitField,
} from '@/shared/product-fields';
import { CheckboxRow } from '@/ui/checkbox-row';
import { FormTextField } from '@/ui/form';
import { Column } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { formatNicknames, NICKNAMES_VALIDATORS, NicknamesField, parseNicknames } from './nicknames-field';

/** Without `is_serialized`, the form leaves that field out. */
export type ProductFormFields = ProductFields & Partial<ProductDetails>;

interface ProductFormProps {
  title: string;
  productId: string;
  initialFields: ProductFormFields;
  /** Replaces the Save button. */
  blockingNotice?: ReactNode;
  onSubmit: (fields: ProductFormFields) => Promise<void>;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function ProductForm({
  title,
  productId,
  initialFields,
  blockingNotice,
  onSubmit,
  children,
}: ProductFormProps): ReactNode {
  const { name, sku, barcode, unit, unit_cost, sell_price, off_catalog, nicknames } = initialFields;
  const initialNicknamesText = formatNicknames(nicknames ?? []);
  const form = useForm({
    defaultValues: {
      name,
      sku,
      unit,
      off_catalog,
      is_serialized: initialFields.is_serialized,
      barcode: barcode ?? '',
      unit_cost: unit_cost === 0 ? '' : String(unit_cost),
      sell_price: String(sell_price ?? ''),
      nicknamesText: initialNicknamesText,
    },
    onSubmit: ({ value: { nicknamesText, ...value } }) =>
      onSubmit({
        ...value,
        barcode: value.barcode || null,
        unit_cost: parseUnitCost(value.unit_cost),
        sell_price: parseOptionalDecimal(value.sell_price),
        ...(nicknamesText !== initialNicknamesText && { nicknames: parseNicknames(nicknamesText) }),
      }),
  });
  const submit = useAction(() => form.handleSubmit());
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <form.Subscribe selector={(state) => state.values}>
        {(values) => (
          <SaveButton
            label="Save part"
            duplicateQuery={{ table: 'products', id: productId, ...values }}
            duplicateAction={{ verb: 'Open', onSelect: (id) => router.push(`/products/${id}`) }}
            onSave={submit.run}
          />
        )}
      </form.Subscribe>
    </>
  );
  return (
    <Screen title={title} footer={blockingNotice || footer}>
      <Column gap="lg">
        <form.Field name="name" validators={PRODUCT_VALIDATORS.name}>
          {(field) => <FormTextField field={field} label="Name" />}
        </form.Field>
        <form.Field name="unit_cost" validators={PRODUCT_VALIDATORS.unit_cost}>
          {(field) => (
            <UnitCostField
              field={field}
              hint="What you pay for one. Past movements keep the cost they had."
            />
          )}
        </form.Field>
        <form.Field name="sell_price" validators={PRODUCT_VALIDATORS.sell_price}>
          {(field) => <SellPriceField field={field} />}
        </form.Field>
        <form.Field name="unit" validators={PRODUCT_VALIDATORS.unit}>
          {(field) => <UnitField field={field} />}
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
        <form.Field name="barcode">{(field) => <OptionalBarcodeField field={field} />}</form.Field>
        <form.Field name="nicknamesText" validators={NICKNAMES_VALIDATORS}>
          {(field) => <NicknamesField field={field} />}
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
        <form.Field name="is_serialized">
          {(field) =>
            field.state.value !== undefined && (
              <RowGroup>
                <CheckboxRow
                  title="Has serial numbers"
                  subtitle="Issuing it asks for the serial number of each unit"
                  isChecked={field.state.value}
                  onChange={field.handleChange}
                />
              </RowGroup>
            )
          }
        </form.Field>
      </Column>
      {children}
    </Screen>
  );
}
