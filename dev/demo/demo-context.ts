import type { CommandBody } from '@fti/domain/commands/registry';
import type { AlreadyCountedFields } from '@fti/domain/ledger/already-counted';
import type { Bin } from '@fti/domain/rows/stock';
import { applyPush } from '@fti/server/features/sync/push';
import { createJobCaller, type Caller } from '@fti/server/infrastructure/db/transaction';
import type { Services } from '@fti/server/infrastructure/services/services';
import type { SeededRandom } from '../seeded-random';
import type { ManualClock } from '../stand-ins/manual-clock';
import { WALKTHROUGH_SKU } from './catalog';
import { DEMO_ORGANIZATION, type DemoLocation, type DemoMember } from './company';

export interface DemoContext {
  services: Services;
  clock: ManualClock;
  /** Each step has its own, so changing one step does not change what the others draw. */
  random: SeededRandom;
  /** By member id. */
  callers: Map<string, Caller>;
}

export const HISTORY_DAYS = 30;

/** Adds one feature's activity for one day. `daysAgo` runs from `HISTORY_DAYS` down to 1. */
export type DemoStep = (context: DemoContext, daysAgo: number) => Promise<void>;

export function getCaller({ callers }: DemoContext, member: DemoMember): Caller {
  const caller = callers.get(member.id);
  if (!caller) throw new Error(`Demo member ${member.email} has no session`);
  return caller;
}

/** Pushes `bodies` as `member` a few minutes later, and returns their client ids. Throws on another status. */
export async function pushCommands(
  context: DemoContext,
  member: DemoMember,
  bodies: (CommandBody & AlreadyCountedFields)[],
  expectedStatus: 'applied' | 'rejected' = 'applied',
): Promise<string[]> {
  const { services, clock, random } = context;
  clock.advanceTime({ minutes: random.nextInteger(4, 18) });
  const now = clock.now().toISOString();
  const commands = bodies.map((body) => ({ ...body, client_id: random.nextId(), occurred_at: now }));
  const results = await applyPush(
    { database: services.database, caller: getCaller(context, member), log: console },
    { sent_at: now, commands },
  );
  const failure = results.find((result) => result.status !== expectedStatus);
  if (failure)
    throw new Error(
      `A demo ${bodies[results.indexOf(failure)]?.kind} was ${failure.status}: ${failure.reason}`,
    );
  return commands.map((command) => command.client_id);
}

/** Runs a read-only query in the demo organization. */
export function queryRows<Row extends object>(
  { services }: DemoContext,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return services.database.read(createJobCaller(DEMO_ORGANIZATION.id), (transaction) =>
    transaction.query<Row>(sql, values),
  );
}

/** Lists the bins that hold at least `minQuantity`, except those of the walkthrough's part and of serialized parts. */
export function listUsableBins(
  context: DemoContext,
  location: DemoLocation,
  minQuantity = 1,
): Promise<Bin[]> {
  return queryRows(
    context,
    `select * from bins
     where location_id = $1 and quantity >= $2 and product_id not in (select id from products where sku = $3 or is_serialized)
     order by id`,
    [location.id, minQuantity, WALKTHROUGH_SKU],
  );
}
