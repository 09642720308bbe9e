import { expect } from '@playwright/test';
import { buildCount, buildIssue } from '../support/commands';
import { waitForScore } from '../support/scores';
import { getButton, getField, getText, openDestination, signIn, signInAndOpen } from './support/actions';
import { countBin, startCount, submitAndConfirm } from './support/count-actions';
import { DESK_VIEWPORT, SMALL_PHONE_VIEWPORT, test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';

const BARCODE = '482070001000';

function getTimeMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

test('acceptance 6: counting 12 as 10 posts -2 and raises penalty A', async ({
  page,
  server,
  organization,
}) => {
  await organization.createBin({ quantity: 12 });
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 0 });
  await signIn(page, organization.technician);

  await startCount(page);
  await countBin(page, '10');
  await getButton(page, 'Submit 1 bin').click();
  await expect(getButton(page, /Counted 10, expected 12 −2 −\$4\.00/)).toBeVisible();
  await getButton(page, 'Confirm 1 adjustment').click();

  await expect
    .poll(() => organization.findRows('movements', { type: 'count_adjust' }))
    .toMatchObject([{ qty_delta: -2, reason: 'cycle count' }]);
  expect(await waitForScore(server, organization)).toMatchObject({ penalty_a: 20 });
});

test('no system quantity is shown until Submit has recorded the count', async ({ page, organization }) => {
  await organization.createBin({ quantity: 7319, sku: 'PEX' });
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '5');

  for (const label of ['Find bin', 'Add part']) {
    await getButton(page, label).click();
    await expect(page.getByRole('dialog')).toContainText('PEX elbow');
    await expect(page.locator('body')).not.toContainText('7319');
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Submit 1 bin').click();

  await expect(getText(page, 'Counted 5, expected 7319')).toBeVisible();
  await expect.poll(() => organization.findRows('cycle_counts')).toMatchObject([{ confirmed_at: null }]);
});

test('a count survives a restart, and offline a 0 empties its bin while a blank changes nothing', async ({
  page,
  context,
  organization,
}) => {
  const bins = [];
  for (const code of ['A', 'B', 'C']) bins.push(await organization.createBin({ code, name: `Part ${code}` }));
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '0');
  await countBin(page, '');
  await getButton(page, '4').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Finish your count')).toBeVisible();

  await page.reload();
  await getButton(page, 'Finish your count').click();
  await context.setOffline(true);
  await expect(getText(page, '2 of 3 counted · Van 1')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Submit 2 bins').click();
  await getButton(page.getByRole('dialog'), 'Submit 2 bins').click();
  await getButton(page, 'Confirm 2 adjustments').click();
  await expect(page.getByRole('status')).toContainText('Counted 2 bins in Van 1');
  await expect(getButton(page, 'Finish your count')).toBeHidden();
  await context.setOffline(false);

  await expect.poll(() => Promise.all(bins.map((bin) => organization.getQuantity(bin)))).toEqual([0, 5, 4]);
});

test('a scanned part with no bin is added to the shelf being counted', async ({
  page,
  camera,
  organization,
}) => {
  await organization.createBin({ code: 'A' });
  await organization.createBin({ code: 'B', name: 'Ball valve' });
  const product_id = await organization.createProduct({ name: 'Wax ring', barcode: BARCODE });
  await camera.showBarcode(BARCODE, 'code128');
  await signIn(page, organization.technician);
  await getButton(page, 'Count').click();
  await page.getByRole('checkbox', { name: 'Shelf B' }).click();
  await getButton(page, 'Count 1 shelf').click();
  await getButton(page, '5').click();

  await getButton(page, 'Scan').click();
  await expect(getText(page, '2 of 2 counted · Van 1')).toBeVisible();
  await getButton(page, 'Stop scanning').click();
  await countBin(page, '3');
  await submitAndConfirm(page);

  await expect
    .poll(() => organization.findRows('bins', { product_id }))
    .toMatchObject([{ code: 'B', quantity: 3 }]);
});

test('Confirm starts disabled, so a double tap on Submit cannot press it', async ({ page, organization }) => {
  await organization.createBin({ quantity: 12 });
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '10');
  await expect(getButton(page, 'Submit 1 bin')).toBeEnabled();

  // The observer reads the button's first state, which polling from outside the page could miss.
  const isConfirmDisabled = await getButton(page, 'Submit 1 bin').evaluate(
    (submitButton) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const buttons = Array.from(document.querySelectorAll('button'));
          const confirmButton = buttons.find((button) => button.textContent === 'Confirm 1 adjustment');
          if (confirmButton) resolve(confirmButton.disabled);
        }).observe(document.body, { childList: true, subtree: true });
        submitButton.click();
      }),
  );

  expect(isConfirmDisabled).toBe(true);
});

