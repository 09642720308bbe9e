import type { CommandBody } from '@fti/domain/commands/registry';
import type { Bin, Movement } from '@fti/domain/rows/stock';
import { DEMO_MANAGER, DEMO_PROPERTIES, DEMO_VANS, DEMO_WAREHOUSE, type DemoLocation } from '../company';
import { listUsableBins, pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';

/** `bin` is in `van` and holds at least `MIN_QUANTITY`. */
type Scenario = (context: DemoContext, van: DemoLocation, bin: Bin) => Promise<unknown>;

const MIN_QUANTITY = 4;

/** Pushes `body` as the van's member, and returns the movement that it posted to `bin`. */
async function pushMovement(
  context: DemoContext,
  van: DemoLocation,
  bin: Bin,
  body: CommandBody,
): Promise<Movement> {
  const [clientId] = await pushCommands(context, van.member, [body]);
  const sql = 'select * from movements where bin_id = $1 and client_id = $2';
  const [movement] = await queryRows<Movement>(context, sql, [bin.id, clientId]);
  if (!movement) throw new Error(`A demo ${body.kind} posted no movement to bin ${bin.id}`);
  return movement;
}

function buildIssue({ random }: DemoContext, bin: Bin, qty: number): CommandBody {
  return {
    kind: 'issue',
    property_id: random.pickItem(DEMO_PROPERTIES).property_id,
    lines: [{ bin_id: bin.id, qty }],
  };
}

function buildDropOff(bin: Bin, qty: number, note: string | null = null): CommandBody {
  return { kind: 'transfer', to_location_id: DEMO_WAREHOUSE.id, note, lines: [{ bin_id: bin.id, qty }] };
}

function buildReductionByOne({ id, client_id, qty_delta }: Movement, note: string): CommandBody {
  return {
    kind: 'correct_issue',
    issue_id: client_id,
    note,
    lines: [{ movement_id: id, qty: -qty_delta - 1 }],
  };
}

const dropOffSurplus: Scenario = (context, van, bin) =>
  pushCommands(context, van.member, [buildDropOff(bin, 2, 'Left over from a job')]);

const loadFromWarehouse: Scenario = async (context, van) => {
  const productIds = new Set((await listUsableBins(context, van, MIN_QUANTITY)).map((bin) => bin.product_id));
  const bins = (await listUsableBins(context, DEMO_WAREHOUSE, MIN_QUANTITY)).filter((bin) =>
    productIds.has(bin.product_id),
  );
  const lines = context.random.pickItems(bins, 3).map((bin) => ({ bin_id: bin.id, qty: 2 }));
  if (lines.length > 0)
    await pushCommands(context, DEMO_MANAGER, [{ kind: 'transfer', to_location_id: van.id, lines }]);
};

const correctSameDay: Scenario = async (context, van, bin) => {
  const movement = await pushMovement(context, van, bin, buildIssue(context, bin, 3));
  await pushCommands(context, van.member, [buildReductionByOne(movement, 'One was not needed')]);
};

const correctLate: Scenario = async (context, van) => {
  const movements = await queryRows<Movement>(
    context,
    `select * from movements original
     where location_id = $1 and type = 'issue' and qty_delta <= -2 and property_id is not null
       and occurred_at < $2::timestamptz - interval '2 days'
       and not exists (select from movements where reverses_movement_id = original.id)
     order by occurred_at desc, id limit 1`,
    [van.id, context.clock.now()],
  );
  for (const movement of movements) {
    await pushCommands(context, van.member, [buildReductionByOne(movement, 'Found one still in the van')]);
  }
};

const reverseMistypedLoss: Scenario = async (context, van, bin) => {
  const { id } = await pushMovement(context, van, bin, {
    kind: 'adjust',
    bin_id: bin.id,
    qty_delta: -4,
    reason: 'damaged',
  });
  await pushCommands(context, DEMO_MANAGER, [
    { kind: 'reverse_movement', movement_id: id, qty: 3, reason: 'mistake', note: 'Typed 4 instead of 1' },
    {
      kind: 'review_movement',
      movement_id: id,
      note: 'One cracked. The other three are still on the shelf.',
    },
  ]);
};

const reverseDropOff: Scenario = async (context, van, bin) => {
  const { id } = await pushMovement(context, van, bin, buildDropOff(bin, 2));
  await pushCommands(context, DEMO_MANAGER, [
    { kind: 'reverse_movement', movement_id: id, qty: 2, reason: 'mistake', note: 'Never left the van' },
  ]);
};

function pushShortIssue(context: DemoContext, van: DemoLocation, bin: Bin): Promise<string[]> {
  return pushCommands(
    context,
    van.member,
    [buildIssue(context, bin, Math.floor(bin.quantity) + 2)],
    'rejected',
  );
}

const discardShortIssue: Scenario = async (context, van, bin) => {
  const [rejected_client_id = ''] = await pushShortIssue(context, van, bin);
  await pushCommands(context, van.member, [{ kind: 'discard_rejection', rejected_client_id }]);
};

const issueWhileUnassigned: Scenario = async (context, van, bin) => {
  const assignMembers = (assigned_member_ids: string[]): Promise<string[]> =>
    pushCommands(context, DEMO_MANAGER, [
      { kind: 'update_location', location_id: van.id, assigned_member_ids },
    ]);
  await assignMembers([]);
  await pushCommands(context, van.member, [buildIssue(context, bin, 1)], 'rejected');
  await assignMembers([van.member.id]);
};

const SCENARIOS_BY_DAYS_AGO: Record<number, { vanName: string; runScenario: Scenario }> = {
  24: { vanName: 'Van 2', runScenario: loadFromWarehouse },
  19: { vanName: 'Van 6', runScenario: dropOffSurplus },
  15: { vanName: 'Van 3', runScenario: correctLate },
  11: { vanName: 'Van 5', runScenario: reverseDropOff },
  9: { vanName: 'Van 1', runScenario: correctLate },
  8: { vanName: 'Van 3', runScenario: discardShortIssue },
  6: { vanName: 'Van 1', runScenario: loadFromWarehouse },
  5: { vanName: 'Van 1', runScenario: reverseMistypedLoss },
  4: { vanName: 'Van 4', runScenario: issueWhileUnassigned },
  3: { vanName: 'Van 3', runScenario: pushShortIssue },
  2: { vanName: 'Van 1', runScenario: correctSameDay },
  1: { vanName: 'Van 1', runScenario: dropOffSurplus },
};

export const addTransfersAndCorrections: DemoStep = async (context, daysAgo) => {
  const entry = SCENARIOS_BY_DAYS_AGO[daysAgo];
  const van = DEMO_VANS.find(({ name }) => name === entry?.vanName);
  if (!entry || !van) return;
  const bins = await listUsableBins(context, van, MIN_QUANTITY);
  if (bins.length > 0) await entry.runScenario(context, van, context.random.pickItem(bins));
};
