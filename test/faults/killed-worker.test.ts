import { expect } from 'vitest';
import { acceptInvitation, inviteMember, takeMail } from '../support/accounts';
import { uploadPhoto, waitForReceiptStatus } from '../support/receipts';
import { RECEIPT_PHOTO, test } from './support/fixtures';

test('a receipt whose worker was killed is read once by the next worker', async ({
  deployment,
  server,
  organization,
}) => {
  const { upload } = await uploadPhoto(organization.technician, {
    location_id: organization.vanId,
    photo: RECEIPT_PHOTO,
  });
  await waitForReceiptStatus(organization, upload.receipt_id, 'parsing');

  await server.kill();
  await deployment.startExtraServer('worker');

  const receipt = await waitForReceiptStatus(organization, upload.receipt_id, 'review');
  expect(receipt.reading_attempt_count).toBe(2);
  expect(await organization.findRows('receipt_lines')).toMatchObject([{ qty: 3, unit_cost: 12.5 }]);
});

test('a mail whose worker was killed is sent by a worker that is already running', async ({
  deployment,
  server,
  organization,
}) => {
  deployment.mailer.pauseReplies();
  const { email } = await inviteMember(organization.admin);
  const survivingServer = await deployment.startExtraServer('all');

  await server.kill();
  deployment.mailer.resumeReplies();
  deployment.url = survivingServer.url;

  const mail = await takeMail(deployment.mailer, email);
  expect((await acceptInvitation(deployment, mail)).statusCode).toBe(200);
});
