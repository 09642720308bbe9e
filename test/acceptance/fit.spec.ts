import { expect } from '@playwright/test';
import { DEMO_MANAGER, DEMO_TECHNICIAN } from '../../dev/demo/company';
import { createPdf } from '../support/receipts';
import { getButton, getField, getText, signIn, waitForScreen } from './support/actions';
import { test } from './support/demo-fixtures';
import { chooseFile } from './support/import-actions';
import { listClippedTexts, PhoneWindow, SMALL_PHONE, USUAL_PHONE } from './support/phone-window';
import { IMPORT_ROUTE, resolveRoute, SIGNED_IN_ROUTES, TECHNICIAN_ROUTES } from './support/screen-addresses';

const USUAL_PART = / Shelf .* on hand$/;
const MIN_LIST_HEIGHT = 64;
/** More than any form has, except a grid. */
const MAX_FIELD_COUNT = 6;

const chooseOption = (name) => (page) => page.getByRole('radio', { name }).click();
const uploadParts = (page) => chooseFile(page, { kind: 'catalog', content: 'SKU,Unit\nPEX-EL-10,bag' });

async function choosePdf(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a PDF').click();
  await (
    await fileChooser
  ).setFiles({ name: 'invoice.pdf', mimeType: 'application/pdf', buffer: await createPdf() });
  await page.getByRole('dialog').waitFor();
}

/** Each form's route, and the steps that lead from it to the form: a button's name, or a function of the page. */
const TECHNICIAN_FORMS = [
  ['/issue', USUAL_PART],
  ['/issue', 'Scan'],
  ['/issue', 'Scan', 'Type a code'],
  ['/issue', 'Search'],
  ['/issue', 'Search', /keep searching/],
  ['/issue', /^Quantity /],
  ['/issue', 'Find or add a property'],
  ['/issue', 'Find or add a property', 'New property'],
  ['/issue', 'Job'],
  ['/issue', 'Kits', /^Toilet rebuild/],
  ['/issues/[id]', 'Save as a kit'],
  ['/serial-numbers'],
  ['/serial-numbers', /serial number missing/],
  ['/transfer', 'Search', /keep searching/, 'Done'],
  ['/transfer', 'Scan'],
  ['/adjust'],
  ['/return', 'Search', /keep searching/, 'Done'],
  ['/issues/correct'],
  ['/search', 'Scan'],
  ['/orders/[id]'],
  ['/scan-receipt', choosePdf],
  ['/receipts/[id]'],
  ['/receipts/[id]', 'Add a line by hand'],
  ['/receipts/[id]', 'Edit store name'],
  ['/search', (page) => page.getByRole('textbox').fill('zzz'), 'Create off-catalog product'],
  ['/requests/new'],
  ['/requests', /Asked/, 'No longer needed'],
  ['/handovers', /Not checked/, 'I did not get this'],
  ['/count'],
  ['/count', /^Count all/, '1', 'Next', 'Done', /^Submit /, 'Submit 1 bin'],
];

