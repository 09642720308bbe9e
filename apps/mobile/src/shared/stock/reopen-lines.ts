import type { Command } from '@fti/domain/commands/registry';
import type { SourceLines } from '@fti/domain/commands/stock/source-lines';
import type { RowReader } from '@fti/domain/rows/row-store';
import { resolveStockLines, toStockLines, type ResolvedStockLine } from './stock-lines';

export type Dated<Payload> = Payload & Pick<Command, 'occurred_at'>;

export interface ReopenedLines {
  locationId: string;
  lines: ResolvedStockLine[];
}

/** Compares a rejected command's lines with the current stock. Returns undefined when the device lacks their location. */
export function reopenLines(rows: RowReader, rejected: Dated<SourceLines>): ReopenedLines | undefined {
  const bin = rejected.lines.map(({ bin_id }) => rows.getRow('bins', bin_id)).find(Boolean);
  const location = rows.getRow('locations', bin?.location_id ?? rejected.location_id ?? '');
  if (!location) return undefined;
  const lines = resolveStockLines(
    rows,
    location.id,
    toStockLines(rows, rejected.lines),
    rejected.occurred_at,
  );
  return { locationId: location.id, lines };
}
