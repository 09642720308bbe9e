import { randomBytes } from 'node:crypto';
import {
  INTEGRATION_LIMITS,
  WEBHOOK_PATH,
  type Webhook,
  type WebhookDelivery,
  type WebhookState,
} from '@fti/domain/wire/integrations';
import Joi from 'joi';
import type { Transaction } from '../../infrastructure/db/transaction';
import { createTextField } from '../../infrastructure/http/fields';
import { HttpError } from '../../infrastructure/http/http-error';
import { requireAdmin, writeAsAdmin } from '../../infrastructure/http/require-admin';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { requireValidRequest } from '../accounts/fields';
import { validateWebhookUrl } from './webhook-address';

const TESTS_PER_MINUTE = 10;

async function readWebhookState(transaction: Transaction): Promise<WebhookState> {
  const [webhook = null] = await transaction.query<Webhook>(
    'select url, secret, disabled_reason from webhooks',
  );
  const deliveries = await transaction.query<WebhookDelivery>(
    `select id, job_number, created_at, attempt_count, next_attempt_at, is_delivered, outcome
     from webhook_deliveries order by created_at desc limit ${INTEGRATION_LIMITS.listedDeliveries}`,
  );
  return { webhook, deliveries };
}

/** Keeps the secret, and sends what is waiting for a retry at once. */
async function saveWebhook(transaction: Transaction, url: string): Promise<void> {
  await transaction.query(
    `insert into webhooks (org_id, url, secret) values ($1, $2, $3)
     on conflict (org_id) do update set url = $2, disabled_reason = null`,
    [transaction.orgId, url, `whsec_${randomBytes(32).toString('base64')}`],
  );
  await transaction.query(
    'update webhook_deliveries set next_attempt_at = now() where next_attempt_at > now()',
  );
  await transaction.query('select enqueue_webhook_job()');
}

async function addTestDelivery(transaction: Transaction): Promise<void> {
  const rows = await transaction.query(
    `insert into webhook_deliveries (org_id) select org_id from webhooks where disabled_reason is null
     returning enqueue_webhook_job()`,
  );
  if (rows.length === 0) throw new HttpError(409, 'conflict', "Save the webhook's address first");
}

export const registerWebhookRoutes: RouteGroup = (app, { database, config }) => {
  app.get(WEBHOOK_PATH, ({ user }) =>
    database.read(user, (transaction) => {
      requireAdmin(transaction);
      return readWebhookState(transaction);
    }),
  );

  app.post<{ Body: Pick<Webhook, 'url'> }>(
    WEBHOOK_PATH,
    { schema: { body: Joi.object({ url: createTextField(INTEGRATION_LIMITS.urlLength).trim() }) } },
    ({ user, body: { url } }) =>
      writeAsAdmin(database, user, async (transaction) => {
        requireValidRequest(validateWebhookUrl(url, config.allowsPrivateWebhooks));
        await saveWebhook(transaction, url);
        return readWebhookState(transaction);
      }),
  );

  app.post(`${WEBHOOK_PATH}/remove`, ({ user }) =>
    writeAsAdmin(database, user, async (transaction) => {
      await transaction.query('delete from webhooks');
    }),
  );

  app.post(
    `${WEBHOOK_PATH}/test`,
    { config: { rateLimit: { max: TESTS_PER_MINUTE, timeWindow: '1 minute' } } },
    ({ user }) => writeAsAdmin(database, user, addTestDelivery),
  );
};