const MANAGER_FORMS = [
  ['/admin/locations/new'],
  ['/admin/locations/[id]'],
  ['/admin/integrations', 'New key'],
  ['/admin/integrations', 'Add an address'],
  ['/admin/members/invite'],
  ['/admin/members/[id]'],
  ['/bins/new'],
  ['/bins/[id]/edit'],
  ['/products/new'],
  ['/products/[id]/edit'],
  ['/products/[id]', 'Add a barcode'],
  ['/properties/[id]/edit'],
  ['/kits/new'],
  ['/kits/[id]'],
  ['/orders/new', 'Search', /keep searching/, 'Done'],
  ['/orders/[id]', 'Reject'],
  ['/receive', /^Receive /],
  ['/receive', /For 2 locations$/],
  ['/receive', /^Van .*Sent/],
  ['/receive', /^Van .*Sent/, /^Write off /, chooseOption('Other')],
  ['/orders', chooseOption(/^To send/), /^Email /],
  ['/orders', chooseOption(/^On the way/), /^Warehouse .*Sent/, 'Edit number'],
  ['/orders', chooseOption(/^On the way/), /^Warehouse .*Sent/, 'Cancel order'],
  ['/orders/pick-list', /^Van \d/],
  ['/movements/[id]', 'Mark reviewed'],
  ['/movements/[id]/reverse'],
  ['/movements', 'Job'],
  ['/movements', 'Dates'],
  ['/returns/[id]', 'Record credit'],
  ['/returns/[id]', /^\$/],
  ['/returns/[id]', 'Edit'],
  ['/requests', /Needed today/],
  ['/handovers', /Reported missing/, 'Settle'],
  ['/billing', 'Markup'],
  ['/billing', /^Job WO/],
  ['/billing', /^Job WO/, 'Mark billed'],
  ['/billing', chooseOption('Billed'), /^Job WO/, /^Invoice /],
  ['/receipts', chooseOption('Invoices'), /To check/],
  ['/receipts', chooseOption('Invoices'), /To check/, 'Dispute'],
  ['/receipts', chooseOption('Invoices'), /To check/, 'Correct its lines or order'],
  ['/receipts', chooseOption(/^Accepted/), /Credit memo/, 'Close this return'],
  ['/cost-differences'],
  ['/levels'],
  ['/levels', 'Set all'],
  ['/suppliers', 'New supplier'],
  ['/suppliers', /^Northside Pipe/, 'Paste a list'],
  ['/templates', 'New template'],
  ['/templates/[id]/apply'],
  ['/labels'],
  ['/import'],
  ['/import', uploadParts, /^How many /],
];

const SIGNED_OUT_FORMS = {
  '/sign-in': 'Sign in',
  '/forgot-password': 'Email me a code',
  '/accept-invitation': 'Join and sign in',
};

test.describe.configure({ timeout: 600_000 });
test.use({ hasTouch: true });

/** Focuses each field in turn with the keyboard open. */
async function expectUsableFields(phoneWindow, scope, mainControl) {
  const fields = await scope.getByRole('textbox').and(scope.locator(':not([type="date"])')).all();
  for (const field of fields.slice(0, MAX_FIELD_COUNT)) {
    await phoneWindow.openKeyboard(field);
    await phoneWindow.expectWhollyVisible(phoneWindow.page.locator(':focus'));
    await phoneWindow.expectWhollyVisible(mainControl);
    await phoneWindow.closeKeyboard();
  }
}

/** Returns the top sheet if one is open, and otherwise the screen. */
function getTopLayer(page) {
  return page.getByRole('main').or(page.getByRole('dialog')).last();
}

async function expectFormToFit(phoneWindow, formName) {
  const scope = getTopLayer(phoneWindow.page);
  // A footer ends with the main button, or with the field of a search.
  const mainControl = scope.getByRole('button').or(scope.getByRole('textbox'));
  await phoneWindow.expectWhollyVisible(mainControl.last());
  expect.soft(await listClippedTexts(scope), formName).toEqual([]);
  await expectUsableFields(phoneWindow, scope, mainControl.last());
}

async function expectFormsToFit(phoneWindow, server, forms) {
  const { page } = phoneWindow;
  for (const [route, ...steps] of forms) {
    const formName = [route, ...steps].join(' > ');
    await test.step(formName, async () => {
      await page.goto(await resolveRoute(server, route));
      for (const step of steps)
        await (typeof step === 'function' ? step(page) : getButton(getTopLayer(page), step).first().click());
      await waitForScreen(page);
      for (const phone of [USUAL_PHONE, SMALL_PHONE]) {
        await phoneWindow.setPhone(phone);
        await expectFormToFit(phoneWindow, `${formName} at ${phone.width} px`);
      }
    });
  }
}

