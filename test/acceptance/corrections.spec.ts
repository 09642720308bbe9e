import { addDuration } from '@fti/domain/primitives/time';
import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import { applyMovement, buildTransfer, createIssuedBin } from '../support/movement-commands';
import {
  addPartBySearch,
  chooseProperty,
  getButton,
  getText,
  signIn,
  signInAndOpen,
} from './support/actions';
import { test } from './support/fixtures';

test("Undo on an issue's toast puts the parts back, offline too", async ({ page, context, organization }) => {
  const bin = await organization.createBin({ quantity: 5 });
  await signIn(page, organization.technician);
  await context.setOffline(true);
  await getButton(page, 'Issue').click();
  await addPartBySearch(page, 'PEX elbow');
  await chooseProperty(page, 'Add property later');
  await getButton(page, 'Issue 1 with no property').click();

  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Undone')).toBeVisible();
  await expect(getText(page, 'No property')).toBeHidden();
  await context.setOffline(false);

  await expect.poll(() => organization.findRows('movements', { type: 'issue' })).toHaveLength(2);
  expect(await organization.getQuantity(bin)).toBe(5);
});

test('a technician supplies a missing property offline', async ({ page, context, organization }) => {
  await createIssuedBin(organization);
  await signIn(page, organization.technician);
  await context.setOffline(true);

  await getButton(page, /PEX elbow.*No property/).click();
  await getButton(page, 'Add property or correct').click();
  await getButton(page, /^Add a property/).click();
  await getButton(page.getByRole('dialog'), /^Unit 4B/).click();
  await getButton(page, 'Set property to Unit 4B').click();
  await expect(getText(page, 'Issued to Unit 4B')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => organization.findRows('issues'))
    .toMatchObject([{ property_id: organization.propertyId }]);
});

test("a manager's late correction of a counted bin says what it costs and asks about the count", async ({
  deskPage,
  organization,
}) => {
  const now = new Date().toISOString();
  const { bin, movement } = await createIssuedBin(organization, {
    occurred_at: addDuration(now, { days: -2 }),
  });
  await organization.technician.applyCommand(buildCount(bin, 3, new Date().toISOString()));
  await signInAndOpen(deskPage, organization.manager, `/issues/${movement.issue_id}`);

  await getButton(deskPage, 'Add property or correct').click();
  await getButton(deskPage, 'One less').click();
  await expect(getText(deskPage, 'Lowering a quantity costs 3 points')).toBeVisible();
  await getButton(deskPage, 'Put back 1').click();
  await getButton(deskPage, 'Yes, it was').click();

  await expect(getText(deskPage, 'Lowered after more than 24 hours')).toBeVisible();
  expect(await organization.getRow('bins', bin.id)).toMatchObject({ quantity: 3, last_count_variance: 0 });
});

test.describe('a partial reversal whose reply is lost', () => {
  /** Returns the bin that a transfer of 2 left with 3. `onPush` runs once the server has applied the reversal. */
  async function reverseWithoutReply(page, organization, onPush = () => undefined) {
    const bin = await organization.createBin({ quantity: 5 });
    await applyMovement(organization, bin, buildTransfer(bin, 2, organization.warehouseId));
    await signInAndOpen(page, organization.manager, `/bins/${bin.id}`);
    await getButton(page, /Transferred to Warehouse/).click();
    await getButton(page, 'Reverse').click();
    await getButton(page, 'One less').click();
    await page.getByRole('radio', { name: 'Mistake' }).click();
    await page.route(
      '**/sync/push',
      async (route) => {
        await route.fetch();
        await onPush();
        await route.abort();
      },
      { times: 1 },
    );
    await getButton(page, 'Reverse 1').click();
    return bin;
  }

  test('says that it was saved', async ({ deskPage, organization }) => {
    const bin = await reverseWithoutReply(deskPage, organization);

    await expect(deskPage.getByRole('status')).toContainText('Reversed 1');
    expect(await organization.getQuantity(bin)).toBe(4);
  });

  test('cannot be sent a second time while its outcome is unknown', async ({ deskPage, organization }) => {
    const bin = await reverseWithoutReply(deskPage, organization, () =>
      deskPage.route('**/sync/pull*', (route) => route.abort(), { times: 1 }),
    );

    await expect(deskPage.getByRole('alert')).toContainText('may have been saved');
    await expect(getButton(deskPage, /^Part of this was just reversed/)).toBeDisabled();
    await getButton(deskPage, 'Back').click();

    await expect(getText(deskPage, '1 reversed')).toBeVisible();
    expect(await organization.getQuantity(bin)).toBe(4);
  });
});

test('a manager applies a discarded issue from a reassigned van', async ({ page, organization }) => {
  const { admin, manager, technician, vanId } = organization;
  const bin = await organization.createBin({ quantity: 5 });
  await admin.applyCommand({ kind: 'update_location', location_id: vanId, assigned_member_ids: [] });
  const { client_id } = await technician.pushCommand(buildIssue(bin, 2));
  await technician.applyCommand({ kind: 'discard_rejection', rejected_client_id: client_id });
  await signInAndOpen(page, manager, '/rejections');

  await getButton(page, /Tess Technician.*Discarded/).click();
  await getButton(page, 'Apply this change').click();

  await expect(page.getByRole('dialog')).toContainText('Applied by a manager');
  expect(await organization.getQuantity(bin)).toBe(3);
});
