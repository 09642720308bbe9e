import { randomUUID } from 'node:crypto';
import { deriveId } from '@fti/domain/primitives/ids';
import { deriveNewProductId } from '@fti/domain/receipts/line-identity';
import { expect } from '@playwright/test';
import { buildCorrection } from '../support/movement-commands';
import { buildAcceptReceipt, createPhoto, createReadReceipt, sumMovementValues } from '../support/receipts';
import { getButton, getText, signInAndOpen } from './support/actions';
import { test as baseTest } from './support/fixtures';

const VALVE_LINE = { description: 'BALL VALVE', qty: 3, unit_cost: 9.97 };

const test = baseTest.extend({
  /** An acceptance of 3 new valves for Unit 4B, rejected because Van 2 had accepted that photo as another part. */
  async rejected({ organization }, provide) {
    const photo = await createPhoto();
    const reading = { lines: [VALVE_LINE] };
    const { technician, otherTechnician: member, otherVanId: location_id, propertyId } = organization;
    const receipt = await createReadReceipt(organization, reading, { photo });
    const copy = await createReadReceipt(organization, reading, { photo, member, location_id });
    await member.applyCommand(
      buildAcceptReceipt(copy, {}, [{ product_id: await organization.createProduct() }]),
    );
    const { client_id } = await technician.pushCommand(
      buildAcceptReceipt(receipt, { property_id: propertyId }),
    );
    await provide({ receipt, clientId: client_id });
  },
});

test('a rejected receipt reopens with the correction of its job', async ({
  page,
  organization,
  rejected,
}) => {
  const movement = { id: deriveId(rejected.clientId, 0), issue_id: rejected.clientId };
  await organization.technician.pushCommand(buildCorrection(movement, 2, { job_number: 'WO-7' }));
  await signInAndOpen(page, organization.technician, '/settings');

  await getButton(page, 'Change and resend').click();
  await page.getByRole('radio', { name: 'It is a separate purchase' }).click();
  await expect(getText(page, 'Issue 2 to Unit 4B')).toBeVisible();
  await getButton(page, 'Accept 1 line, used at Unit 4B').click();

  await expect.poll(() => sumMovementValues(organization, 'issue')).toBe(-19.94);
  expect(await organization.findRows('issues')).toMatchObject([{ job_number: 'WO-7' }]);
});

test('Discard lists the lines and the job of a receipt', async ({
  page,
  organization,
  rejected: _rejected,
}) => {
  await signInAndOpen(page, organization.technician, '/settings');

  await getButton(page, 'Discard').click();

  await expect(page.getByRole('dialog')).toContainText(/3 × BALL VALVE.*For Unit 4B/);
});

test('a retake after a rejection shows the new reading', async ({ page, organization, rejected }) => {
  const lines = [VALVE_LINE, { description: 'PIPE STRAP', qty: 2, unit_cost: 0.5 }];
  await createReadReceipt(organization, { lines }, { receipt_id: rejected.receipt.id });

  await signInAndOpen(page, organization.technician, `/receipts/${rejected.receipt.id}`);

  await expect(page.getByRole('group', { name: 'PIPE STRAP' })).toBeVisible();
});

test('an issue of a part that a rejected receipt was to create says so', async ({
  page,
  organization,
  rejected,
}) => {
  const product_id = deriveNewProductId(rejected.receipt.vendor_text, VALVE_LINE);
  await organization.technician.pushCommand({
    kind: 'issue',
    property_id: null,
    location_id: organization.vanId,
    lines: [{ bin_id: randomUUID(), product_id, qty: 1 }],
  });

  await signInAndOpen(page, organization.technician, '/settings');

  await expect(getText(page, /^It was to come from “Accept a receipt/)).toBeVisible();
});
