import { validateReviewedLine, type ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import { formatUnitCost, validateUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity, parseDecimal } from '@fti/domain/primitives/quantity';
import { convertToStockUnits } from '@fti/domain/receipts/receipt';
import type { Product } from '@fti/domain/rows/catalog';
import { useForm, useSelector } from '@tanstack/react-form';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { ProductPicker } from '@/shared/pickers/product-picker';
import { Button } from '@/ui/button';
import { FormTextField, requireNonBlank } from '@/ui/form';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

/** A line whose cost is still text. */
type LineValues = Omit<ReviewedLine, 'unit_cost'> & { unit_cost: string };

const BLANK_VALUES: LineValues = {
  description: '',
  qty: 1,
  unit_cost: '',
  pack_quantity: 1,
  product_id: null,
  accepted: true,
  issued: true,
};

const STEPPER_FIELDS = [
  { name: 'qty', label: 'Quantity' },
  { name: 'pack_quantity', label: 'Pack of' },
] as const;

interface LineSheetProps {
  /** Absent for a new line. */
  line?: ReviewedLine;
  locationId: string;
  addsStock: boolean;
  onSave: (line: ReviewedLine) => void;
  onClose: () => void;
}

function toReviewedLine(values: LineValues): ReviewedLine {
  return { ...values, unit_cost: parseDecimal(values.unit_cost) };
}

function StockPreview({ line }: { line: ReviewedLine }): ReactNode {
  const { currency } = useOrganization();
  if (validateReviewedLine(line)) return null;
  const { qty, unit_cost } = convertToStockUnits(line);
  return (
    <Text variant="detail" color="muted" align="center" aria-live="polite">
      Adds {formatQuantity(qty)} to stock at {formatUnitCost(unit_cost, currency)} each
    </Text>
  );
}

function CatalogButton({
  locationId,
  onSelect,
}: {
  locationId: string;
  onSelect: (product: Product) => void;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label="Search the catalog"
        icon={Search}
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProductPicker locationId={locationId} onSelect={onSelect} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

export function LineSheet({ line, locationId, addsStock, onSave, onClose }: LineSheetProps): ReactNode {
  const { currency } = useOrganization();
  const form = useForm({
    defaultValues: line ? { ...line, unit_cost: String(line.unit_cost) } : BLANK_VALUES,
    onSubmit({ value }) {
      onSave(toReviewedLine(value));
      onClose();
    },
  });
  const values = useSelector(form.store, (state) => state.values);

  function fillFromProduct({ id, name, unit_cost }: Product): void {
    form.setFieldValue('product_id', id);
    form.setFieldValue('description', name);
    form.setFieldValue('unit_cost', String(unit_cost));
  }

  const footer = (
    <>
      {addsStock && <StockPreview line={toReviewedLine(values)} />}
      <Button label="Save line" onPress={() => void form.handleSubmit()} />
    </>
  );
  return (
    <Sheet title={line ? 'Edit line' : 'Add a line'} onClose={onClose} footer={footer}>
      {!line && <CatalogButton locationId={locationId} onSelect={fillFromProduct} />}
      <form.Field name="description" validators={requireNonBlank('Enter a description for the part')}>
        {(field) => <FormTextField field={field} label="Description" />}
      </form.Field>
      <form.Field
        name="unit_cost"
        validators={{ onChange: ({ value }) => validateUnitCost(parseDecimal(value)) }}
      >
        {(field) => (
          <FormTextField field={field} label={`Unit cost as printed (${currency})`} inputMode="decimal" />
        )}
      </form.Field>
      {STEPPER_FIELDS.map(({ name, label }) => (
        <Row key={name} justify="space-between" wrap>
          <Text variant="label">{label}</Text>
          <Stepper label={label} value={values[name]} onChange={(value) => form.setFieldValue(name, value)} />
        </Row>
      ))}
    </Sheet>
  );
}
