import type { Movement } from '@fti/domain/rows/stock';
import type { TableName, Tables } from '@fti/domain/rows/tables';
import type { LinkedRows } from '@fti/domain/wire/history';
import type { Transaction } from '../../infrastructure/db/transaction';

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
    count_lines: await readRows('count_lines', 'count_line_id'),
  };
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
  return readLinkedRows(transaction, movements);
}

/** Every list is empty when the issue does not exist or row-level security hides it. */
export async function readIssueRows(transaction: Transaction, issueId: string): Promise<LinkedRows> {
  const movements = await transaction.query<Movement>(
    `select * from movements where issue_id = $1
     union all select * from movements where offsets_movement_id in (select id from movements where issue_id = $1)`,
    [issueId],
  );
  return readLinkedRows(transaction, movements);
}
