import { expect } from '@playwright/test';
import { buildIssue } from '../support/commands';
import { loadVan } from '../support/handovers';
import { assignJob } from '../support/jobs';
import { buildRequest } from '../support/requests';
import { getButton, signIn } from './support/actions';
import { countBin } from './support/count-actions';
import { SMALL_PHONE_VIEWPORT, test } from './support/fixtures';

const ACTION_NAMES = ['Issue', 'Scan Receipt', 'Receive', 'Count', 'Transfer'];
const JOB_NUMBERS = ['WO-1', 'WO-2', 'WO-3', 'WO-4', 'WO-5'];
const MIN_TARGET_HEIGHT = 56;

test.describe('on a busy day and a small phone', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test.beforeEach(async ({ page, organization }) => {
    const { technician, vanId, warehouseId } = organization;
    const bin = await organization.createBin();
    await organization.createBin({ name: 'Wax ring' });
    await organization.createLocation('Van 9', [technician]);
    for (const job_number of JOB_NUMBERS) await assignJob(organization, { job_number });
    await loadVan(organization, await organization.createBin({ location_id: warehouseId, name: 'Flux' }), 2);
    for (const qty of [1, 2]) await technician.applyCommand(buildRequest(bin, qty));
    await technician.pushCommand(buildIssue(bin, 99));
    await signIn(page, technician);
    await page.goto(`/count?location=${vanId}`);
    await getButton(page, /^Count all/).click();
    await countBin(page, '5');
    await getButton(page, 'Back').click();
    for (const name of ['Finish your count', 'Got it', /^2 requests/, /^Van 9/])
      await getButton(page, name).waitFor();
  });

  test("Home's five actions are in the lower half of the screen, without scrolling", async ({ page }) => {
    for (const name of ACTION_NAMES) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
      const { y, height } = await getButton(page, name).boundingBox();
      expect(y, name).toBeGreaterThan(SMALL_PHONE_VIEWPORT.height / 2);
      expect(height, name).toBeGreaterThanOrEqual(MIN_TARGET_HEIGHT);
    }
  });

  test('Home shows the rejection and the first four jobs, without scrolling', async ({ page }) => {
    await expect(getButton(page, 'Resolve')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, /^Unit 4B WO-/).nth(3)).toBeInViewport({ ratio: 1 });
  });
});
