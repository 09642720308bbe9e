import { parseDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import type { UnitConversion } from '@fti/domain/rows/catalog';
import { validateConversion } from '@fti/domain/rows/unit-conversion';
import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

/** A `UnitConversion` as typed. */
export type ConversionTexts = Record<keyof UnitConversion, string>;

export const INITIAL_CONVERSION_TEXTS: ConversionTexts = { qty: '1', replacement_qty: '' };
export const NO_CONVERSION_MESSAGE = 'Enter how the units compare';

function validateText(text: string): string | undefined {
  return text.trim() === '' ? undefined : validateQuantity(parseDecimal(text), 'positive');
}

/** Returns undefined while a side is blank or invalid. */
export function parseConversion(texts: ConversionTexts): UnitConversion | undefined {
  const conversion = { qty: parseDecimal(texts.qty), replacement_qty: parseDecimal(texts.replacement_qty) };
  return validateConversion(conversion) ? undefined : conversion;
}

interface ConversionFieldsProps {
  unit: string;
  replacementUnit: string;
  texts: ConversionTexts;
  onChange: (texts: ConversionTexts) => void;
}

/** Asks for both sides of "1 roll = 100 ft", so that "12 each = 1 box" needs no fraction. */
export function ConversionFields({
  unit,
  replacementUnit,
  texts,
  onChange,
}: ConversionFieldsProps): ReactNode {
  const renderField = (name: keyof ConversionTexts, fieldUnit: string): ReactNode => (
    <Column fill>
      <TextField
        label={`Quantity in ${fieldUnit}`}
        value={texts[name]}
        onChangeText={(text) => onChange({ ...texts, [name]: text })}
        inputMode="decimal"
        autoFocus={name === 'replacement_qty'}
      />
    </Column>
  );
  return (
    <Column gap="sm">
      <Text variant="label">{`How do ${unit} and ${replacementUnit} compare?`}</Text>
      <Row align="flex-end">
        {renderField('qty', unit)}
        <Column padding="md">
          <Text variant="title">=</Text>
        </Column>
        {renderField('replacement_qty', replacementUnit)}
      </Row>
      <ErrorNotice message={validateText(texts.qty) ?? validateText(texts.replacement_qty)} />
    </Column>
  );
}
