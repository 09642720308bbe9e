import { LABEL_FORMATS } from '@fti/domain/labels/label-formats';
import { expect } from '@playwright/test';
import { generateEmail, NEW_PASSWORD, runAdminCommand, takeMail } from '../support/accounts';
import { getButton, getField, getText, openDestination, signIn } from './support/actions';
import { test } from './support/fixtures';
import { importFile } from './support/import-actions';
import { downloadLabels, showLabel } from './support/label-actions';

const ORGANIZATION_NAME = 'Summit Plumbing';
const VAN_NAMES = Array.from({ length: 25 }, (_, index) => `Van ${index + 1}`);
const ELBOW_NAME = '½ in. × 90° Müller elbow';

const CATALOG_CSV = `SKU,Name,Unit cost
0017,${ELBOW_NAME},1.25
WAX-1,Wax ring,3.10
CAP-45,Run capacitor,14.00`;

/** Only the model van has shelves and levels for every part. Every van holds 8 elbows. */
const BINS_CSV = [
  'Location,Shelf,SKU,Quantity,Min,Max',
  'Model van,A1,0017,8,4,12',
  'Model van,A1,WAX-1,3,2,6',
  'Model van,B1,CAP-45,2,1,2',
  ...VAN_NAMES.map((name) => `${name},A1,0017,8,,`),
].join('\n');

async function acceptInvitation(page, server, email) {
  await page.goto((await takeMail(server.mailer, email)).linkPath);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Join and sign in').click();
}

async function importSpreadsheets(page) {
  await importFile(page, { kind: 'catalog', content: CATALOG_CSV });
  await getButton(page, 'Import another file').click();
  await importFile(page, { kind: 'bins', content: BINS_CSV, createsLocations: true });
  await getButton(page, 'Done').click();
}

async function applyModelVanToFleet(page) {
  await getButton(page, 'New template').click();
  await getField(page, 'Name').fill('Service van');
  await getButton(page, 'Save 3 bins on 2 shelves').click();
  await getButton(page, 'Apply to locations').click();
  await getButton(page, 'All vans').click();
  await getButton(page, 'Preview 26 locations').click();
  await expect(getButton(page, 'Van 1 2 new bins · 1 level change')).toBeVisible();
  await getButton(page, 'Apply to 25 locations').click();
  await expect(getText(page, 'Applied to 25 locations')).toBeVisible();
}

async function inviteTechnician(page, email) {
  await getField(page, 'Name').fill('Nia Newhire');
  await getField(page, 'Email').fill(email);
  await page.getByRole('checkbox', { name: /^Van 1\b/ }).click();
  await getButton(page, 'Send invitation').click();
}

async function issueScannedPart(page) {
  await getButton(page, 'Issue').click();
  await getButton(page, 'Scan').click();
  await expect(getText(page, ELBOW_NAME).first()).toBeVisible();
  await getButton(page, 'Find or add a property').click();
  await getButton(page, 'New property').click();
  await getField(page, 'Label').fill('Corner Bakery');
  await getButton(page, 'Save property').click();
  await getButton(page, 'Issue 1 to Corner Bakery').click();
}

/** Goes to Home, checks the checklist's progress, and opens the step named `title`. */
async function openSetupStep(page, title, expectedDoneCount) {
  await openDestination(page, 'Home');
  await expect(getText(page, `Get set up: ${expectedDoneCount} of 5 done`)).toBeVisible();
  await page.getByRole('button', { name: title }).click();
}

/** Returns no rows while a score of the organization is waiting to be recomputed. */
function readScoredVans(server) {
  return server.query(
    `select locations.name, score, count(*) as bin_count, sum(quantity) as quantity
     from organizations join locations using (org_id) join bins on location_id = locations.id
     where organizations.name = $1 and locations.name = any ($2)
       and not exists (select from pending_scores where org_id = organizations.id)
     group by 1, 2 order by array_position($2, locations.name)`,
    [ORGANIZATION_NAME, VAN_NAMES],
  );
}

test('an empty organization gets 25 stocked, labelled vans that all score 100', async ({
  page: phonePage,
  deskPage,
  server,
  camera,
}) => {
  test.slow();
  const [adminEmail, technicianEmail] = [generateEmail(), generateEmail()];
  await runAdminCommand(server.config.databaseUrl, 'create-organization', {
    name: ORGANIZATION_NAME,
    'time-zone': 'America/Chicago',
    currency: 'USD',
    'admin-name': 'Sue Summit',
    'admin-email': adminEmail,
  });
  await acceptInvitation(deskPage, server, adminEmail);
  await getButton(deskPage, 'Add a location').click();
  await getField(deskPage, 'Name').fill('Model van');
  await getButton(deskPage, 'Add Model van').click();

  await openSetupStep(deskPage, 'Import your parts', 1);
  await importSpreadsheets(deskPage);
  await openSetupStep(deskPage, 'Set up your vans', 2);
  await applyModelVanToFleet(deskPage);
  await openSetupStep(deskPage, 'Label your shelves', 3);
  await getButton(deskPage, 'All vans').click();
  await deskPage.getByRole('checkbox', { name: 'Model van' }).click();
  const pdf = await downloadLabels(deskPage, 'Print 125 labels on 5 sheets');
  await openSetupStep(deskPage, 'Invite your team', 4);
  await inviteTechnician(deskPage, technicianEmail);

  await showLabel(camera, pdf, LABEL_FORMATS.avery_5160, 2);
  await acceptInvitation(phonePage, server, technicianEmail);
  await issueScannedPart(phonePage);

  const expectedVans = VAN_NAMES.map((name) => ({
    name,
    score: 100,
    bin_count: 3,
    quantity: name === 'Van 1' ? 7 : 8,
  }));
  await expect.poll(() => readScoredVans(server)).toEqual(expectedVans);
  await expect(getText(deskPage, '26 good')).toBeVisible();
  await expect(getText(deskPage, /^Get set up/)).toBeHidden();
});

test('the checklist adds another van', async ({ page, organization }) => {
  await signIn(page, organization.admin);

  await getButton(page, 'Add another van 2 vans so far').click();
  await getField(page, 'Name').fill('Van 3');
  await getButton(page, 'Add Van 3').click();

  await expect(getButton(page, 'Add another van 3 vans so far')).toBeVisible();
});
