import type { ReadLine, ReceiptReading } from '@fti/domain/receipts/reading';
import type { TextBox } from '../text-box';

const ITEM_PATTERN =
  /^(?:(\d{6,14}) ?)?(.*?) ?(?:(\d{8,14}) )?(?:(\d+) ?[@xX] ?\$?(\d+\.\d\d) )?\$?(\d+\.\d\d)(-?)$/;

function groupRows(boxes: TextBox[]): string[] {
  const rows: TextBox[][] = [];
  for (const box of boxes.toSorted((left, right) => left.center.y - right.center.y)) {
    const row = rows.at(-1);
    if (row?.some(({ center }) => box.center.y - center.y < box.height / 2)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) =>
    row
      .toSorted((left, right) => left.center.x - right.center.x)
      .map(({ text }) => text)
      .join(' '),
  );
}

export function parseReceipt(boxes: TextBox[]): ReceiptReading {
  const rows = groupRows(boxes);
  const lines: ReadLine[] = [];
  let subtotal: number | null = null;
  let total: number | null = null;
  for (const [index, row] of rows.entries()) {
    const [, leadingCode, label = '', trailingCode, quantity = '1', unitCost, amount, sign] =
      ITEM_PATTERN.exec(row) ?? [];
    if (!amount) continue;
    if (/SUB ?TOTAL/i.test(label)) subtotal ??= Number(amount);
    else if (/TOTAL/i.test(label)) total ??= Number(amount);
    else if (subtotal === null && total === null && !/\bTAX\b/i.test(label)) {
      lines.push({
        description: label || (rows[index - 1] ?? ''),
        qty: Number(`${sign}${quantity}`),
        unit_cost: Number(unitCost ?? amount),
        code: leadingCode ?? trailingCode ?? null,
      });
    }
  }
  return { vendor_text: rows[0] ?? null, total, subtotal, lines };
}
