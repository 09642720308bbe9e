import { formatMoney } from '../primitives/money';
import { calculateMedian } from '../primitives/statistics';
import { formatCount } from '../primitives/text';
import type { ImportKind, ImportRecord } from '../wire/import-fields';
import type { FileWarning } from '../wire/imports';
import type { Sheet } from './cells';
import { guessColumns, isSellingPriceHeader } from './guess-columns';
import { getColumnIndex, getSourceCell, type Layout } from './layout';
import type { ImportPlan } from './plan';

/** A median unit cost above this suggests that a spreadsheet dropped the decimal marks. */
const SUSPICIOUS_MEDIAN_COST = 10_000;

function hasQuantities({ columns, dataRows }: Layout): boolean {
  const { quantity = -1 } = guessColumns(columns, dataRows, 'bins');
  return Boolean(columns[quantity]?.sampleCells.length);
}

export function listLayoutWarnings(
  sheets: readonly Sheet[],
  layout: Layout,
  kind: ImportKind,
): FileWarning[] {
  const { columns, dataRows, sources, sheetIndex } = layout;
  const filledSheetCount = sheets.filter((sheet) => sheet.rows.length > 0).length;
  const costHeader = columns[getColumnIndex(sources.unit_cost) ?? -1]?.header ?? '';
  return [
    filledSheetCount > 1 && {
      title: `This workbook has ${filledSheetCount} sheets`,
      message: `Only “${sheets[sheetIndex]?.name}” is imported now. You can choose another sheet.`,
    },
    isSellingPriceHeader(costHeader) && {
      title: `“${costHeader}” looks like a selling price`,
      message: 'It will be saved as what you pay for each part.',
    },
    Boolean(sources.item_type) && {
      title: 'Rows marked as services are skipped',
      message: 'If they are really parts, set the column “Part or service” to “Do not import”.',
    },
    // A cell format can show 17 as 0017, and the workbook reader does not report formats.
    dataRows.some((cells) => typeof getSourceCell(cells, sources.sku) === 'number') && {
      title: 'Some SKUs are stored as numbers',
      message: 'If your spreadsheet shows them with leading zeros, save it as CSV first to keep those.',
    },
    kind === 'catalog' &&
      hasQuantities(layout) && {
        title: 'This file also has quantities',
        message: 'A catalog import leaves stock alone. Import it as Bins to bring them in.',
      },
  ].filter((warning) => warning !== false);
}

export function listCostWarnings(
  records: readonly ImportRecord[],
  plan: ImportPlan,
  currency: string,
): FileWarning[] {
  const medianCost = calculateMedian(
    records.map((record) => record.unit_cost ?? 0).filter((cost) => cost > 0),
  );
  return [
    medianCost > SUSPICIOUS_MEDIAN_COST && {
      title: `Half of these costs are ${formatMoney(medianCost, currency)} or more`,
      message: 'Check that a spreadsheet has not dropped their decimal marks.',
    },
    plan.unpricedProductCount > 0 && {
      title: `${formatCount(plan.unpricedProductCount, 'new part has', 'new parts have')} no cost`,
      message: 'A part without a cost adds nothing to the value of stock. You can import costs later.',
    },
  ].filter((warning) => warning !== false);
}
