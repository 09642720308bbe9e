import { LIMITS } from '@fti/domain/primitives/limits';
import { parseUnitCost, validateUnitCost, validateUnitPrice } from '@fti/domain/primitives/money';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { FormTextField, requireNonBlank, type FormTextFieldProps } from '@/ui/form';
import { BARCODE_INPUT_PROPS } from './scanner/barcode-field';

type ProductFieldProps = Omit<FormTextFieldProps, 'label'>;

export const PRODUCT_VALIDATORS = {
  name: requireNonBlank('Enter a name for the part'),
  unit: requireNonBlank('Enter a unit'),
  unit_cost: {
    onChange: ({ value }: { value: string }): string | undefined => validateUnitCost(parseUnitCost(value)),
  },
  sell_price: {
    onChange: ({ value }: { value: string }): string | undefined => validateUnitPrice(parseUnitCost(value)),
  },
};

export function UnitCostField(props: ProductFieldProps): ReactNode {
  const { currency } = useOrganization();
  return <FormTextField {...props} label={`Unit cost (${currency})`} inputMode="decimal" />;
}

export function SellPriceField(props: ProductFieldProps): ReactNode {
  const { currency } = useOrganization();
  return (
    <FormTextField
      {...props}
      label={`Sell price (${currency}, optional)`}
      hint="What a customer pays for one. Left blank, it is the cost plus the markup on To bill."
      inputMode="decimal"
    />
  );
}

export function UnitField(props: ProductFieldProps): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Unit"
      hint="For example each, ft or lb"
      autoCapitalize="none"
      maxLength={LIMITS.codeLength}
    />
  );
}

export function OptionalBarcodeField(props: ProductFieldProps): ReactNode {
  return <FormTextField {...props} {...BARCODE_INPUT_PROPS} label="Barcode (optional)" />;
}
