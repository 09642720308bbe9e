import { once } from 'node:events';
import { MAX_MAILS_PER_DAY } from '@fti/domain/orders/mail-allowance';
import { holdPendingPurchaseOrders, retryPendingPurchaseOrders } from '@fti/server/features/purchasing/jobs';
import { MAIL_JOB_NAME } from '@fti/server/features/purchasing/mail-state';
import { createSmtpMailer } from '@fti/server/infrastructure/mail/smtp-mailer';
import { expect, test as baseTest, vi } from 'vitest';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { createRefusingHandler, LoopbackSmtpServer } from '../support/loopback-smtp-server';
import {
  buildPurchaseOrder,
  copyAsMailed,
  createPurchaseOrder,
  getOrderOfLine,
  requestMail,
} from '../support/purchasing';
import { createTestOrganization } from '../support/test-organization';
import { startTestServer } from '../support/test-server';

function createLoopbackMailer({ port }, query = '') {
  return createSmtpMailer({ SMTP_URL: `smtp://127.0.0.1:${port}${query}`, MAIL_FROM: 'parts@example.com' });
}

const test = baseTest.extend({
  smtp: [
    async ({}, provide) => {
      const smtp = new LoopbackSmtpServer();
      await smtp.start();
      await provide(smtp);
      await smtp.stop();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ smtp }, provide) => {
      const mailer = createLoopbackMailer(smtp);
      const server = await startTestServer({
        mailer,
        clock: new ManualClock(new Date('2027-03-01T15:00:00Z')),
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  async organization({ server, smtp }, provide) {
    vi.restoreAllMocks();
    smtp.sentMails = [];
    await provide(await createTestOrganization(server, { name: 'Acme\r\nBcc: other@example.com' }));
  },
});

/** Runs the mail jobs without waiting for their backoff, until none is left. */
function drainMailJobs(server) {
  return expect
    .poll(async () => {
      const jobs = await server.query('select id from graphile_worker.jobs where task_identifier = $1', [
        MAIL_JOB_NAME,
      ]);
      await server.query('select graphile_worker.reschedule_jobs($1, run_at => now())', [
        jobs.map(({ id }) => id),
      ]);
      return jobs;
    })
    .toEqual([]);
}

function waitForState(organization, id, expectedState) {
  return expect.poll(() => organization.getRow('purchase_orders', id)).toMatchObject(expectedState);
}

/** Leaves `smtp` stopped. */
async function queueDuringOutage(organization, smtp) {
  const purchaseOrder = await createPurchaseOrder(organization);
  await smtp.stop();
  await requestMail(organization.manager, purchaseOrder.id);
  await waitForState(organization, purchaseOrder.id, { status: 'queued', mail_failure: 'unreachable' });
  return purchaseOrder;
}

test('the supplier gets the PDF and the CSV, and the order is then sent', async ({
  organization,
  server,
  smtp,
}) => {
  const { id, number, line } = await createPurchaseOrder(organization, {
    supplierFields: { email: 'orders@pipe.example' },
  });

  await requestMail(organization.manager, id);
  await drainMailJobs(server);

  const [{ to, headers, text }] = smtp.sentMails;
  expect(to).toBe('orders@pipe.example');
  expect(headers).toContain(`Reply-To: ${organization.manager.email}`);
  expect(text.match(/(?<=filename=)\S+/g)).toEqual([`${number}.pdf`, `${number}.csv`]);
  expect(await getOrderOfLine(organization, line)).toMatchObject({ status: 'sent' });
});

test('line breaks in names and notes add no header or recipient', async ({ organization, server, smtp }) => {
  const text = 'A\r\nBcc: other@example.com';
  const { id } = await createPurchaseOrder(organization, {
    note: text,
    supplierFields: { name: text, email: 'orders@pipe.example' },
  });

  await requestMail(organization.manager, id);
  await drainMailJobs(server);

  expect(smtp.sentMails).toMatchObject([
    { to: 'orders@pipe.example', headers: expect.not.stringMatching(/^Bcc/m) },
  ]);
});

test('concurrent and repeated requests send one mail', async ({ organization, server, smtp }) => {
  const { manager, admin } = organization;
  const { id } = await createPurchaseOrder(organization);

  await Promise.all([manager, manager, admin].map((member) => requestMail(member, id)));
  await drainMailJobs(server);
  await requestMail(manager, id);
  await drainMailJobs(server);

  expect(smtp.sentMails).toHaveLength(1);
});

test('an outage leaves the order approved, and it goes out by itself afterwards', async ({
  organization,
  server,
  smtp,
}) => {
  const { line } = await queueDuringOutage(organization, smtp);
  expect(await getOrderOfLine(organization, line)).toMatchObject({ status: 'approved', sent_at: null });

  await smtp.start();
  await drainMailJobs(server);

  expect(await getOrderOfLine(organization, line)).toMatchObject({ status: 'sent' });
  expect(smtp.sentMails).toHaveLength(1);
});

test('the recurring job sends it after an outage that outlasted the quick attempts', async ({
  organization,
  server,
  smtp,
}) => {
  const { id } = await queueDuringOutage(organization, smtp);
  await drainMailJobs(server);
  await smtp.start();

  await retryPendingPurchaseOrders(server.services);

  await waitForState(organization, id, { status: 'sent', mail_failure: null });
});

test('a purchase order withdrawn during an outage is never mailed', async ({
  organization,
  server,
  smtp,
}) => {
  const { id } = await queueDuringOutage(organization, smtp);
  await organization.manager.applyCommand({ kind: 'cancel_purchase_order', purchase_order_id: id });

  await smtp.start();
  await drainMailJobs(server);

  expect((await requestMail(organization.manager, id)).statusCode).toBe(409);
  expect(smtp.sentMails).toEqual([]);
});

test('a refused mail waits for the manager, who sends it to the corrected address', async ({
  organization,
  smtp,
}) => {
  smtp.server.onRcptTo = ({ address }, _session, callback) =>
    callback(address.startsWith('typo') ? new Error('No such user') : undefined);
  const { id, supplier_id } = await createPurchaseOrder(organization, {
    supplierFields: { email: 'typo@pipe.example' },
  });
  await requestMail(organization.manager, id);
  await waitForState(organization, id, { status: 'unsent', mail_failure: 'refused' });

  await organization.manager.applyCommand({
    kind: 'update_supplier',
    supplier_id,
    email: 'orders@pipe.example',
  });
  await requestMail(organization.manager, id);

  await waitForState(organization, id, { status: 'sent', sent_to: 'orders@pipe.example' });
});

test.for([
  ['refuses the sender', 'onMailFrom', createRefusingHandler(550, 'Daily quota exceeded')],
  ['demands a login', 'onMailFrom', createRefusingHandler(530, 'Authentication required')],
  ['closes before its greeting', 'onConnect'],
])(
  'a mail goes out once, by itself, after a server that %s',
  async ([, handlerName, handler], { organization, server, smtp }) => {
    const { id } = await createPurchaseOrder(organization);
    const connection = once(smtp.server.server, 'connection');
    const closeConnection = () => connection.then(([socket]) => socket.destroy());
    vi.spyOn(smtp.server, handlerName).mockImplementationOnce(handler ?? closeConnection);
    await requestMail(organization.manager, id);
    await waitForState(organization, id, { status: 'queued', mail_failure: 'unreachable' });

    await drainMailJobs(server);

    await waitForState(organization, id, { status: 'sent' });
    expect(smtp.sentMails).toHaveLength(1);
  },
);

test('a mail that the server took without answering is not sent again', async ({
  organization,
  server,
  smtp,
}) => {
  const { id } = await createPurchaseOrder(organization);
  const shortTimeoutMailer = createLoopbackMailer(smtp, '?socketTimeout=1000');
  vi.spyOn(server.mailer, 'sendMail').mockImplementation(shortTimeoutMailer.sendMail);
  vi.spyOn(smtp, 'receiveMail').mockImplementation((stream) => new Promise(() => stream.resume()));

  await requestMail(organization.manager, id);
  await drainMailJobs(server);

  await waitForState(organization, id, { status: 'unsent', mail_failure: 'unconfirmed' });
  expect(server.mailer.sendMail).toHaveBeenCalledOnce();
});

test.for(['destroy', 'resetAndDestroy'])(
  'a mail is not sent again when %s ends the connection after its last byte',
  async (closeMethod, { organization, server, smtp }) => {
    const { id } = await createPurchaseOrder(organization);
    const connection = once(smtp.server.server, 'connection');
    vi.spyOn(smtp, 'receiveMail').mockImplementationOnce(async (stream) => {
      await once(stream.resume(), 'end');
      const [socket] = await connection;
      socket[closeMethod]();
    });

    await requestMail(organization.manager, id);
    await drainMailJobs(server);

    expect(smtp.receiveMail).toHaveBeenCalledOnce();
    await waitForState(organization, id, { status: 'unsent', mail_failure: 'unconfirmed' });
  },
);

test('a mail whose worker died while sending is not sent again', async ({ organization, server, smtp }) => {
  const { id } = await createPurchaseOrder(organization);
  await server.query(
    "update purchase_orders set status = 'sending', mail_attempted_at = created_at where id = $1",
    [id],
  );
  server.clock.advanceTime({ minutes: 11 });

  await retryPendingPurchaseOrders(server.services);
  await drainMailJobs(server);

  await waitForState(organization, id, { status: 'unsent', mail_failure: 'unconfirmed' });
  expect(smtp.sentMails).toEqual([]);
});

test('a command resent to a restored server keeps its number and mails nothing', async ({
  organization,
  server,
  smtp,
}) => {
  const { id, number, supplier_id, created_at, line } = await createPurchaseOrder(organization);
  await requestMail(organization.manager, id);
  await drainMailJobs(server);
  await server.query(
    `with restored_orders as (update orders set status = 'approved', sent_at = null, purchase_order_id = null where purchase_order_id = $1),
          lost_lines as (delete from purchase_order_lines where purchase_order_id = $1)
     delete from purchase_orders where id = $1`,
    [id],
  );
  server.clock.advanceTime({ days: 2 });

  await organization.manager.applyCommand(
    buildPurchaseOrder(supplier_id, [line], { purchase_order_id: id, occurred_at: created_at }),
  );
  await retryPendingPurchaseOrders(server.services);
  await drainMailJobs(server);

  await waitForState(organization, id, { number, status: 'unsent' });
  expect(smtp.sentMails).toHaveLength(1);
});

test('a mail that a restored backup still has queued is held for the manager', async ({
  organization,
  server,
  smtp,
}) => {
  const { id } = await queueDuringOutage(organization, smtp);

  await holdPendingPurchaseOrders(server.database);
  await smtp.start();
  await drainMailJobs(server);

  await waitForState(organization, id, { status: 'unsent', mail_failure: 'unconfirmed' });
  expect(smtp.sentMails).toEqual([]);
});

test('a mail beyond the daily limit is refused', async ({ organization, server }) => {
  const { id } = await createPurchaseOrder(organization);
  await copyAsMailed(server, id, MAX_MAILS_PER_DAY);
  expect((await requestMail(organization.manager, id)).statusCode).toBe(429);
});
