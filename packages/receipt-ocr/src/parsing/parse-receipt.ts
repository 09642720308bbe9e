import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { listGroupings } from '../layout/group-rows';
import type { TextBox } from '../text-box';
import { buildLines } from './build-lines';
import { listCandidates } from './line-candidates';
import { findPurchaseDate } from './purchase-date';
import { repairDigit } from './repair-digit';
import { splitSections } from './sections';
import { selectCandidates } from './select-candidates';
import { readSummaryFigures } from './summary-figures';
import { tokenizeRow } from './tokens';
import { findConfirmedSubtotal, findPrintedSubtotal, findTotal, listLineTargets } from './totals';
import { findVendor } from './vendor';

interface ScoredReading {
  reading: ReceiptReading;
  penalty: number;
}

/** Each row above the totals gets several candidate meanings, and the combination that adds up is chosen. */
function parseRows(boxesByRow: TextBox[][]): ScoredReading {
  const rows = boxesByRow.map(tokenizeRow);
  const { letterheadRows, itemRows, summaryRows, columns } = splitSections(rows);
  const figures = readSummaryFigures(summaryRows);

  const { candidates, matchedCents, penalty } = selectCandidates(
    listCandidates(itemRows, columns),
    listLineTargets(figures),
  );
  const confirmedCents = matchedCents === undefined ? findConfirmedSubtotal(figures) : undefined;
  const repairedCandidates =
    confirmedCents === undefined ? undefined : repairDigit(candidates, confirmedCents);

  const subtotalCents = matchedCents ?? findPrintedSubtotal(figures);
  const totalCents = findTotal(figures, matchedCents);
  const reading = {
    vendor_text: findVendor(letterheadRows, rows),
    purchase_date: findPurchaseDate(boxesByRow.map((boxes) => boxes.map((box) => box.text).join(' '))),
    total: totalCents === undefined ? null : totalCents / 100,
    subtotal: subtotalCents === undefined ? null : subtotalCents / 100,
    lines: buildLines(repairedCandidates ?? candidates, columns),
  };
  return { reading, penalty };
}

/**
 * Reads the vendor, lines and totals from the text boxes of an upright till receipt. Of the possible groupings into
 * rows, it uses the one that is best aligned and adds up most plausibly.
 */
export function parseReceipt(boxes: TextBox[]): ReceiptReading {
  const groupings = listGroupings(boxes);
  const levelMisalignment = groupings.find(({ skew }) => skew === 0)?.misalignment ?? Infinity;
  return groupings
    .filter(({ misalignment }) => misalignment <= levelMisalignment)
    .map(({ rows, skew, misalignment }) => {
      const { reading, penalty } = parseRows(rows);
      return { reading, penalty: penalty + Math.abs(skew) + misalignment };
    })
    .reduce((best, next) => (next.penalty < best.penalty ? next : best)).reading;
}