test('a bin that is recounted after Submit posts the new figure and keeps the first', async ({
  page,
  organization,
}) => {
  const bin = await organization.createBin({ quantity: 12 });
  await signIn(page, organization.technician);
  await startCount(page);
  await countBin(page, '90');
  await getButton(page, 'Submit 1 bin').click();
  await expect(getText(page, 'Counted 90, expected 12')).toBeVisible();
  await page.reload();

  await getButton(page, /Counted 90/).click();
  await getButton(page, '9').click();
  await getButton(page, 'Set to 9').click();
  await getButton(page, 'Confirm 1 adjustment').click();

  await expect.poll(() => organization.getQuantity(bin)).toBe(9);
  expect(await organization.findRows('cycle_counts')).toMatchObject([{ revised_lines: [{ counted: 90 }] }]);
});

test('a recount request opens a count of that bin alone', async ({ page, organization }) => {
  const { technician } = organization;
  const bin = await organization.createBin({ quantity: 12 });
  const countedAt = getTimeMinutesAgo(0);
  await organization.createBin({ name: 'Wax ring' });
  await technician.applyCommand(buildIssue(bin, 5));
  await technician.applyCommand(buildCount(bin, 4, countedAt));
  await signIn(page, technician);

  await startCount(page, 'Recount 1 bin');
  await countBin(page, '6');
  await submitAndConfirm(page);

  await expect.poll(() => organization.getQuantity(bin)).toBe(6);
});

test('a rejected count can be changed and resent', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 12 });
  const { client_id } = await organization.technician.pushCommand(
    buildCount(bin, 9.125, getTimeMinutesAgo(0)),
  );
  await signIn(page, organization.technician);

  await page.goto(`/count?replaces=${client_id}`);
  await getButton(page, /PEX elbow.*9\.125/).click();
  await countBin(page, '9');
  await submitAndConfirm(page);

  await expect.poll(() => organization.getQuantity(bin)).toBe(9);
  expect(await organization.getRow('command_results', client_id)).toMatchObject({ resolution: 'replaced' });
});

for (const [answer, expectedBin] of [
  ['Yes, it was', { quantity: 11, last_count_variance: 0 }],
  ['No, it came after', { quantity: 10, last_count_variance: -1 }],
]) {
  test(`Manual Adjust asks whether a loss was already in the count, and applies "${answer}"`, async ({
    page,
    organization,
  }) => {
    const bin = await organization.createBin({ quantity: 12 });
    await organization.technician.applyCommand(buildCount(bin, 11, getTimeMinutesAgo(0)));
    await signInAndOpen(page, organization.technician, `/adjust?bin=${bin.id}`);

    await page.getByRole('radio', { name: 'Damaged' }).click();
    await getButton(page, 'Remove 1 as damaged').click();
    await getButton(page, answer).click();

    await expect.poll(() => organization.getRow('bins', bin.id)).toMatchObject(expectedBin);
  });
}

