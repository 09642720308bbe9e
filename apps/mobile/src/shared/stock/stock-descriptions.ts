import { formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { Bin } from '@fti/domain/rows/stock';

/** For example "min 3 · max 10". */
export function describeLevels({ min_level, max_level }: Pick<Bin, 'min_level' | 'max_level'>): string {
  return joinDetails(
    `min ${formatQuantity(min_level)}`,
    max_level !== null && `max ${formatQuantity(max_level)}`,
  );
}

export function describeUnitCost({ unit_cost }: Product, currency: string): string {
  return unit_cost === 0 ? 'Not priced' : formatUnitCost(unit_cost, currency);
}
