import { addQuantities } from '@fti/domain/primitives/quantity';
import type { CountEntry } from '@fti/domain/rows/counts';
import type { Bin } from '@fti/domain/rows/stock';
import { WALKTHROUGH_SKU } from '../catalog';
import { DEMO_VANS, DEMO_WAREHOUSE, type DemoLocation } from '../company';
import { pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';

/** The days on which each location is counted. Van 5 never is. */
const COUNT_DAYS_AGO: Partial<Record<string, number[]>> = {
  'Van 1': [20, 6],
  'Van 2': [24, 10, 2],
  'Van 3': [22, 12],
  'Van 4': [17, 4],
  'Van 6': [15],
  Warehouse: [8],
};
const ABANDONED_COUNT = { locationName: 'Van 3', daysAgo: 3 };

async function countBins(context: DemoContext, location: DemoLocation): Promise<CountEntry[]> {
  const { random, clock } = context;
  const bins = await queryRows<Bin & { sku: string }>(
    context,
    `select bins.*, sku from bins join products on products.id = product_id
     where location_id = $1 and not bins.archived order by bins.id`,
    [location.id],
  );
  const varianceBins = random.pickItems(
    bins.filter((bin) => bin.quantity >= 2 && bin.sku !== WALKTHROUGH_SKU),
    Math.round((bins.length * location.errorRate) / 5),
  );
  return bins.map((bin) => ({
    bin_id: bin.id,
    counted: addQuantities(bin.quantity, varianceBins.includes(bin) ? random.pickItem([-2, -1, -1, 1]) : 0),
    system: bin.quantity,
    counted_at: clock.now().toISOString(),
  }));
}

async function confirmCount(context: DemoContext, location: DemoLocation): Promise<void> {
  const lines = await countBins(context, location);
  await pushCommands(context, location.member, [{ kind: 'count', location_id: location.id, lines }]);
}

async function abandonCount(context: DemoContext, location: DemoLocation): Promise<void> {
  const lines = await countBins(context, location);
  await pushCommands(context, location.member, [{ kind: 'submit_count', location_id: location.id, lines }]);
}

/** Records a damaged part that the last count had already found missing. */
async function explainShortage(context: DemoContext, location: DemoLocation): Promise<void> {
  const [bin] = await queryRows<Bin>(
    context,
    'select * from bins where location_id = $1 and last_count_variance < 0 and not archived order by id limit 1',
    [location.id],
  );
  if (!bin?.last_count_line_id) return;
  await pushCommands(context, location.member, [
    {
      kind: 'adjust',
      bin_id: bin.id,
      qty_delta: bin.last_count_variance,
      reason: 'damaged',
      already_counted_line_ids: [bin.last_count_line_id],
    },
  ]);
}

export const addCounts: DemoStep = async (context, daysAgo) => {
  for (const location of [...DEMO_VANS, DEMO_WAREHOUSE]) {
    const countDays = COUNT_DAYS_AGO[location.name] ?? [];
    if (countDays.includes(daysAgo)) await confirmCount(context, location);
    if (countDays.includes(daysAgo + 1)) await explainShortage(context, location);
    if (location.name === ABANDONED_COUNT.locationName && daysAgo === ABANDONED_COUNT.daysAgo) {
      await abandonCount(context, location);
    }
  }
};
