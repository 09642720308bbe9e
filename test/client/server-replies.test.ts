import { randomUUID } from 'node:crypto';
import { UnreachableError } from '@fti/mobile/data/api/http';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { TestDevice } from '../support/test-device';

// Replies that the real server does not give on demand: proxies, captive portals and restored backups.

const SERVER_URL = 'http://localhost';
const MEMBER = { id: randomUUID(), role: 'technician', is_admin: false };
const PROPERTY_ID = randomUUID();
const COMMAND = {
  kind: 'create_property',
  client_id: randomUUID(),
  property_id: PROPERTY_ID,
  label: 'Unit 4B',
  address_text: '',
};
const APPLIED_RESULT = { id: COMMAND.client_id, status: 'applied', resolution: null };

const buildPage = (fields) =>
  HttpResponse.json({
    cursor: 'end',
    has_more: false,
    reset: false,
    server_time: new Date(),
    changes: {},
    ...fields,
  });
const mockPull = (resolver) => http.get(`${SERVER_URL}/sync/pull`, resolver);
const mockPush = (resolver) => http.post(`${SERVER_URL}/sync/push`, resolver);
const mockRefresh = (resolver) => http.post(`${SERVER_URL}/session/refresh`, resolver);

const mockServer = setupServer(
  http.post(`${SERVER_URL}/session*`, () =>
    HttpResponse.json({ token: 'jwt', sign_in_token: 'token', member: MEMBER }),
  ),
  mockPull(() => buildPage()),
  mockPush(() => HttpResponse.json({ results: [{ client_id: COMMAND.client_id, status: 'applied' }] })),
);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());

async function createDeviceWithQueuedCommand() {
  const device = new TestDevice(SERVER_URL);
  await device.signIn({ email: 'tech@example.com' });
  await device.queueCommand(COMMAND);
  return device;
}

const listOutboxStates = (device) => device.client.replica.outbox.listEntries().map((entry) => entry.state);

test.for([200, 401, 403, 502])(
  'an HTML page with status %i counts as offline and keeps the command queued',
  async (status) => {
    mockServer.use(mockPush(() => HttpResponse.html('<h1>Guest Wi-Fi</h1>', { status })));
    const device = await createDeviceWithQueuedCommand();

    expect(await device.synchronize()).toBeInstanceOf(UnreachableError);
    expect(listOutboxStates(device)).toEqual(['queued']);
  },
);

test('a renewal that names another member ends the session before anything is pushed', async () => {
  let pushCount = 0;
  mockServer.use(
    mockRefresh(() => HttpResponse.json({ token: 'jwt', member: { ...MEMBER, id: randomUUID() } })),
    mockPush(() => void pushCount++),
  );
  const device = await createDeviceWithQueuedCommand();

  await device.synchronize();

  await expect.poll(() => [device.sessionEndReason, device.secrets.size]).toEqual(['refused', 0]);
  expect(pushCount).toBe(0);
});

test('a result on an earlier page settles nothing until the last page arrives', async () => {
  mockServer.use(
    mockPull(({ request }) =>
      request.url.endsWith('since=second')
        ? HttpResponse.error()
        : buildPage({ cursor: 'second', has_more: true, changes: { command_results: [APPLIED_RESULT] } }),
    ),
  );
  const device = await createDeviceWithQueuedCommand();

  await device.synchronize();

  expect(device.snapshot.isPending('properties', PROPERTY_ID)).toBe(true);
});

test('an acknowledged command is queued again when the next pull has no result for it', async () => {
  const device = await createDeviceWithQueuedCommand();

  expect(await device.synchronize()).toBeUndefined();
  expect(listOutboxStates(device)).toEqual(['queued']);
});

test('a settled command is queued again when a full download lacks its result', async () => {
  const device = await createDeviceWithQueuedCommand();
  mockServer.use(mockPull(() => buildPage({ changes: { command_results: [APPLIED_RESULT] } })));
  await device.synchronize();
  expect(listOutboxStates(device)).toEqual(['settled']);

  mockServer.use(
    mockPull(() => buildPage({ reset: true })),
    mockPush(() => HttpResponse.error()),
  );
  await device.synchronize();

  expect(listOutboxStates(device)).toEqual(['queued']);
});

test('the rows of an unknown table are kept for a later version', async () => {
  mockServer.use(mockPull(() => buildPage({ changes: { tools: [{ id: 'drill' }] } })));
  const device = await createDeviceWithQueuedCommand();

  await device.synchronize();
  await device.restart();

  expect(device.snapshot.listRows('tools')).toEqual([{ id: 'drill' }]);
});

test('a row from an older server reads with the columns that were added since', async () => {
  mockServer.use(mockPull(() => buildPage({ changes: { products: [{ id: 'elbow' }] } })));
  const device = await createDeviceWithQueuedCommand();

  await device.synchronize();

  expect(device.snapshot.getRow('products', 'elbow').distinct_from_ids).toEqual([]);
});
