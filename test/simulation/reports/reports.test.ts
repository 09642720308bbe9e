import { listDimensions, listMeasures, REPORT_NAMES, REPORTS } from '@fti/domain/reports/definitions';
import { buildRowFilter } from '@fti/domain/wire/report-row-filter';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SeededRandom } from '../../../dev/seeded-random';
import { ManualClock } from '../../../dev/stand-ins/manual-clock';
import {
  ALL_DAYS,
  readInvestigation,
  readMovementTotals,
  readReportPreview,
  readReportRows,
} from '../../support/reports';
import { createTestOrganization } from '../../support/test-organization';
import { startTestServer } from '../../support/test-server';
import { generateHistory } from './random-history';
import { identifyVendor, ReportModel, sumFacts } from './report-model';

const HISTORY_COUNT = Number(process.env.REPORT_HISTORY_COUNT ?? 3);
const ROUND_COUNT = 3;
const PERIOD_COUNT = 3;
const HISTORY_TIMEOUT_MS = 180_000;
/** A history lasts about two weeks. The first two cross a change of daylight saving time. */
const SETTINGS = [
  { timeZone: 'America/Chicago', startTime: '2027-03-08T15:00:00Z' },
  { timeZone: 'Pacific/Auckland', startTime: '2027-03-28T15:00:00Z' },
  { timeZone: 'Asia/Kathmandu', startTime: '2027-12-26T15:00:00Z' },
];
const KEY_NAMES = {
  location: 'location_id',
  property: 'property_id',
  job: 'job_number',
  person: 'member_id',
  reason: 'reason',
  vendor: 'vendor',
  part: 'product_id',
  supplier: 'supplier',
  document: 'document_id',
};

/** The figures of a report's row that the totals of its movements repeat. `0 -` avoids a negative zero. */
const FIGURES_FROM_TOTALS = {
  usage: ({ quantity, value }) => ({ quantity: 0 - quantity, value: 0 - value }),
  'stock-value': ({ quantity }) => ({ quantity }),
  losses: ({ in_value, out_value, value }) => ({
    lost_value: out_value,
    found_value: in_value,
    net_loss_value: 0 - value,
  }),
  purchases: ({ quantity, value }) => ({ quantity, value }),
  reconciliation: ({ in_value, out_value }) => ({ in_value, out_value }),
};

/** Returns the `fieldNames` of each row as text, sorted, so that row order does not matter. */
function serializeRows(rows, fieldNames) {
  return rows
    .map((row) =>
      JSON.stringify(
        { ...row, vendor: identifyVendor(row.vendor), supplier: identifyVendor(row.supplier) },
        fieldNames,
      ),
    )
    .sort();
}

const clock = new ManualClock(new Date());
let server;

beforeAll(async () => {
  server = await startTestServer({ clock, config: { processRole: 'api', requestsPerMinute: 100_000 } });
});
afterAll(() => server.stop());

