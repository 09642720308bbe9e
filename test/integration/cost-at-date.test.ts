import { getUnitCostAt } from '@fti/domain/ledger/unit-cost';
import { RowStore } from '@fti/domain/rows/row-store';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { readReportRows } from '../support/reports';

/** Each list is one day's push, whose changes share a time. */
const DAILY_COSTS = [[], [3.5], [7, 0.125, 4], [], [0], [9.999999]];

test('a report and the ledger agree on the cost at the end of each day', async ({ organization, clock }) => {
  const { product_id } = await organization.createBin({ quantity: 1_000_000, unit_cost: 2 });
  const times = [];
  for (const costs of DAILY_COSTS) {
    await organization.manager.pushCommands(
      costs.map((unit_cost) => ({ kind: 'update_product', product_id, unit_cost })),
    );
    times.push(clock.now().toISOString());
    clock.advanceTime({ days: 1 });
  }
  const rows = new RowStore();
  for (const table of ['products', 'cost_changes'])
    for (const row of await organization.findRows(table)) rows.putRow(table, row);

  for (const time of times) {
    const [{ value }] = await readReportRows(organization, 'stock-value', { to: time.slice(0, 10) });
    expect(value / 1_000_000).toBe(getUnitCostAt(rows, product_id, time));
  }
});
