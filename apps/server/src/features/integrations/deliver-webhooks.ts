import type { Webhook, WebhookDelivery } from '@fti/domain/wire/integrations';
import pLimit from 'p-limit';
import { createJobCaller } from '../../infrastructure/db/transaction';
import type { Job } from '../../infrastructure/jobs/job';
import type { Services } from '../../infrastructure/services/services';
import { readApiJob } from './read-api-job';
import { sendWebhook, WEBHOOK_TIMEOUT_MS } from './send-webhook';

/** The waits after each failed attempt: about three days in all. */
export const RETRY_DELAYS = ['5 s', '5 min', '30 min', '2 h', '5 h', '10 h', '14 h', '20 h', '24 h'];
const BATCH_SIZE = 10;
const CONCURRENT_ORGANIZATIONS = 20;
/** Bounds the database connections that a backlog takes from requests. */
const limitQueries = pLimit(2);
const GONE_STATUS_CODE = 410;

type Attempt = Pick<Webhook, 'url' | 'secret'> & Pick<WebhookDelivery, 'id' | 'job_number' | 'created_at'>;

function queryAsOwner<Row extends object>(
  { database }: Services,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  return limitQueries(() => database.runAsOwner((connection) => connection.query<Row>(sql, values)));
}

/** Schedules each retry before its attempt, so a worker that dies loses none. A test is not retried. */
function claimAttempts(services: Services, orgId: string): Promise<Attempt[]> {
  return queryAsOwner(
    services,
    `update webhook_deliveries delivery set attempt_count = attempt_count + 1,
       next_attempt_at = case when job_number is not null then now() + ($2::interval[])[attempt_count + 1] end
     from webhooks where webhooks.org_id = $1 and delivery.org_id = $1 and id = any (array(
       select id from webhook_deliveries where org_id = $1 and next_attempt_at <= now()
       order by job_number is not null, next_attempt_at limit ${BATCH_SIZE}))
     returning id, job_number, created_at, url, secret`,
    [orgId, RETRY_DELAYS],
  );
}

/** Each attempt carries the job as it is now, so a late retry never brings back older parts. */
async function buildBody(
  { database }: Services,
  orgId: string,
  { job_number, created_at }: Attempt,
): Promise<string> {
  if (job_number === null) return JSON.stringify({ type: 'webhook.test', timestamp: created_at, data: {} });
  const data = await limitQueries(() =>
    database.read(createJobCaller(orgId), (transaction) => readApiJob(transaction, job_number)),
  );
  return JSON.stringify({ type: 'job.parts_changed', timestamp: created_at, data });
}

/** Returns whether it was delivered. */
async function runAttempt(services: Services, orgId: string, attempt: Attempt): Promise<boolean> {
  const message = {
    id: attempt.id,
    body: await buildBody(services, orgId, attempt),
    sentAt: services.clock.now(),
  };
  const { statusCode = 0, outcome } = await sendWebhook(
    attempt,
    message,
    services.config.allowsPrivateWebhooks,
  );
  const isDelivered = statusCode >= 200 && statusCode < 300;
  await queryAsOwner(
    services,
    `update webhook_deliveries set outcome = $3, is_delivered = $4, next_attempt_at = case when not $4 then next_attempt_at end
     where org_id = $1 and id = $2`,
    [orgId, attempt.id, outcome, isDelivered],
  );
  if (statusCode === GONE_STATUS_CODE) {
    await queryAsOwner(
      services,
      `update webhooks set disabled_reason = 'gone' where org_id = $1 and url = $2`,
      [orgId, attempt.url],
    );
  }
  return isDelivered;
}

/** Stops at the first failure or after one timeout's time, so that the next run serves the other organizations too. */
async function deliverForOrganization(services: Services, orgId: string): Promise<void> {
  const deadline = AbortSignal.timeout(WEBHOOK_TIMEOUT_MS);
  while (!deadline.aborted) {
    const attempts = await claimAttempts(services, orgId);
    const results = await Promise.all(attempts.map((attempt) => runAttempt(services, orgId, attempt)));
    if (attempts.length < BATCH_SIZE || results.includes(false)) return;
  }
}

/** A disabled webhook's deliveries wait until it is saved again. */
const NEXT_ATTEMPTS_SQL = `
  select org_id, (select min(next_attempt_at) from webhook_deliveries where org_id = webhooks.org_id) as next_attempt_at
  from webhooks where disabled_reason is null`;

export const deliverWebhooksJob: Job = {
  name: 'deliver_webhooks',
  async run(services) {
    const organizations = await queryAsOwner<{ org_id: string }>(
      services,
      `select org_id from (${NEXT_ATTEMPTS_SQL}) webhook where next_attempt_at <= now()`,
    );
    await pLimit(CONCURRENT_ORGANIZATIONS).map(organizations, ({ org_id }) =>
      deliverForOrganization(services, org_id),
    );
    await queryAsOwner(
      services,
      `select enqueue_webhook_job(min(next_attempt_at)) from (${NEXT_ATTEMPTS_SQL}) webhook
       having min(next_attempt_at) is not null`,
    );
  },
};