test('the count question names the weekday of the count', async ({ page, organization }) => {
  const bin = await organization.createBin({ quantity: 0 });
  const countedAt = getTimeMinutesAgo(3 * 24 * 60);
  await organization.technician.applyCommand(buildCount(bin, 2, countedAt));
  await signInAndOpen(page, organization.technician, `/adjust?bin=${bin.id}`);

  await page.getByRole('radio', { name: 'Add' }).click();

  const weekday = new Date(countedAt).toLocaleDateString('en', { weekday: 'long' });
  await page.getByRole('radio', { name: 'Found' }).click();
  await getButton(page, 'Add 1 as found').click();

  await expect(getText(page, `Was this already in ${weekday}'s count?`)).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test('a bin takes its digits and one more tap, all in the lower half', async ({ page, organization }) => {
    for (const code of ['A', 'B']) await organization.createBin({ code, name: `Part ${code}` });
    await signIn(page, organization.technician);
    await startCount(page);

    for (const key of ['1', '2', 'Next', '3', '0', 'Next', 'Submit 2 bins']) {
      await expect(getButton(page, key)).toBeEnabled();
      const { x, y, width, height } = await getButton(page, key).boundingBox();
      expect(y).toBeGreaterThanOrEqual(SMALL_PHONE_VIEWPORT.height / 2);
      expect(y + height).toBeLessThanOrEqual(SMALL_PHONE_VIEWPORT.height);
      await page.mouse.click(x + width / 2, y + height / 2);
    }

    await expect(getButton(page, /Part A Counted 12,/)).toBeVisible();
    await expect(getButton(page, /Part B Counted 30,/)).toBeVisible();
  });
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK_VIEWPORT });

  test('a manager types a first count on the keyboard and confirms it as opening stock', async ({
    page,
    organization,
  }) => {
    for (const code of ['A', 'B']) await organization.createBin({ code, name: `Part ${code}`, quantity: 0 });
    await signInAndOpen(page, organization.manager, `/count?location=${organization.vanId}`);
    await getButton(page, 'Count all 2 bins').click();

    await expect(getField(page, 'Part A on A')).toBeFocused();
    await page.keyboard.type('1,35\n40\n', { delay: 120 });
    await getButton(page, 'Submit 2 bins').click();
    await page.getByRole('checkbox', { name: 'This is opening stock' }).click();
    await getButton(page, 'Confirm opening stock').click();

    await expect
      .poll(async () =>
        (await organization.findRows('movements'))
          .map(({ type, qty_delta }) => `${type} ${qty_delta}`)
          .sort(),
      )
      .toEqual(['receive 1.35', 'receive 40']);
  });

  test('ten triggers of a handheld scanner count ten, and leave the focused bin as typed', async ({
    page,
    organization,
  }) => {
    await organization.createBin({ code: 'A', name: 'Part A' });
    await organization.createBin({ code: 'B', name: 'Part B', barcode: BARCODE });
    await signIn(page, organization.technician);
    await startCount(page);
    await getField(page, 'Part A on A').fill('7');

    for (let scanCount = 0; scanCount < 10; scanCount++) await triggerScanner(page, BARCODE);

    await getButton(page, 'Submit 2 bins').click();
    await expect(getButton(page, /Part A Counted 7,/)).toBeVisible();
    await expect(getButton(page, /Part B Counted 10,/)).toBeVisible();
  });

  test('a barcode typed into the quantity field is not taken as a count', async ({ page, organization }) => {
    await organization.createBin();
    await signIn(page, organization.technician);
    await startCount(page);

    await page.keyboard.type(`${BARCODE}\n`, { delay: 120 });

    await expect(getText(page, 'That looks like a barcode, not a quantity')).toBeVisible();
    await expect(getText(page, '0 of 1 counted · Van 1')).toBeVisible();
    await expect(getField(page, '1/2 in. PEX elbow on A')).toBeFocused();
  });

  test('a manager sees an abandoned count, and what explained a confirmed one', async ({
    page,
    organization,
  }) => {
    const { technician } = organization;
    const bin = await organization.createBin({ quantity: 12 });
    const [earlierTime, now] = [getTimeMinutesAgo(60), getTimeMinutesAgo(0)];
    await technician.applyCommand(
      buildCount(bin, 3, earlierTime, { kind: 'submit_count', occurred_at: earlierTime }),
    );
    await technician.applyCommand(buildCount(bin, 10, now));
    await technician.applyCommand(buildIssue(bin, 2, { occurred_at: now }));
    await signIn(page, organization.manager);

    await openDestination(page, 'Counts');
    await expect(page.getByRole('row', { name: /Van 1 Tess Technician Abandoned/ })).toBeVisible();
    await page.getByRole('row', { name: /Confirmed/ }).click();

    await expect(
      page.getByRole('row', { name: /12 10 −2 0 \$0\.00 Issued −2, recorded .* by Tess/ }),
    ).toBeVisible();
  });

  test('an unconfirmed count offers a new count of its location', async ({ page, organization }) => {
    const bin = await organization.createBin({ quantity: 12 });
    const countId = await organization.technician.applyCommand(
      buildCount(bin, 3, getTimeMinutesAgo(0), { kind: 'submit_count' }),
    );
    await signInAndOpen(page, organization.manager, `/counts/${countId}`);

    await getButton(page, 'Count again').click();

    await expect(page).toHaveURL(`/count?location=${organization.vanId}`);
  });

  test("a manager marks a technician's first count as opening stock", async ({ page, organization }) => {
    const bin = await organization.createBin({ quantity: 0 });
    const countId = await organization.technician.applyCommand(buildCount(bin, 10, getTimeMinutesAgo(0)));
    await signInAndOpen(page, organization.manager, `/counts/${countId}`);

    await getButton(page, /^Mark as opening stock/).click();
    await getButton(page.getByRole('dialog'), 'Mark as opening stock').click();

    await expect(
      page.getByRole('row', { name: /\+10 0 \$0\.00 Received \(opening stock\) \+10/ }),
    ).toBeVisible();
  });
});
