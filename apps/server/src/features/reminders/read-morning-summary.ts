import { listAttentionItems } from '@fti/domain/fleet/attention';
import { listAttentionEntries, type AttentionEntry } from '@fti/domain/fleet/attention-entries';
import { sumStockByLocation } from '@fti/domain/fleet/stock-totals';
import { sumValues } from '@fti/domain/primitives/money';
import { sumCreditsOwed } from '@fti/domain/returns/credits-owed';
import { RowStore } from '@fti/domain/rows/row-store';
import { SYNCED_TABLES } from '@fti/domain/rows/tables';
import type { Transaction } from '../../infrastructure/db/transaction';
import { createActivityReader } from '../fleet/read-activity';
import { readChangedRows } from '../sync/changed-rows';
import { START_POSITION, type Position } from '../sync/cursor';

/** Small enough that parsing a page does not hold up the requests of this process. */
const PAGE_SIZE = 2000;

export interface MorningSummary {
  unbilled: number;
  overcharged: number;
  creditsOwed: number;
  attentionEntries: AttentionEntry[];
}

/** Reads what a manager's device would download, so that the mail and Home work from the same rows. */
async function readManagerRows(transaction: Transaction): Promise<RowStore> {
  const rows = new RowStore();
  let position: Position | undefined = START_POSITION;
  while (position) {
    const start: Position & { isFullDownload: boolean } = { ...position, isFullDownload: true };
    const { changes, pageEnd } = await readChangedRows(transaction, SYNCED_TABLES, start, {
      limit: PAGE_SIZE,
    });
    rows.putRowsByTable(changes);
    position = pageEnd;
  }
  return rows;
}

export async function readMorningSummary(
  transaction: Transaction,
  timeZone: string,
): Promise<MorningSummary> {
  const { now } = transaction;
  const rows = await readManagerRows(transaction);
  const activity = await createActivityReader()(transaction);
  const stockByLocation = sumStockByLocation(rows.listRows('bins'), rows.listRows('products'));
  const items = listAttentionItems({ rows, now, stockByLocation, activity });
  return {
    unbilled: activity.unbilled?.price ?? 0,
    overcharged: sumValues((activity.open_invoices ?? []).map(({ overcharge }) => overcharge)).toNumber(),
    creditsOwed: sumCreditsOwed(rows.listRows('supplier_returns'), now).amount,
    attentionEntries: listAttentionEntries(rows, items, now, timeZone),
  };
}
