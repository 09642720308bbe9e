import { expect } from '@playwright/test';
import bwipjs from 'bwip-js';
import { getButton, getText, signInAndOpen } from './support/actions';
import { test } from './support/fixtures';
import { triggerScanner } from './support/keyboard-scanner';

/** Longer than a live decode, and than the delay before the first fallback decode. */
const SCAN_DURATION_MS = 3000;
const FRAME_CENTER_Y = 640;

/** Replaces the camera with an upright phone's, whose picture can change while it is open. */
function installCanvasCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
  const context = canvas.getContext('2d');
  window.labels = [];
  setInterval(() => {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    for (const { image, centerY } of window.labels)
      context.drawImage(image, (canvas.width - image.width) / 2, centerY - image.height / 2);
  }, 100);
  navigator.mediaDevices.getUserMedia = async () => (window.cameraStream = canvas.captureStream());
}

/** `centerYByCode` has the row of the frame on which each label is centred. */
async function showLabels(page, centerYByCode) {
  const labels = await Promise.all(
    Object.entries(centerYByCode).map(async ([text, centerY]) => ({
      base64: (await bwipjs.toBuffer({ bcid: 'code128', text, scale: 4 })).toString('base64'),
      centerY,
    })),
  );
  await page.evaluate((encodedLabels) => {
    window.labels = encodedLabels.map(({ base64, centerY }) => ({
      image: Object.assign(new Image(), { src: `data:image/png;base64,${base64}` }),
      centerY,
    }));
  }, labels);
}

async function openScanner(page, organization) {
  await organization.createBin({ barcode: 'ELBOW' });
  await organization.createBin({ name: 'Wax ring', barcode: 'RING' });
  await page.addInitScript(installCanvasCamera);
  await signInAndOpen(page, organization.technician, '/issue');
  await getButton(page, 'Scan').click();
  await expect(getText(page, 'Point at a barcode')).toBeVisible();
}

function getLine(page, name) {
  return page.getByRole('group', { name, includeHidden: true });
}

async function openQuantitySheet(page) {
  await triggerScanner(page, 'ELBOW');
  await getButton(page, 'Quantity 1').click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('a label outside the outline is not scanned', async ({ page, organization }) => {
  await openScanner(page, organization);

  await showLabels(page, { RING: 300, ELBOW: FRAME_CENTER_Y });

  await expect(getLine(page, 'PEX elbow')).toBeVisible();
  await expect(getLine(page, 'Wax ring')).toHaveCount(0);
});

test('the camera scans nothing until a sheet is closed', async ({ page, organization }) => {
  await openScanner(page, organization);
  await openQuantitySheet(page);

  await showLabels(page, { RING: FRAME_CENTER_Y });
  await page.waitForTimeout(SCAN_DURATION_MS);
  await expect(getLine(page, 'Wax ring')).toHaveCount(0);

  await getButton(page, 'Close').click();
  await expect(getLine(page, 'Wax ring')).toBeVisible();
});

test('a keyboard scanner adds nothing behind a sheet', async ({ page, organization }) => {
  await openScanner(page, organization);
  await openQuantitySheet(page);

  await triggerScanner(page, 'RING');
  await getButton(page, 'Close').click();
  await triggerScanner(page, 'ELBOW');

  await expect(getButton(page, 'Quantity 2')).toBeVisible();
  await expect(getLine(page, 'Wax ring')).toHaveCount(0);
});

test('an idle camera closes, and one tap opens it again', async ({ page, organization }) => {
  await page.clock.install();
  await openScanner(page, organization);

  await page.clock.fastForward('01:00');
  await expect.poll(() => page.evaluate(() => window.cameraStream.active)).toBe(false);

  await showLabels(page, { RING: FRAME_CENTER_Y });
  await getButton(page, 'Tap to scan').click();
  await expect(getLine(page, 'Wax ring')).toBeVisible();
});
