import type { CommandBody } from '@fti/domain/commands/registry';
import { calculateValue } from '@fti/domain/primitives/money';
import type { Product } from '@fti/domain/rows/catalog';
import type { BillingTarget } from '@fti/domain/rows/billing';
import { readUnbilledLines } from '@fti/server/features/billing/read-job-parts';
import { readUnbilledPage } from '@fti/server/features/billing/read-unbilled';
import type { Transaction } from '@fti/server/infrastructure/db/transaction';
import { DEMO_MANAGER } from '../company';
import {
  getCaller,
  HISTORY_DAYS,
  pushCommands,
  queryRows,
  type DemoContext,
  type DemoStep,
} from '../demo-context';

const MARKUP_PERCENT = 45;
/** The office is this many days behind. */
const LAST_BILLING_DAYS_AGO = 3;
/** Two jobs of this day are forgotten, so that Home reminds of them. */
const FORGETFUL_DAYS_AGO = 10;
const FORGOTTEN_JOB_COUNT = 2;

async function setPrices(context: DemoContext): Promise<void> {
  const products = await queryRows<Product>(
    context,
    'select * from products where unit_cost >= 20 order by sku',
  );
  await pushCommands(context, DEMO_MANAGER, [
    { kind: 'set_billing_settings', markup_percent: MARKUP_PERCENT },
    ...products.map(({ id, unit_cost }): CommandBody => ({
      kind: 'update_product',
      product_id: id,
      sell_price: calculateValue(1.8, unit_cost).round().toNumber(),
    })),
  ]);
}

async function buildMarks(transaction: Transaction, daysAgo: number): Promise<CommandBody[]> {
  const { rows } = await readUnbilledPage(transaction, { sort: 'oldest' });
  const forgottenJobs =
    daysAgo <= FORGETFUL_DAYS_AGO ? rows.filter((row) => row.job_number).slice(0, FORGOTTEN_JOB_COUNT) : [];
  const marks: CommandBody[] = [];
  for (const { job_number, property_id } of rows.filter((row) => !forgottenJobs.includes(row))) {
    const target: BillingTarget = { job_number, property_id };
    const invoice_number = String(10_000 + (HISTORY_DAYS - daysAgo) * 50 + marks.length);
    marks.push({
      kind: 'mark_billed',
      ...target,
      invoice_number,
      lines: await readUnbilledLines(transaction, target),
    });
  }
  return marks;
}

/** A part comes back from a job that was billed, which leaves a credit. */
async function correctBilledJob(context: DemoContext): Promise<void> {
  const [line] = await queryRows<{ issue_id: string; id: string; qty: number }>(
    context,
    `select issue_id, movements.id, qty from charges join movements on movements.id = charges.id
     where job_number is not null and bill_id is not null and qty >= 2 and receipt_id is null
       and not exists (select from movements opposite where opposite.reverses_movement_id = movements.id)
     order by occurred_at desc, movements.id limit 1`,
  );
  if (!line) throw new Error('The demo has no billed line to correct');
  await pushCommands(context, DEMO_MANAGER, [
    {
      kind: 'correct_issue',
      issue_id: line.issue_id,
      note: 'One was not needed',
      lines: [{ movement_id: line.id, qty: line.qty - 1 }],
    },
  ]);
}

export const addBilling: DemoStep = async (context, daysAgo) => {
  if (daysAgo === HISTORY_DAYS) await setPrices(context);
  if (daysAgo < LAST_BILLING_DAYS_AGO) return;
  const caller = getCaller(context, DEMO_MANAGER);
  const marks = await context.services.database.read(caller, (transaction) =>
    buildMarks(transaction, daysAgo),
  );
  await pushCommands(context, DEMO_MANAGER, marks);
  if (daysAgo === LAST_BILLING_DAYS_AGO) await correctBilledJob(context);
};
