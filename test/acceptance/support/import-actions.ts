import { IMPORT_KIND_LABELS } from '@fti/domain/wire/import-fields';
import { expect } from '@playwright/test';
import { getButton, getText } from './actions';

const IMPORT_TIMEOUT_MS = 30_000;

/** Picks a file on the Import screen. `content` is text or a buffer. */
export async function chooseFile(page, { kind, content, name = `${kind}.csv` }) {
  await page.getByRole('radio', { name: IMPORT_KIND_LABELS[kind] }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Confirms the preview, and waits for the import to finish. */
export async function confirmImport(page) {
  await getButton(page, /^Import \d/).click();
  await expect(getText(page, 'Import finished')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}

/** Goes from the Import screen to "Import finished", where "Done" and "Import another file" are offered. */
export async function importFile(page, { createsLocations = false, ...file }) {
  await chooseFile(page, file);
  if (createsLocations) {
    await page.getByRole('checkbox', { name: /^Create \d+ locations?$/ }).click();
    await expect(getText(page, 'New locations')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
  }
  await confirmImport(page);
}
