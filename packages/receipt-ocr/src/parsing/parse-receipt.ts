import type { ReceiptReading } from '@fti/domain/receipts/reading';
import type { TextBox } from '../text-box';
import { buildLines } from './build-lines';
import { groupRows } from './group-rows';
import { listCandidates } from './line-candidates';
import { repairDigit } from './repair-digit';
import { splitSections } from './sections';
import { selectCandidates } from './select-candidates';
import { tokenizeRow } from './tokens';
import {
  findConfirmedSubtotal,
  findPrintedSubtotal,
  findTotal,
  listLineTargets,
  readSummaryFigures,
} from './totals';
import { unstackTotals } from './unstack-totals';
import { findVendor } from './vendor';

/**
 * Reads the vendor, lines and totals from the text boxes of an upright receipt. Each row above the totals gets
 * several candidate meanings, and the combination that adds up to a printed figure is chosen.
 */
export function parseReceipt(boxes: TextBox[]): ReceiptReading {
  const rows = unstackTotals(groupRows(boxes)).map(tokenizeRow);
  const { letterheadRows, itemRows, summaryRows, columns } = splitSections(rows);
  const figures = readSummaryFigures(summaryRows);

  const { candidates, matchedCents } = selectCandidates(
    listCandidates(itemRows, columns),
    listLineTargets(figures),
  );
  const confirmedCents = matchedCents === undefined ? findConfirmedSubtotal(figures) : undefined;
  const repairedCandidates =
    confirmedCents === undefined ? undefined : repairDigit(candidates, confirmedCents);

  const subtotalCents = matchedCents ?? findPrintedSubtotal(figures);
  const totalCents = findTotal(figures, matchedCents);
  return {
    vendor_text: findVendor(letterheadRows, rows),
    total: totalCents === undefined ? null : totalCents / 100,
    subtotal: subtotalCents === undefined ? null : subtotalCents / 100,
    lines: buildLines(repairedCandidates ?? candidates, columns),
  };
}
