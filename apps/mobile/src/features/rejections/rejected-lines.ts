import type { Command } from '@fti/domain/commands/registry';
import { formatQuantity, formatSignedQuantity } from '@fti/domain/primitives/quantity';
import { getBinView, type BinView } from '@/data/queries/bins';
import type { Snapshot } from '@/data/replica/snapshot';

interface CommandLine {
  binId: string;
  quantityText: string;
}

function listCommandLines(command: Command): CommandLine[] {
  switch (command.kind) {
    case 'issue':
    case 'transfer':
    case 'return_to_supplier':
      return command.lines.map(({ bin_id, qty }) => ({ binId: bin_id, quantityText: formatQuantity(-qty) }));
    case 'adjust':
      return [{ binId: command.bin_id, quantityText: formatSignedQuantity(command.qty_delta) }];
    default:
      return [];
  }
}

/** Returns the bins that a rejected issue, transfer, return or adjustment would have changed. */
export function listRejectedLines(
  snapshot: Snapshot,
  command: Command | undefined,
): (CommandLine & BinView)[] {
  return (command ? listCommandLines(command) : []).flatMap((line) => {
    const view = getBinView(snapshot, line.binId);
    return view ? { ...line, ...view } : [];
  });
}
