import type { CountedBin } from '@fti/domain/advice/explain-variances';
import { calculateValue, formatMoney, sumValues } from '@fti/domain/primitives/money';
import { compareText } from '@fti/domain/primitives/text';
import { describeBinProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Statistic } from '@/ui/figure';
import type { ColorName } from '@/ui/tokens';

/** One counted bin compared with the books. */
export interface VarianceLine extends CountedBin {
  shelfCode: string;
  productName: string;
  expected: number;
  unitCost: number;
  needsRecount: boolean;
}

export function describeBin(
  rows: RowReader,
  binId: string,
): Pick<VarianceLine, 'binId' | 'shelfCode' | 'productName'> {
  return {
    binId,
    shelfCode: rows.getRow('bins', binId)?.code ?? '–',
    productName: describeBinProduct(rows, binId),
  };
}

export function getVarianceValue(line: VarianceLine): number {
  return calculateValue(line.variance, line.unitCost).toNumber();
}

export function formatSignedMoney(amount: number, currency: string): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;
}

/** Sort comparator: recount requests, then the largest variances by value, then shelf order. */
export function compareVariances(left: VarianceLine, right: VarianceLine): number {
  return (
    Number(right.needsRecount) - Number(left.needsRecount) ||
    Math.abs(right.variance * right.unitCost) - Math.abs(left.variance * left.unitCost) ||
    Math.abs(right.variance) - Math.abs(left.variance) ||
    compareText(left.shelfCode, right.shelfCode) ||
    compareText(left.productName, right.productName)
  );
}

/** Shortages and surpluses are totalled apart, because they do not cancel in the score. */
export function summarizeVariances(lines: VarianceLine[], currency: string): Statistic[] {
  function buildTotal(label: string, sign: number): Statistic {
    const total = sumValues(
      lines
        .filter((line) => !line.needsRecount && Math.sign(line.variance) === sign)
        .map((line) => calculateValue(line.variance, line.unitCost)),
    );
    return {
      label,
      value: formatMoney(total.abs(), currency),
      color: total.eq(0) ? 'muted' : getVarianceColor(sign),
    };
  }
  const matchCount = lines.filter((line) => line.variance === 0).length;
  return [
    { label: `of ${lines.length.toLocaleString()} match`, value: matchCount.toLocaleString() },
    buildTotal('Short', -1),
    buildTotal('Over', 1),
  ];
}

export function getVarianceColor(variance: number): ColorName {
  if (variance === 0) return 'muted';
  return variance < 0 ? 'danger' : 'warning';
}
