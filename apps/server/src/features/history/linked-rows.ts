import type { CountLine } from '@fti/domain/rows/counts';
import type { Receipt, ReceiptLine } from '@fti/domain/rows/receipts';
import type { SerialNumber } from '@fti/domain/rows/serial-numbers';
import type { Movement } from '@fti/domain/rows/stock';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { LinkedRows } from '@fti/domain/wire/history';
import type { Transaction } from '../../infrastructure/db/transaction';

/** Returns the count lines that `movements` name, and the first count after each, before which a reversal may be dated. */
function readCountLines(transaction: Transaction, movements: Movement[]): Promise<CountLine[]> {
  return transaction.query<CountLine>(
    `with recursive holders (bin_id, held_since) as (
       select bin_id, occurred_at from movements where id = any ($1)
       union
       select replaced_by, greatest(held_since, replaced_at) from holders join bins on bins.id = bin_id
       where replaced_by is not null)
     select * from count_lines where id = any ($2)
     union
     select next_line.* from holders, lateral (
       select * from count_lines where bin_id = holders.bin_id and not needs_recount and counted_at >= held_since
       order by counted_at, id limit 1
     ) next_line`,
    [movements.map(({ id }) => id), movements.map(({ count_line_id }) => count_line_id)],
  );
}

async function readLinkedRows(transaction: Transaction, movements: Movement[]): Promise<LinkedRows> {
  const readRows = <Table extends TableName>(
    table: Table,
    column: keyof Movement,
  ): Promise<Tables[Table][]> =>
    transaction.query(`select * from ${table} where id = any ($1)`, [
      movements.map((movement) => movement[column]),
    ]);
  return {
    movements,
    movement_reviews: await readRows('movement_reviews', 'id'),
    issues: await readRows('issues', 'issue_id'),
    order_lines: await readRows('order_lines', 'order_line_id'),
    supplier_returns: await readRows('supplier_returns', 'supplier_return_id'),
    count_lines: await readCountLines(transaction, movements),
  };
}

/** Returns what `lines` posted and the deliveries of `orderIds`, each with its reversals. */
function readPurchaseMovements(
  transaction: Transaction,
  lines: ReceiptLine[],
  orderIds: string[],
): Promise<Movement[]> {
  return transaction.query<Movement>(
    `with originals as (
       select * from movements where id = any ($1)
       union select * from movements where order_line_id = any (array(select id from order_lines where order_id = any ($2))))
     select * from originals
     union select * from movements where reverses_movement_id = any (array(select id from originals))`,
    [lines.flatMap((line) => line.movement_ids), orderIds],
  );
}

export async function readReceiptRows(
  transaction: Transaction,
  receipt: Receipt,
  lines: ReceiptLine[],
): Promise<LinkedRows> {
  const orderIds = receipt.flags.filter(({ kind }) => kind === 'order').map((flag) => flag.other_id);
  return readLinkedRows(transaction, await readPurchaseMovements(transaction, lines, orderIds));
}

/** Every list is empty when the movement does not exist or row-level security hides it. */
export async function readMovementRows(transaction: Transaction, movementId: string): Promise<LinkedRows> {
  const movements = await transaction.query<Movement>(
    `select linked.* from movements movement, lateral (
       select * from movements where id = any (array[
         movement.id, movement.paired_movement_id, movement.reverses_movement_id, movement.offsets_movement_id])
       union all select * from movements where reverses_movement_id = movement.id
       union all select * from movements where offsets_movement_id = movement.id
     ) linked
     where movement.id = $1`,
    [movementId],
  );
  // Reversing a purchase also takes its goods off the job that its receipt line charged.
  const lines = await transaction.query<ReceiptLine>(
    'select * from receipt_lines where receipt_id = $1 and $2 = any (movement_ids)',
    [movements.find(({ id }) => id === movementId)?.receipt_id, movementId],
  );
  const lineMovements = lines.length > 0 ? await readPurchaseMovements(transaction, lines, []) : [];
  const otherMovements = lineMovements.filter((other) => !movements.some(({ id }) => id === other.id));
  return { ...(await readLinkedRows(transaction, [...movements, ...otherMovements])), receipt_lines: lines };
}

/** Every list is empty when the issue does not exist or row-level security hides it. */
export async function readIssueRows(transaction: Transaction, issueId: string): Promise<LinkedRows> {
  const movements = await transaction.query<Movement>(
    `select * from movements where issue_id = $1
     union all select * from movements where offsets_movement_id in (select id from movements where issue_id = $1)`,
    [issueId],
  );
  const serial_numbers = await transaction.query<SerialNumber>(
    'select * from serial_numbers where issue_id = $1',
    [issueId],
  );
  return { ...(await readLinkedRows(transaction, movements)), serial_numbers };
}
