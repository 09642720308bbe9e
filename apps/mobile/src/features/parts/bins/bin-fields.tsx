import { validateLevels } from '@fti/domain/commands/bins/set-bins';
import { LIMITS } from '@fti/domain/primitives/limits';
import { parseOptionalDecimal, validateQuantity } from '@fti/domain/primitives/quantity';
import type { Bin } from '@fti/domain/rows/stock';
import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

/** A bin's shelf, levels and opening stock as typed. */
export type BinTexts = Record<'code' | 'minimum' | 'maximum' | 'openingStock', string>;

export function parseLevels({ minimum, maximum }: BinTexts): Pick<Bin, 'min_level' | 'max_level'> {
  return { min_level: parseOptionalDecimal(minimum) ?? 0, max_level: parseOptionalDecimal(maximum) };
}

function validateOpeningStock({ openingStock }: BinTexts): string | undefined {
  return validateQuantity(parseOptionalDecimal(openingStock) ?? 0, 'nonNegative');
}

export function validateBinTexts(texts: BinTexts): string | undefined {
  if (texts.code.trim() === '') return 'Enter a shelf';
  return validateLevels(parseLevels(texts)) ?? validateOpeningStock(texts);
}

interface BinFieldsProps {
  texts: BinTexts;
  shelfHint: string;
  asksOpeningStock: boolean;
  onChange: (name: keyof BinTexts, text: string) => void;
}

export function BinFields({ texts, shelfHint, asksOpeningStock, onChange }: BinFieldsProps): ReactNode {
  const levels = parseLevels(texts);
  const minimumError = validateQuantity(levels.min_level, 'nonNegative');
  return (
    <Column gap="lg">
      <TextField
        label="Shelf"
        hint={shelfHint}
        value={texts.code}
        onChangeText={(text) => onChange('code', text)}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={LIMITS.codeLength}
      />
      <Row align="flex-start" gap="md">
        <Column fill>
          <TextField
            label="Minimum"
            hint="Restock at or below this"
            error={minimumError}
            value={texts.minimum}
            onChangeText={(text) => onChange('minimum', text)}
            inputMode="decimal"
          />
        </Column>
        <Column fill>
          <TextField
            label="Maximum"
            hint="If blank, twice the minimum"
            error={minimumError ? undefined : validateLevels(levels)}
            value={texts.maximum}
            onChangeText={(text) => onChange('maximum', text)}
            inputMode="decimal"
          />
        </Column>
      </Row>
      {asksOpeningStock && (
        <TextField
          label="Opening stock"
          hint="What is on the shelf now. It does not lower the score."
          error={validateOpeningStock(texts)}
          value={texts.openingStock}
          onChangeText={(text) => onChange('openingStock', text)}
          inputMode="decimal"
        />
      )}
    </Column>
  );
}
