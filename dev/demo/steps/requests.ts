import type { Bin, Movement } from '@fti/domain/rows/stock';
import { DEMO_MANAGER, DEMO_VANS, DEMO_WAREHOUSE, type DemoLocation } from '../company';
import { listUsableBins, pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';

type Scenario = (context: DemoContext, van: DemoLocation) => Promise<unknown>;

const MIN_QUANTITY = 4;

/** Returns a warehouse bin whose part `van` has never held. */
async function pickUnstockedPart(context: DemoContext, van: DemoLocation): Promise<Bin> {
  const heldIds = new Set((await listUsableBins(context, van, 0)).map((bin) => bin.product_id));
  const bins = await listUsableBins(context, DEMO_WAREHOUSE, MIN_QUANTITY);
  return context.random.pickItem(bins.filter((bin) => !heldIds.has(bin.product_id)));
}

const shareStock: Scenario = (context, van) =>
  pushCommands(
    context,
    DEMO_MANAGER,
    [DEMO_WAREHOUSE, van].map(({ id }) => ({ kind: 'update_location', location_id: id, shares_stock: true })),
  );

function defineRequest(is_urgent: boolean): Scenario {
  return async (context, van) => {
    const { product_id } = await pickUnstockedPart(context, van);
    await pushCommands(context, van.member, [
      { kind: 'request_part', location_id: van.id, product_id, qty: 2, is_urgent },
    ]);
  };
}

const disputeHandover: Scenario = async (context, van) => {
  const lines = [{ bin_id: (await pickUnstockedPart(context, van)).id, qty: 3 }];
  const [clientId] = await pushCommands(context, DEMO_MANAGER, [
    { kind: 'transfer', to_location_id: van.id, lines },
  ]);
  const sql = `select * from movements where location_id = $1 and client_id = $2`;
  for (const { id } of await queryRows<Movement>(context, sql, [van.id, clientId])) {
    await pushCommands(context, van.member, [
      {
        kind: 'answer_handover',
        movement_id: id,
        lines: [{ movement_id: id, qty_received: 1 }],
        note: 'Only one was in the box',
      },
    ]);
  }
};

/** The van is lent to the manager briefly, which is enough to show a change of hands. */
const changeHands: Scenario = async (context, van) => {
  for (const { id } of [DEMO_MANAGER, van.member])
    await pushCommands(context, DEMO_MANAGER, [
      { kind: 'update_location', location_id: van.id, assigned_member_ids: [id] },
    ]);
};

const SCENARIOS: { daysAgo: number; vanName: string; runScenario: Scenario }[] = [
  { daysAgo: 30, vanName: 'Van 6', runScenario: shareStock },
  { daysAgo: 10, vanName: 'Van 3', runScenario: changeHands },
  { daysAgo: 1, vanName: 'Van 5', runScenario: disputeHandover },
  { daysAgo: 1, vanName: 'Van 1', runScenario: defineRequest(false) },
  { daysAgo: 1, vanName: 'Van 2', runScenario: defineRequest(true) },
];

export const addRequestsAndHandovers: DemoStep = async (context, daysAgo) => {
  for (const { vanName, runScenario } of SCENARIOS.filter((scenario) => scenario.daysAgo === daysAgo)) {
    const van = DEMO_VANS.find(({ name }) => name === vanName);
    if (van) await runScenario(context, van);
  }
};
