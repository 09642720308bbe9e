import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/fixtures';
import { createApiKey, requestWithKey } from '../support/integrations';

const JOB_PATH = '/api/v1/jobs/wo-7';
const SITE = { customer: 'Ana Ruiz', address: '8 Elm St, Dayton' };

const test = baseTest.extend({
  /** Makes a request with a new key of the organization. */
  async request({ server, organization }, provide) {
    const { key } = await createApiKey(organization);
    await provide((method, url, body) => requestWithKey(server, key, method, url, body));
  },
});

describe('a key', () => {
  test('is stored only as a hash', async ({ server, organization }) => {
    const { key } = await createApiKey(organization);
    const [row] = await server.query('select * from api_keys where org_id = $1', [organization.id]);
    expect(row.key_hash).toBe(createHash('sha256').update(key).digest('hex'));
    expect(JSON.stringify(row)).not.toContain(key);
  });

  test('is listed with its last use, and without its text', async ({ organization, request, clock }) => {
    await request('GET', JOB_PATH);
    const { keys } = (await organization.admin.request('GET', '/api/keys')).json();
    expect(keys).toMatchObject([{ name: 'Dispatch', last_used_at: clock.now().toISOString() }]);
    expect(JSON.stringify(keys)).not.toMatch(/fti_|hash/);
  });

  test('needs a name', async ({ organization }) => {
    expect((await createApiKey(organization, ' ')).message).toBe('Enter a name for the key');
  });

  test('is refused once it is revoked', async ({ server, organization }) => {
    const { id, key } = await createApiKey(organization);
    await organization.admin.request('POST', `/api/keys/${id}/revoke`);
    expect((await requestWithKey(server, key, 'PUT', JOB_PATH, SITE)).statusCode).toBe(401);
  });

  test('downloads a report', async ({ organization, request }) => {
    await organization.technician.applyCommand(buildIssue(await organization.createBin(), 2));
    const { rows } = (await request('GET', '/reports/movements?type=issue')).json();
    expect(rows).toHaveLength(1);
  });
});

describe('PUT', () => {
  test('puts the job on its technician’s phone', async ({ organization, request }) => {
    const { technician } = organization;
    await request('PUT', JOB_PATH, {
      ...SITE,
      scheduled_date: '2027-03-01',
      technician_emails: [` ${technician.email.toUpperCase()}`],
    });
    const { job_assignments, properties } = (await technician.pullPage()).changes;
    const property_id = properties.find(({ label }) => label === 'Ana Ruiz').id;
    expect(job_assignments).toMatchObject([{ job_number: 'WO-7', dates: ['2027-03-01'], property_id }]);
  });

  test('dates a time in the organization’s zone', async ({ request }) => {
    const response = await request('PUT', JOB_PATH, { ...SITE, scheduled_date: '2027-03-02T03:00:00Z' });
    expect(response.json().scheduled_date).toBe('2027-03-01');
  });

  test.for(['3/2/2027', '2027-02-30', 'soon'])('refuses the date %s', async (scheduled_date, { request }) => {
    const response = await request('PUT', JOB_PATH, { ...SITE, scheduled_date });
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringMatching(/^scheduled_date/),
    ]);
  });

  test('names the emails of no member, and saves the rest', async ({ organization, request }) => {
    const { email } = organization.technician;
    const response = await request('PUT', JOB_PATH, {
      ...SITE,
      technician_emails: `${email}, sub@example.com`,
    });
    expect(response.json()).toMatchObject({
      technician_emails: [email],
      unknown_technician_emails: ['sub@example.com'],
    });
  });

  test('keeps the fields that it leaves out', async ({ organization, request }) => {
    const technician_emails = [organization.technician.email];
    await request('PUT', JOB_PATH, { ...SITE, scheduled_date: '2027-03-01', technician_emails });
    const response = await request('PUT', JOB_PATH, { ...SITE, scheduled_date: '2027-03-04' });
    expect(response.json()).toMatchObject({ scheduled_date: '2027-03-04', technician_emails });
  });

  test('keeps the property when it has no address', async ({ organization, request }) => {
    await request('PUT', JOB_PATH, SITE);
    const technician_emails = [organization.technician.email];
    const response = await request('PUT', JOB_PATH, { technician_emails });
    expect(response.json()).toMatchObject({ ...SITE, technician_emails });
  });

  test('needs a customer or an address for a new job', async ({ request }) => {
    expect((await request('PUT', JOB_PATH, { scheduled_date: '2027-03-01' })).statusCode).toBe(400);
  });

  test('reads null as blank', async ({ request }) => {
    const response = await request('PUT', JOB_PATH, { ...SITE, customer: null, technician_emails: null });
    expect(response.json()).toMatchObject({ address: SITE.address, technician_emails: [] });
  });

  test('uses a property that exists', async ({ organization, request }) => {
    await request('PUT', JOB_PATH, {
      customer: 'Ana Ruiz',
      address: '210 Alder Ct, Apt 4B, Dayton, OH 45402',
    });
    expect(await organization.findRows('jobs')).toMatchObject([{ property_id: organization.propertyId }]);
  });

  test('uses a property without a house number', async ({ organization, request }) => {
    const property_id = await organization.createProperty('Town hall', 'Market Square');
    await request('PUT', JOB_PATH, { customer: 'City of Dayton', address: 'Market Sq' });
    expect(await organization.findRows('jobs')).toMatchObject([{ property_id }]);
  });

  test('creates one property for simultaneous jobs', async ({ organization, request }) => {
    const responses = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((number) => request('PUT', `/api/v1/jobs/${number}`, SITE)),
    );
    expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(200));
    expect(await organization.findRows('properties', { label: 'Ana Ruiz' })).toHaveLength(1);
  });

  test('takes a number with a slash', async ({ request }) => {
    expect((await request('PUT', '/api/v1/jobs/27%2F14', SITE)).json().number).toBe('27/14');
  });
});

describe('GET', () => {
  test('gives the parts that were issued before the job arrived', async ({ organization, request }) => {
    const bin = await organization.createBin({ sku: 'EL-1', name: 'Elbow', unit_cost: 2 });
    await organization.manager.applyCommand({
      kind: 'update_product',
      product_id: bin.product_id,
      sell_price: 5,
    });
    await organization.technician.applyCommand({ ...buildIssue(bin, 3), job_number: 'wo-7' });
    await request('PUT', JOB_PATH, SITE);
    expect((await request('GET', JOB_PATH)).json()).toMatchObject({
      number: 'WO-7',
      cost: 6,
      price: 15,
      parts: [{ sku: 'EL-1', name: 'Elbow', qty: 3, unit_cost: 2, unit_price: 5, serial_numbers: [] }],
    });
  });

  test('answers 404 for an unknown job', async ({ request }) => {
    expect((await request('GET', JOB_PATH)).statusCode).toBe(404);
  });
});
