import { LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import { expect } from '@playwright/test';
import { getButton, getText, openDestination, signIn } from './support/actions';
import { test } from './support/fixtures';
import { downloadLabels, showLabel } from './support/label-actions';

const SHELF_CODE = 'TÜR #2 & 50%';

test.beforeEach(async ({ organization }) => {
  await organization.createBin({ code: 'A1', name: 'Elbow' });
  await organization.createBin({ code: SHELF_CODE, name: 'Wax ring' });
});

function openShelf(page, organization, code) {
  return page.goto(`/locations/${organization.vanId}?shelf=${encodeURIComponent(code)}`);
}

test('a shelf label from a partly used sheet opens just that shelf', async ({
  page,
  deskPage,
  camera,
  organization,
}) => {
  await signIn(deskPage, organization.manager);
  await openShelf(deskPage, organization, SHELF_CODE);
  await getButton(deskPage.getByRole('main'), 'Labels').click();
  await deskPage.getByRole('radio', { name: 'A4 sheet' }).click();
  await getButton(deskPage, /^Start at label 1/).click();
  await getButton(deskPage, '17').click();
  const pdf = await downloadLabels(deskPage, 'Print 2 labels on 1 sheet');
  await showLabel(camera, pdf, LABEL_FORMATS.avery_l7160, 17);
  await signIn(page, organization.technician);
  await openDestination(page, 'Search');

  await getButton(page, 'Scan').click();

  await expect(getText(page, `Shelf ${SHELF_CODE}`)).toBeVisible();
  await expect(getText(page, 'Wax ring')).toBeVisible();
  await expect(getText(page, 'Elbow')).toBeHidden();
  await getButton(page, 'Show all shelves').click();
  await expect(getText(page, 'Elbow')).toBeVisible();
});

test('counting a second shelf keeps the entries of the first', async ({ page, organization }) => {
  await organization.createBin({ code: 'Z9', name: 'Tee' });
  await signIn(page, organization.technician);

  for (const code of [SHELF_CODE, 'A1']) {
    await openShelf(page, organization, code);
    await getButton(page, 'Count this shelf').click();
    for (const key of ['4', 'Next']) await getButton(page, key).click();
  }

  await expect(getButton(page, 'Submit 2 bins')).toBeVisible();
  await expect(getText(page, 'Tee')).toBeHidden();
});
