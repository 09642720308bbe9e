import type { DeliveryLine } from '@fti/domain/commands/orders/delivery-line';
import type { CommandBody } from '@fti/domain/commands/registry';
import { getRemainingQuantity, isOpenLine } from '@fti/domain/orders/order-lines';
import type { Order, OrderLine, OrderStatus } from '@fti/domain/rows/orders';
import type { Bin } from '@fti/domain/rows/stock';
import { DEMO_MANAGER, DEMO_PROPERTIES, DEMO_VANS, DEMO_WAREHOUSE, type DemoLocation } from '../company';
import { pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';
import { buildPurchaseCommands, DEMO_SUPPLIERS } from './purchasing';

/** One order's history. Each number is the `daysAgo` of that event; an absent event never happens. */
interface OrderTimeline {
  proposed: number;
  rejected?: number;
  approved?: number;
  sent?: number;
  pickListed?: number;
  partlyReceived?: number;
  received?: number;
}

const NEARLY_LOW_BIN_COUNT = 3;
const SHORT_SHIPMENT_RATE = 0.3;

const WEEKLY_TIMELINES: OrderTimeline[] = [25, 18, 11].map((daysAgo) => ({
  proposed: daysAgo,
  approved: daysAgo,
  sent: daysAgo,
  received: daysAgo - 1,
}));

/** The last orders of each van, in the order of `DEMO_VANS`. Together they end in every status. */
const FINAL_TIMELINES: OrderTimeline[][] = [
  [{ proposed: 3, approved: 3, sent: 3 }, { proposed: 1 }],
  [{ proposed: 2, approved: 1 }],
  [{ proposed: 9, approved: 9, sent: 9 }, { proposed: 1 }],
  [{ proposed: 4, approved: 4, sent: 4, partlyReceived: 2 }],
  [{ proposed: 4, rejected: 3 }, { proposed: 1 }],
  [
    { proposed: 4, approved: 4, sent: 4, received: 3 },
    { proposed: 3, approved: 3, sent: 3 },
    { proposed: 1, approved: 1, pickListed: 1 },
  ],
];

function listDueVans(event: keyof OrderTimeline, daysAgo: number): DemoLocation[] {
  return DEMO_VANS.filter((_van, index) =>
    WEEKLY_TIMELINES.concat(FINAL_TIMELINES[index] ?? []).some((timeline) => timeline[event] === daysAgo),
  );
}

function listOrders(
  context: DemoContext,
  vans: DemoLocation[],
  status: OrderStatus,
): Promise<(Order & { lines: OrderLine[] })[]> {
  return queryRows(
    context,
    `select *, (select json_agg(line order by id) from order_lines line where order_id = orders.id and not removed) as lines
     from orders where location_id = any ($1) and status = $2 order by id`,
    [vans.map((van) => van.id), status],
  );
}

/** Lists the bins that are closest to their minimum while still above it, and are not on order. */
function listNearlyLowBins(context: DemoContext, location: DemoLocation): Promise<Bin[]> {
  return queryRows(
    context,
    `select * from bins
     where location_id = $1 and min_level > 0 and quantity > min_level
       and id not in (select bin_id from order_lines where closed_at is null)
     order by quantity / min_level, id limit ${NEARLY_LOW_BIN_COUNT}`,
    [location.id],
  );
}

/** Records a job that takes a few bins below their minimum, so that no proposal is empty. */
async function issueBelowMinimum(context: DemoContext, van: DemoLocation): Promise<void> {
  const bins = await listNearlyLowBins(context, van);
  const lines = bins.map((bin) => ({ bin_id: bin.id, qty: bin.quantity - bin.min_level + 1 }));
  const { property_id } = context.random.pickItem(DEMO_PROPERTIES);
  await pushCommands(context, van.member, [{ kind: 'issue', property_id, lines }]);
}

async function pushAsManager(context: DemoContext, commands: CommandBody[]): Promise<void> {
  if (commands.length > 0) await pushCommands(context, DEMO_MANAGER, commands);
}

async function proposeOrders(context: DemoContext, daysAgo: number): Promise<void> {
  for (const van of listDueVans('proposed', daysAgo)) {
    await issueBelowMinimum(context, van);
    await pushAsManager(context, [{ kind: 'propose_restock', location_id: van.id }]);
  }
}

function createReference({ random }: DemoContext): string {
  return `${random.pickItem(DEMO_SUPPLIERS).name} ${random.nextInteger(4000, 4999)}`;
}

async function reviewOrders(context: DemoContext, daysAgo: number): Promise<void> {
  const commands: CommandBody[] = [];
  const purchasedLines: OrderLine[] = [];
  for (const { id } of await listOrders(context, listDueVans('rejected', daysAgo), 'proposed')) {
    commands.push({ kind: 'reject_order', order_id: id, reason: 'Count the van first' });
  }
  for (const { id, location_id, lines } of await listOrders(
    context,
    listDueVans('approved', daysAgo),
    'proposed',
  )) {
    const seenLines = lines.map((line) => ({ bin_id: line.bin_id, qty: line.qty_ordered }));
    commands.push({ kind: 'approve_order', order_id: id, lines: seenLines });
    if (listDueVans('sent', daysAgo).some((van) => van.id === location_id)) {
      purchasedLines.push(...lines);
    }
    if (listDueVans('pickListed', daysAgo).some((van) => van.id === location_id)) {
      const order_line_ids = lines.map((line) => line.id);
      commands.push({ kind: 'pick_from_warehouse', warehouse_id: DEMO_WAREHOUSE.id, order_line_ids });
    }
  }
  await pushAsManager(context, [...commands, ...buildPurchaseCommands(context, purchasedLines)]);
}

function buildDeliveryLines({ random }: DemoContext, lines: OrderLine[]): DeliveryLine[] {
  return lines.map((line, index) => {
    const qty = getRemainingQuantity(line);
    return index === 0 && random.nextBoolean(SHORT_SHIPMENT_RATE)
      ? { order_line_id: line.id, qty: Math.floor(qty / 2), write_off_reason: 'short shipped' }
      : { order_line_id: line.id, qty };
  });
}

async function receiveOrders(
  context: DemoContext,
  event: 'received' | 'partlyReceived',
  daysAgo: number,
): Promise<void> {
  for (const van of listDueVans(event, daysAgo)) {
    for (const order of await listOrders(context, [van], 'sent')) {
      const openLines = order.lines.filter(isOpenLine);
      const lines = buildDeliveryLines(context, event === 'received' ? openLines : openLines.slice(1));
      if (lines.length === 0) continue;
      await pushCommands(context, van.member, [{ kind: 'receive_order', order_id: order.id, lines }]);
    }
  }
}

async function enterWarehouseOrder(context: DemoContext): Promise<void> {
  const bins = await listNearlyLowBins(context, DEMO_WAREHOUSE);
  await pushAsManager(context, [
    {
      kind: 'create_external_order',
      order_id: context.random.nextId(),
      location_id: DEMO_WAREHOUSE.id,
      reference: createReference(context),
      lines: bins.map(({ product_id, code, min_level }) => ({ product_id, code, qty: min_level })),
    },
  ]);
}

export const addOrders: DemoStep = async (context, daysAgo) => {
  await receiveOrders(context, 'received', daysAgo);
  await receiveOrders(context, 'partlyReceived', daysAgo);
  await proposeOrders(context, daysAgo);
  await reviewOrders(context, daysAgo);
  if (daysAgo === 2) await enterWarehouseOrder(context);
};
