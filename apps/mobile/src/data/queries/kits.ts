import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText, isSameName } from '@fti/domain/primitives/text';
import { sumLots, toCurrentLot } from '@fti/domain/receipts/pair-lots';
import type { Kit, KitLine } from '@fti/domain/rows/kits';
import type { RowReader } from '@fti/domain/rows/row-store';

export function listKits(rows: RowReader): Kit[] {
  return rows
    .findRows('kits', { is_removed: false })
    .sort((left, right) => compareText(left.name, right.name));
}

/** Returns one line for each current product of `lines`, in its unit. Merged parts become one line. */
export function toCurrentKitLines(rows: RowReader, lines: KitLine[]): KitLine[] {
  return groupByKey(
    lines.map((line) => toCurrentLot(rows, line)),
    (line) => line.product_id,
  )
    .map((group) => ({ product_id: group[0].product_id, qty: sumLots(rows, group, group[0].product_id) }))
    .filter(({ qty }) => qty > 0);
}

export function validateKitName(rows: RowReader, kitId: string, name: string): string | undefined {
  const isDuplicate = listKits(rows).some((kit) => kit.id !== kitId && isSameName(kit.name, name));
  return isDuplicate ? 'Another kit has that name' : undefined;
}
