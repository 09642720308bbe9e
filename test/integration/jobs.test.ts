import { deriveJobId } from '@fti/domain/primitives/ids';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildCorrection } from '../support/movement-commands';

async function issueToJob(organization, member, fields) {
  const location_id = member === organization.technician ? organization.vanId : organization.otherVanId;
  const bin = await organization.createBin({ location_id });
  return member.applyCommand({
    kind: 'issue',
    property_id: organization.propertyId,
    lines: [{ bin_id: bin.id, qty: 2 }],
    ...fields,
  });
}

function saveJob({ manager, propertyId }, visits) {
  return manager.applyCommand({ kind: 'save_job', job_number: 'wo-7', property_id: propertyId, visits });
}

async function pullAssignments(member) {
  return (await member.pullPage()).changes.job_assignments ?? [];
}

const getToday = (server) => server.clock.now().toISOString().slice(0, 10);

test.for(['WO-7', 'Ñ 12/½'])('PostgreSQL derives the same id for job %s', async (number, { server }) => {
  const [{ id }] = await server.query('select derive_job_id($1) as id', [number]);
  expect(id).toBe(deriveJobId(number));
});

describe('a number typed on an issue', () => {
  test('is one job for two technicians', async ({ organization }) => {
    await issueToJob(organization, organization.technician, { job_number: 'wo-7' });
    await issueToJob(organization, organization.otherTechnician, { job_number: ' WO-7', property_id: null });
    expect(await organization.findRows('jobs')).toMatchObject([
      { number: 'WO-7', property_id: organization.propertyId },
    ]);
  });

  test('keeps its own property when the job has another', async ({ organization }) => {
    await saveJob(organization, []);
    const property_id = await organization.createProperty('Bakery');
    const issueId = await issueToJob(organization, organization.technician, {
      job_number: 'WO-7',
      property_id,
    });
    expect((await organization.getRow('issues', issueId)).property_id).toBe(property_id);
    expect((await organization.getRow('jobs', deriveJobId('WO-7'))).property_id).toBe(
      organization.propertyId,
    );
  });

  test('changes both jobs when it is corrected', async ({ organization }) => {
    const { technician } = organization;
    const issue_id = await issueToJob(organization, technician, { job_number: 'WO-7' });
    const parts_change_id = await technician.applyCommand({
      kind: 'correct_issue',
      issue_id,
      job_number: 'WO-8',
      lines: [],
    });
    expect(await organization.findRows('jobs', { parts_change_id })).toHaveLength(2);
  });

  test('changes its job when a quantity is lowered', async ({ organization }) => {
    const issue_id = await issueToJob(organization, organization.technician, { job_number: 'WO-7' });
    const [movement] = await organization.findRows('movements', { issue_id });
    const lines = [{ movement_id: movement.id, qty: 1 }];
    const parts_change_id = await organization.technician.applyCommand({
      kind: 'correct_issue',
      issue_id,
      lines,
    });
    expect(await organization.findRows('jobs')).toMatchObject([{ parts_change_id }]);
  });
});

describe('assignments', () => {
  test('reach only the assigned member', async ({ organization, server }) => {
    const { technician, otherTechnician, manager } = organization;
    await saveJob(organization, [{ date: getToday(server), member_ids: [technician.id] }]);
    expect(await pullAssignments(technician)).toMatchObject([
      { job_number: 'WO-7', dates: [getToday(server)] },
    ]);
    expect([...(await pullAssignments(otherTechnician)), ...(await pullAssignments(manager))]).toEqual([]);
  });

  test('are withdrawn when the job goes to someone else', async ({ organization, server }) => {
    const { technician, otherTechnician } = organization;
    await saveJob(organization, [{ date: getToday(server), member_ids: [technician.id] }]);
    await saveJob(organization, [{ date: getToday(server), member_ids: [otherTechnician.id] }]);
    expect(await pullAssignments(technician)).toMatchObject([
      { is_assigned: false, property_id: null, dates: [] },
    ]);
  });

  test('are not written for a job of a past year', async ({ organization }) => {
    await saveJob(organization, [{ date: '2020-03-02', member_ids: [organization.technician.id] }]);
    expect(await organization.findRows('job_assignments')).toEqual([]);
  });
});

describe("a job's property", () => {
  /** Issues to WO-7 at the wrong property. Returns the issue's movement. */
  async function issueToWrongProperty(organization) {
    const property_id = await organization.createProperty('Bakery');
    const issue_id = await issueToJob(organization, organization.technician, {
      job_number: 'WO-7',
      property_id,
    });
    return (await organization.findRows('movements', { issue_id }))[0];
  }

  function correctIssue({ technician }, { issue_id }, fields) {
    return technician.applyCommand({ kind: 'correct_issue', issue_id, lines: [], ...fields });
  }

  async function readPropertyLabel(organization) {
    const { property_id } = await organization.getRow('jobs', deriveJobId('WO-7'));
    return (await organization.getRow('properties', property_id)).label;
  }

  test('follows a correction of the issue that gave it', async ({ organization }) => {
    const movement = await issueToWrongProperty(organization);
    await correctIssue(organization, movement, { property_id: organization.propertyId });
    expect(await readPropertyLabel(organization)).toBe('Unit 4B');
  });

  test("is the next issue's after the first was undone", async ({ organization }) => {
    await organization.technician.applyCommand(buildCorrection(await issueToWrongProperty(organization), 0));
    await issueToJob(organization, organization.technician, { job_number: 'WO-7' });
    expect(await readPropertyLabel(organization)).toBe('Unit 4B');
  });

  test("is the second issue's when the first is undone later", async ({ organization }) => {
    const movement = await issueToWrongProperty(organization);
    await issueToJob(organization, organization.technician, { job_number: 'WO-7' });
    await organization.technician.applyCommand(buildCorrection(movement, 0));
    expect(await readPropertyLabel(organization)).toBe('Unit 4B');
  });

  test('is not that of an issue whose number was mistyped', async ({ organization }) => {
    await correctIssue(organization, await issueToWrongProperty(organization), { job_number: 'WO-8' });
    await issueToJob(organization, organization.otherTechnician, { job_number: 'WO-7' });
    expect(await readPropertyLabel(organization)).toBe('Unit 4B');
  });

  test('stays when all its parts are put back', async ({ organization }) => {
    await organization.technician.applyCommand(buildCorrection(await issueToWrongProperty(organization), 0));
    expect(await readPropertyLabel(organization)).toBe('Bakery');
  });

  test('stays once the dispatch system has given it', async ({ organization }) => {
    const movement = await issueToWrongProperty(organization);
    await saveJob(organization, []);
    await correctIssue(organization, movement, { property_id: await organization.createProperty('Depot') });
    expect(await readPropertyLabel(organization)).toBe('Unit 4B');
  });
});
