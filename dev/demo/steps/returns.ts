import type { CommandBody } from '@fti/domain/commands/registry';
import { calculateReturnValue } from '@fti/domain/returns/supplier-return';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import { DEMO_PRODUCTS } from '../catalog';
import { DEMO_MANAGER, DEMO_VANS, type DemoLocation } from '../company';
import {
  HISTORY_DAYS,
  listUsableBins,
  pushCommands,
  queryRows,
  type DemoContext,
  type DemoStep,
} from '../demo-context';
import { DEMO_SUPPLIERS } from './purchasing';

interface DemoReturn {
  daysAgo: number;
  vanName: string;
  isWarranty?: boolean;
  note: string;
  /** The share of the return's value that the supplier credits `CREDIT_DELAY_DAYS` later. */
  creditedShare?: number;
}

const CREDIT_DELAY_DAYS = 6;

/** The first one is overdue within a day of the demo's creation. */
const DEMO_RETURNS: DemoReturn[] = [
  { daysAgo: HISTORY_DAYS, vanName: 'Van 2', note: 'Customer cancelled the job' },
  { daysAgo: 21, vanName: 'Van 3', note: 'Wrong size', creditedShare: 1 },
  { daysAgo: 12, vanName: 'Van 1', note: 'Left over from a job', creditedShare: 0.5 },
  { daysAgo: 4, vanName: 'Van 1', note: 'Failed after two months', isWarranty: true },
];

/** Returns one of the most expensive part that `van` can spare. */
async function sendReturn(
  context: DemoContext,
  van: DemoLocation,
  { isWarranty, note }: DemoReturn,
): Promise<void> {
  const bins = await listUsableBins(context, van, 2);
  const [product] = DEMO_PRODUCTS.filter(({ product_id }) =>
    bins.some((bin) => bin.product_id === product_id),
  ).sort((left, right) => right.unit_cost - left.unit_cost);
  const bin = bins.find(({ product_id }) => product_id === product?.product_id);
  if (!bin) return;
  const details = {
    supplier_id: DEMO_SUPPLIERS.find(({ trade }) => trade === product?.trade)?.supplier_id ?? null,
    return_number: `RMA-${context.random.nextInteger(10_000, 99_999)}`,
    note,
  };
  const command: CommandBody = isWarranty
    ? {
        kind: 'return_under_warranty',
        ...details,
        location_id: van.id,
        lines: [{ product_id: bin.product_id, qty: 1 }],
      }
    : { kind: 'return_to_supplier', ...details, lines: [{ bin_id: bin.id, qty: 1 }] };
  await pushCommands(context, van.member, [command]);
}

async function creditReturn(context: DemoContext, note: string, share: number): Promise<void> {
  const sql = 'select * from supplier_returns where note = $1';
  for (const supplierReturn of await queryRows<SupplierReturn>(context, sql, [note])) {
    const amount = Number((calculateReturnValue(supplierReturn) * share).toFixed(2));
    await pushCommands(context, DEMO_MANAGER, [
      { kind: 'credit_return', return_id: supplierReturn.id, amount },
    ]);
  }
}

export const addReturns: DemoStep = async (context, daysAgo) => {
  for (const demoReturn of DEMO_RETURNS) {
    const { vanName, note, creditedShare } = demoReturn;
    const van = DEMO_VANS.find(({ name }) => name === vanName);
    if (van && daysAgo === demoReturn.daysAgo) await sendReturn(context, van, demoReturn);
    if (creditedShare && daysAgo === demoReturn.daysAgo - CREDIT_DELAY_DAYS)
      await creditReturn(context, note, creditedShare);
  }
};
