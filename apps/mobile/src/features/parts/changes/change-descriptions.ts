import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { BinLevels } from '@fti/domain/rows/product-changes';
import type { RowReader } from '@fti/domain/rows/row-store';
import { appendUnit, formatConversion } from '@fti/domain/rows/unit-conversion';
import type { ProductHistoryEntry } from '@fti/domain/wire/history';

interface ChangeDescription {
  title: string;
  detail?: string;
}

/** For example "$40.00 → $0.40", or only one text when both are equal. */
export function formatChange(previousText: string, text: string): string {
  return previousText === text ? text : `${previousText} → ${text}`;
}

function describeValueChange(valueChange: number, currency: string): string | undefined {
  if (valueChange === 0) return undefined;
  return `Stock value ${valueChange > 0 ? '+' : ''}${formatMoney(valueChange, currency)}`;
}

/** For example "Minimum 1 → 2 roll". */
function describeLevelChange(
  rows: RowReader,
  productId: string,
  previous: BinLevels,
  levels: BinLevels,
): string {
  const formatLevel = (level: number | null): string =>
    level === null ? 'none' : appendUnit(rows, productId, formatQuantity(level));
  const describeLevel = (label: string, name: keyof BinLevels): string | false =>
    previous[name] !== levels[name] &&
    `${label} ${formatChange(formatLevel(previous[name]), formatLevel(levels[name]))}`;
  return joinDetails(describeLevel('Minimum', 'min_level'), describeLevel('Maximum', 'max_level'));
}

export function describeProductChange(
  rows: RowReader,
  { product_id, details }: ProductHistoryEntry,
  currency: string,
): ChangeDescription {
  switch (details.kind) {
    case 'cost':
      return {
        title: `Cost ${formatChange(formatUnitCost(details.previous_unit_cost, currency), formatUnitCost(details.unit_cost, currency))}`,
        detail: describeValueChange(details.value_change, currency),
      };
    case 'levels': {
      const bin = rows.getRow('bins', details.bin_id);
      return {
        title: describeLevelChange(rows, product_id, details.previous_levels, details.levels),
        detail: bin && `Shelf ${bin.code} in ${describeLocation(rows, bin.location_id)}`,
      };
    }
    case 'unit':
      return {
        title: `Unit ${formatChange(details.previous_unit, details.unit)}`,
        detail: formatConversion(details.conversion, details.previous_unit, details.unit),
      };
    case 'merge': {
      const duplicate = rows.getRow('products', details.duplicate_product_id);
      const unit = rows.getRow('products', product_id)?.unit ?? '';
      return {
        title: duplicate ? `Merged in ${duplicate.name} (${duplicate.sku})` : 'Merged in a part',
        detail: joinDetails(
          duplicate?.conversion && formatConversion(duplicate.conversion, duplicate.unit, unit),
          describeValueChange(details.value_change, currency),
        ),
      };
    }
    default:
      return { title: 'A change made in a newer version' };
  }
}
