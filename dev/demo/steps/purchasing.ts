import type { CommandBody } from '@fti/domain/commands/registry';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { deriveId } from '@fti/domain/primitives/ids';
import type { OrderLine } from '@fti/domain/rows/orders';
import { DEMO_PRODUCTS, type DemoProduct, type Trade } from '../catalog';
import { DEMO_MANAGER } from '../company';
import { HISTORY_DAYS, pushCommands, type DemoContext, type DemoStep } from '../demo-context';

export const DEMO_SUPPLIERS = (
  [
    ['plumbing', 'Northside Pipe', 'orders@northside-pipe.example', 'RP-20418'],
    ['hvac', 'Allied Air Parts', 'counter@allied-air.example', '0077351'],
    ['electrical', 'Summit Supply', 'sales@summit-supply.example', 'RIDGE01'],
  ] satisfies [Trade, string, string, string][]
).map(([trade, name, email, account_number]) => ({
  trade,
  supplier_id: deriveId('demo-supplier', name),
  name,
  email,
  account_number,
}));

function getPackSize({ unit, unit_cost }: DemoProduct): number {
  if (unit === 'ft') return 100;
  if (unit_cost < 0.6) return 25;
  return unit_cost < 4 ? 10 : 1;
}

function findSupplierId({ product_id }: OrderLine): string | undefined {
  const product = DEMO_PRODUCTS.find((candidate) => candidate.product_id === product_id);
  return DEMO_SUPPLIERS.find(({ trade }) => trade === product?.trade)?.supplier_id;
}

/** Returns the commands that order approved `lines`. They mark each purchase order sent, so no mail goes out. */
export function buildPurchaseCommands({ random }: DemoContext, lines: OrderLine[]): CommandBody[] {
  return groupByKey(lines, (line) => findSupplierId(line) ?? '').flatMap((supplierLines): CommandBody[] => {
    const supplier_id = findSupplierId(supplierLines[0]);
    if (supplier_id === undefined) return [];
    const purchase_order_id = random.nextId();
    return [
      {
        kind: 'create_purchase_order',
        purchase_order_id,
        supplier_id,
        order_line_ids: supplierLines.map(({ id }) => id),
      },
      { kind: 'mark_purchase_order_sent', purchase_order_id },
    ];
  });
}

export const addPurchasing: DemoStep = async (context, daysAgo) => {
  if (daysAgo !== HISTORY_DAYS) return;
  const commands = DEMO_SUPPLIERS.flatMap(({ trade, ...supplier }): CommandBody[] => [
    {
      kind: 'create_supplier',
      ...supplier,
      instructions: 'Shop dock, 1800 Foundry Road, weekdays before 7 AM',
    },
    {
      kind: 'set_product_suppliers',
      supplier_id: supplier.supplier_id,
      lines: DEMO_PRODUCTS.filter((product) => product.trade === trade).map((product) => ({
        product_id: product.product_id,
        part_number: `${supplier.name.charAt(0)}${context.random.nextInteger(100_000, 999_999)}`,
        pack_size: getPackSize(product),
      })),
    },
  ]);
  await pushCommands(context, DEMO_MANAGER, commands);
};
