import { finishRestore } from '@fti/server/operator/finish-restore';
import { expect } from 'vitest';
import { createPurchaseOrder } from '../access/rows/purchasing';
import { createCompany, test } from '../access/support/company';
import { createApiKey } from '../support/integrations';

test('a purchase order that was queued for mail in the backup is held', async ({ server }) => {
  const company = await createCompany(server);
  const id = await createPurchaseOrder(company);
  await company.manager.request('POST', `/api/purchase-orders/${id}/mail`);

  await finishRestore.run({}, server.services);

  expect(await company.getRow('purchase_orders', id)).toMatchObject({
    status: 'unsent',
    mail_failure: 'unconfirmed',
  });
});

test('an API key in the backup is void, and its webhook is off', async ({ server }) => {
  const company = await createCompany(server);
  await createApiKey(company);
  await company.admin.request('POST', '/api/webhook', { url: 'https://localhost/' });

  await finishRestore.run({}, server.services);

  expect(await server.query('select from api_keys')).toEqual([]);
  expect(await server.query('select disabled_reason from webhooks')).toEqual([
    { disabled_reason: 'restored' },
  ]);
});
