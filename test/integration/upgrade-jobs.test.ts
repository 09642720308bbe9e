import { startServer } from '@fti/server/server';
import { expect } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { FORMAT_NUMBERS, getFormatDirectory } from '../fixtures/formats';
import { loadDatabase, queryDatabase } from '../fixtures/stored-database';
import { JOB, readBilling } from '../support/billing';
import { test as baseTest } from '../support/fixtures';
import { TestMember } from '../support/test-member';
import { createTestDatabase } from '../support/test-server';

/** The stored database has two issues. The earlier one has no property, and neither has a job number. */
const ONE_PROPERTY_SQL = `update issues set job_number = 'WO-7'`;
const NO_PROPERTY_SQL = `${ONE_PROPERTY_SQL}, property_id = null`;
const TWO_PROPERTIES_SQL = `${ONE_PROPERTY_SQL};
  with bakery as (
    insert into properties
    select (jsonb_populate_record(properties, jsonb_build_object('id', gen_random_uuid(), 'label', 'Bakery'))).*
    from properties limit 1 returning id)
  update issues set property_id = (select id from bakery) where property_id is null`;

const test = baseTest.extend({
  /** Runs `sql` on the database of version 1.0.0, upgrades it, and returns its admin. */
  async upgradeAfter({ server }, provide) {
    const databaseUrl = await createTestDatabase();
    await loadDatabase(databaseUrl, getFormatDirectory(FORMAT_NUMBERS[0]));
    let upgradedServer;
    await provide(async (sql) => {
      await queryDatabase(databaseUrl, sql);
      upgradedServer = await startServer({ ...server.services, config: { ...server.config, databaseUrl } });
      const [member] = await queryDatabase(
        databaseUrl,
        'select members.id, email from members join users on users.id = user_id where is_admin',
      );
      return new TestMember({ ...server, ...upgradedServer }, member);
    });
    await upgradedServer?.stop();
    await dropDatabase(databaseUrl);
  },
});

test('a number without a property becomes a job', async ({ upgradeAfter }) => {
  const { rows } = await readBilling(await upgradeAfter(NO_PROPERTY_SQL), 'jobs');
  expect(rows).toMatchObject([{ ...JOB, property_label: null, has_parts: true }]);
});

test('a number with two properties gets the later one, and each issue keeps its own', async ({
  upgradeAfter,
}) => {
  const { property_id, issues } = await readBilling(await upgradeAfter(TWO_PROPERTIES_SQL), 'detail', JOB);
  expect(issues.map((issue) => issue.property_id === property_id)).toEqual([true, false]);
});

test('a migrated job starts out billed', async ({ upgradeAfter }) => {
  const { parts, unbilled_lines } = await readBilling(await upgradeAfter(ONE_PROPERTY_SQL), 'detail', JOB);
  expect(unbilled_lines).toEqual([]);
  expect(parts).toMatchObject([{ unbilled_qty: 0 }, { unbilled_qty: 0 }]);
});

test("a migrated job follows a correction of its issue's property", async ({ upgradeAfter }) => {
  const admin = await upgradeAfter(TWO_PROPERTIES_SQL);
  const [laterIssue, { property_id }] = (await readBilling(admin, 'detail', JOB)).issues;
  await admin.applyCommand({ kind: 'correct_issue', issue_id: laterIssue.id, property_id, lines: [] });
  expect((await readBilling(admin, 'detail', JOB)).property_label).toBe('Bakery');
});
