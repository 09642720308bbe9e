import { LIMITS } from '@fti/domain/primitives/limits';
import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { buildCorrection, createIssuedBin } from '../support/movement-commands';

test.for([
  [' wo-0017 ', 'WO-0017'],
  ['  ', null],
  [undefined, null],
])('an issue stores the job number %j as %j', async ([job_number, expectedJobNumber], { organization }) => {
  const { movement } = await createIssuedBin(organization, { job_number });
  expect((await organization.getRow('issues', movement.issue_id)).job_number).toBe(expectedJobNumber);
});

test.for([
  ['changes', { job_number: 'wo-2', lines: [] }, 'WO-2'],
  ['removes', { job_number: null, lines: [] }, null],
  ['that only lowers a quantity keeps', {}, 'WO-1'],
])('a correction %s the job number', async ([, fields, expectedJobNumber], { organization }) => {
  const { movement } = await createIssuedBin(organization, { job_number: 'WO-1' });
  await organization.technician.applyCommand(buildCorrection(movement, 1, fields));
  expect((await organization.getRow('issues', movement.issue_id)).job_number).toBe(expectedJobNumber);
});

test('adding a job number after 24 hours is not a late reduction', async ({ organization, clock }) => {
  const { movement } = await createIssuedBin(organization);
  clock.advanceTime({ days: 3 });
  await organization.technician.applyCommand({
    kind: 'correct_issue',
    issue_id: movement.issue_id,
    job_number: '7',
  });
  expect((await organization.getRow('issues', movement.issue_id)).late_reduction_at).toBeNull();
});

test('a job number past the length limit is rejected', async ({ organization }) => {
  const command = buildIssue(await organization.createBin(), 1, {
    job_number: '1'.repeat(LIMITS.codeLength + 1),
  });
  expect(await organization.technician.pushCommand(command)).toMatchObject({ status: 'rejected' });
});