describe.each(Array.from({ length: HISTORY_COUNT }, (_value, seed) => seed))('random history %i', (seed) => {
  const { timeZone, startTime } = SETTINGS[seed % SETTINGS.length];
  let organization, model, periods;

  beforeAll(async () => {
    const random = new SeededRandom(seed);
    clock.setTime(new Date(startTime));
    organization = await createTestOrganization(server, {
      time_zone: timeZone,
      generateId: () => random.nextId(),
    });
    const costs = await generateHistory({ organization, clock, random }, ROUND_COUNT);
    model = await ReportModel.load(organization, timeZone, costs);
    const dates = model
      .listPeriodMovements(ALL_DAYS)
      .map(({ occurred_at }) => model.getLocalDate(occurred_at));
    periods = Array.from({ length: PERIOD_COUNT }, () => random.pickItems(dates, 2).sort())
      .map(([from, to]) => ({ from, to }))
      .concat(ALL_DAYS);
  }, HISTORY_TIMEOUT_MS);

  test('has corrections, reversals, returns, merges, changed units and late syncs', () => {
    const movements = model.listPeriodMovements(ALL_DAYS);
    const reversedTypes = movements.filter((row) => row.reverses_movement_id).map(({ type }) => type);
    expect(reversedTypes).toEqual(expect.arrayContaining(['issue', 'adjust']));
    expect(movements.some((row) => row.supplier_return_id && row.type === 'adjust')).toBe(true);
    expect(movements.some((row) => row.offsets_movement_id)).toBe(true);
    expect(movements.some((row) => row.product_id !== row.keys.product_id)).toBe(true);
    expect(movements.some((row) => row.delta !== row.qty_delta)).toBe(true);
    expect(movements.some((row) => row.property_id !== row.keys.property_id)).toBe(true);
  });

  test.each(REPORT_NAMES)('%s equals the model in every grouping', async (name) => {
    for (const period of periods) {
      const facts = model.listFactsByReport(period)[name];
      for (const group_by of [undefined, ...REPORTS[name].dimensions]) {
        const keyNames = listDimensions(name, group_by).map((dimension) => KEY_NAMES[dimension]);
        const measureNames = listMeasures(name, group_by).map(({ key }) => key);
        const fieldNames = [...keyNames, ...measureNames];
        const rows = await readReportRows(organization, name, { ...period, ...(group_by && { group_by }) });
        expect(serializeRows(rows, fieldNames)).toEqual(
          serializeRows(sumFacts(facts, keyNames, measureNames), fieldNames),
        );
      }
    }
  });

  test.each(REPORT_NAMES)("the %s totals of one location equal the model's", async (name) => {
    const location_id = organization.vanId;
    const moneyNames = REPORTS[name].measures.filter(({ kind }) => kind === 'money').map(({ key }) => key);
    const zeroTotals = Object.fromEntries(moneyNames.map((key) => [key, 0]));
    for (const period of periods) {
      const allFacts = model.listFactsByReport(period)[name];
      const facts = allFacts.filter(([keys]) => keys.location_id === location_id);
      const { totals } = await readReportPreview(organization, name, { ...period, location_id });
      expect(totals).toEqual(sumFacts(facts, [], moneyNames)[0] ?? zeroTotals);
    }
  });

  test.each(Object.keys(FIGURES_FROM_TOTALS))(
    'each row of %s opens the movements that add up to it',
    async (name) => {
      for (const group_by of [undefined, ...REPORTS[name].dimensions]) {
        const query = { ...periods[0], group_by };
        for (const row of await readReportRows(organization, name, query)) {
          const totals = await readMovementTotals(organization, buildRowFilter(name, query, row));
          const figures = Object.entries(FIGURES_FROM_TOTALS[name](totals)).filter(([key]) => key in row);
          expect(row).toMatchObject(Object.fromEntries(figures));
        }
      }
    },
  );

  test('the movements report lists each movement of the period once', async () => {
    const fieldNames = ['id', 'location_id', 'product_id', 'property_id', 'job_number', 'quantity', 'value'];
    for (const period of periods) {
      const expectedRows = model.listPeriodMovements(period).map(({ id, keys, qty_delta, value }) => ({
        id,
        ...keys,
        quantity: qty_delta,
        value: value.toNumber(),
      }));
      const rows = await readReportRows(organization, 'movements', period);
      expect(serializeRows(rows, fieldNames)).toEqual(serializeRows(expectedRows, fieldNames));
    }
  });

  test("each bin's running balance is the sum of its movements so far", async () => {
    for (const bin of await organization.findRows('bins')) {
      const history = await readInvestigation(organization, { bin_id: bin.id });
      const movements = history.filter(({ bin_id }) => bin_id === bin.id).reverse();
      let hundredths = 0;
      const expectedBalances = movements.map(
        ({ qty_delta }) => (hundredths += Math.round(qty_delta * 100)) / 100,
      );
      expect(movements.map(({ balance }) => balance)).toEqual(expectedBalances);
    }
  });
});