for (const textScale of [1, 2]) {
  test.describe(`with ${textScale * 100}% text`, () => {
    let phoneWindow;
    test.beforeEach(async ({ page }) => {
      phoneWindow = await PhoneWindow.create(page, SMALL_PHONE, textScale);
    });

    test('the signed-out forms fit above the keyboard', async ({ page }) => {
      for (const [route, buttonName] of Object.entries(SIGNED_OUT_FORMS)) {
        await page.goto(route);
        await waitForScreen(page);
        expect(await listClippedTexts(page.getByRole('main'))).toEqual([]);
        await expectUsableFields(phoneWindow, page, getButton(page, buttonName));
      }
    });

    test("a technician's forms fit", async ({ page, server }) => {
      await signIn(page, DEMO_TECHNICIAN);

      await expectFormsToFit(phoneWindow, server, TECHNICIAN_FORMS);
    });

    test("a manager's forms fit", async ({ page, server }) => {
      await signIn(page, DEMO_MANAGER);

      await expectFormsToFit(phoneWindow, server, MANAGER_FORMS);
    });

    for (const [role, member, routes] of [
      ['technician', DEMO_TECHNICIAN, TECHNICIAN_ROUTES],
      ['manager', DEMO_MANAGER, SIGNED_IN_ROUTES.filter((route) => route !== IMPORT_ROUTE)],
    ]) {
      test(`no screen of a ${role} breaks a word or cuts text off`, async ({ page, server }) => {
        await signIn(page, member);

        for (const route of routes) {
          await page.goto(await resolveRoute(server, route));
          await waitForScreen(page);
          expect.soft(await listClippedTexts(getTopLayer(page)), route).toEqual([]);
        }
      });
    }

    test('Search, Kits and Scan each show their name', async ({ page }) => {
      await signIn(page, DEMO_TECHNICIAN);

      await getButton(page, 'Issue').click();

      for (const name of ['Search', 'Kits', 'Scan'])
        await expect(getButton(getTopLayer(page), name)).toHaveText(name);
    });

    for (const [screenName, buttonNames, controlNames] of [
      ['Issue', ['Issue'], ['Search', 'Find or add a property', 'Add a part to issue']],
      ['Transfer', ['Transfer'], ['Search', 'To Warehouse', 'Add a part to transfer']],
      ['Count', ['Count', /^Count all/], ['1', '9', '0', 'Delete digit', 'Done', 'Next']],
    ]) {
      test(`offline, the camera leaves ${screenName} its list and its buttons`, async ({ page, context }) => {
        await signIn(page, DEMO_TECHNICIAN);
        await context.setOffline(true);

        for (const name of [...buttonNames, 'Scan']) await getButton(page, name).click();
        await expect(getButton(page, 'Turn torch on')).toBeVisible();

        for (const name of [...controlNames, 'Type a code', 'Turn torch on', 'Stop scanning'])
          await phoneWindow.expectWhollyVisible(getButton(page, name));
        const banner = await getText(page, /^Offline/).boundingBox();
        const topControl = await getButton(page, 'Type a code').boundingBox();
        expect(topControl.y - banner.y - banner.height).toBeGreaterThan(MIN_LIST_HEIGHT);
      });
    }
  });
}

test('without camera access, a small phone shows the way to allow it and the field for a code', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  const phoneWindow = await PhoneWindow.create(page, SMALL_PHONE, 1);
  await signIn(page, DEMO_TECHNICIAN);

  for (const name of ['Issue', 'Scan']) await getButton(page, name).click();

  await phoneWindow.expectWhollyVisible(getText(page, 'Camera access is off'));
  await phoneWindow.expectWhollyVisible(getField(page, 'Barcode'));
  await phoneWindow.expectWhollyVisible(getButton(page, 'Add a part to issue'));
});

test('the camera stops while the keyboard is open, and comes back after it', async ({ page }) => {
  const phoneWindow = await PhoneWindow.create(page, USUAL_PHONE, 1);
  await signIn(page, DEMO_TECHNICIAN);
  for (const name of ['Issue', USUAL_PART, 'Scan']) await getButton(page, name).first().click();
  await expect(page.locator('video')).toBeVisible();

  await phoneWindow.openKeyboard(getField(page, 'Note (optional)'));
  await expect(page.locator('video')).toHaveCount(0);
  await phoneWindow.closeKeyboard();

  await expect(page.locator('video')).toBeVisible();
});
