import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';
import { previewImport, runImport, undoImport } from '../support/imports';
import { assignJob, getLocalDate } from '../support/jobs';

const JOBS = { kind: 'jobs' };

function buildFile(...lines) {
  return ['Job #,Customer,Address,Date,Technicians,Status', ...lines].join('\n');
}

function importJobs({ manager }, ...lines) {
  return runImport(manager, buildFile(...lines), JOBS);
}

function previewJobs({ manager }, ...lines) {
  return previewImport(manager, buildFile(...lines), JOBS).then(({ preview }) => preview);
}

async function listJobs(organization) {
  const jobs = await organization.findRows('jobs');
  const properties = await organization.findRows('properties');
  return jobs
    .map(({ number, property_id, visits }) => {
      const { label, address_text } = properties.find(({ id }) => id === property_id) ?? {};
      return { number, label, address_text, visits };
    })
    .toSorted((left, right) => left.number.localeCompare(right.number));
}

test.for([
  [
    'Jobber',
    'Job #,Date,Times,Client name,Service property name,Service street,Service city,Service province,Service ZIP,Visit completed date,Assigned to\n' +
      '41,"Mar 02, 2027",-,Ana Ruiz,,8 Elm St,Dayton,OH,45402,-,Tess Technician',
    '2027-03-02',
  ],
  [
    'Housecall Pro',
    'Job #,Job created date,Customer name,Job status,Address,Street,City,State,Job scheduled start date,Assigned employees\n' +
      '="41",2027-02-01T09:00:00-06:00,Ana Ruiz,Scheduled,"8 Elm St, Dayton, OH 45402",8 Elm St,Dayton,OH,2027-03-03T01:30:00+00:00,Tess Technician',
    '2027-03-02',
  ],
  [
    'Workiz',
    'Job #,Client,Job Date,Tech,Address,City,State,Zip Code\n41,Ana Ruiz,Tue Mar 02 2027,Tess T.,8 Elm St,Dayton,OH,45402',
    '2027-03-02',
  ],
  [
    'ServiceTitan',
    'Job #,Customer Name,Location Address,Assigned Technicians\n41,Ana Ruiz,"8 Elm St, Dayton, OH 45402","Technician, Tess"',
    null,
  ],
])('reads an export of %s', async ([, content, date], { organization }) => {
  await runImport(organization.manager, content, JOBS);
  expect(await listJobs(organization)).toEqual([
    {
      number: '41',
      label: 'Ana Ruiz',
      address_text: '8 Elm St, Dayton, OH 45402',
      visits: [{ date, member_ids: [organization.technician.id] }],
    },
  ]);
});

describe('visits', () => {
  test('come from all the rows of a job', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-09,Otto,', '7,Ana,8 Elm St,2027-03-02,Tess,');
    expect((await listJobs(organization))[0].visits).toEqual([
      { date: '2027-03-02', member_ids: [organization.technician.id] },
      { date: '2027-03-09', member_ids: [organization.otherTechnician.id] },
    ]);
  });

  test('can have several technicians', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,"Tess Technician, Otto Technician",');
    expect(await organization.findRows('job_assignments', { is_assigned: true })).toHaveLength(2);
  });

  test('of a canceled job are withdrawn', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,Scheduled');
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,Canceled');
    expect(await organization.findRows('job_assignments')).toMatchObject([{ is_assigned: false }]);
  });

  test('are kept by a file without any', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,');
    await importJobs(organization, '7,Ana,10 Elm St,,,');
    expect(await listJobs(organization)).toMatchObject([
      { address_text: '10 Elm St', visits: [{ date: '2027-03-02' }] },
    ]);
  });
});

describe('a file without dates', () => {
  const UNDATED_ROW = '7,Ana,8 Elm St,,Tess,';

  test('puts no job on a phone', async ({ organization }) => {
    await importJobs(organization, UNDATED_ROW);
    expect(await organization.findRows('job_assignments')).toEqual([]);
  });

  test('says so in its preview', async ({ organization }) => {
    expect(JSON.stringify(await previewJobs(organization, UNDATED_ROW))).toContain(
      '1 row has a technician but no date',
    );
  });

  test('reaches the phones with one date for every row', async ({ organization, clock }) => {
    const date = getLocalDate(clock);
    const { manager } = organization;
    const { preview } = await previewImport(manager, buildFile(UNDATED_ROW), JOBS);
    const sources = { ...preview.sources, job_date: { value: date } };
    await runImport(manager, buildFile(UNDATED_ROW), { ...JOBS, sources });
    expect(await organization.findRows('job_assignments')).toMatchObject([
      { is_assigned: true, dates: [date] },
    ]);
  });

  test('leaves a scheduled job on its phone', async ({ organization }) => {
    await assignJob(organization, { job_number: '7' });
    await importJobs(organization, UNDATED_ROW);
    expect(await organization.findRows('job_assignments')).toMatchObject([{ is_assigned: true }]);
  });

  test('withdraws a canceled job', async ({ organization }) => {
    await assignJob(organization, { job_number: '7' });
    await importJobs(organization, '7,Ana,8 Elm St,,,Canceled');
    expect(await organization.findRows('job_assignments')).toMatchObject([{ is_assigned: false }]);
  });
});

describe('the property', () => {
  test('is one that exists', async ({ organization }) => {
    await importJobs(organization, '7,Ana,"210 Alder Ct #4B, Dayton",,,');
    expect(await organization.findRows('jobs')).toMatchObject([{ property_id: organization.propertyId }]);
  });

  test('is created once for two jobs', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,,,', '8,Ana Ruiz,"8 Elm Street, Dayton",,,');
    expect((await listJobs(organization)).map(({ label }) => label)).toEqual(['Ana', 'Ana']);
  });

  test('is kept when two phones have created one each at its address', async ({ organization }) => {
    const property_id = await organization.createProperty('Ruiz house', '8 Elm St');
    await organization.createProperty('Ana', '8 Elm Street');
    await organization.technician.applyCommand(
      buildIssue(await organization.createBin(), 1, { job_number: '7', property_id }),
    );
    await importJobs(organization, '7,Ana Ruiz,"8 Elm St, Dayton",2027-03-02,Tess,');
    expect(await organization.findRows('jobs')).toMatchObject([{ property_id }]);
  });

  test('follows a merge', async ({ organization }) => {
    const { manager, propertyId } = organization;
    const duplicate_property_id = await organization.createProperty('Ana', '8 Elm St');
    await manager.applyCommand({ kind: 'merge_properties', duplicate_property_id, property_id: propertyId });
    await importJobs(organization, '7,Ana,8 Elm St,,,');
    expect(await organization.findRows('jobs')).toMatchObject([{ property_id: propertyId }]);
  });
});

describe('the preview', () => {
  test('finds nothing to change in the same file', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,');
    const preview = await previewJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,');
    expect(preview.blocked_reason).toBe('Nothing to change');
  });

  test('names the technicians who are not members', async ({ organization }) => {
    const { warnings } = await previewJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess Smith,');
    expect(warnings).toMatchObject([
      { title: '1 technician matches no member', message: expect.stringMatching(/^Tess Smith/) },
    ]);
  });

  test('says how it read an ambiguous date', async ({ organization }) => {
    const { warnings } = await previewJobs(organization, '7,Ana,8 Elm St,3/2/2027,Tess,');
    expect(warnings).toMatchObject([{ title: '“3/2/2027” is read as Mar 2, 2027' }]);
  });

  test('skips a row without a number', async ({ organization }) => {
    const { problems } = await previewJobs(organization, ',Ana,8 Elm St,2027-03-02,Tess,');
    expect(problems).toMatchObject([{ row: 2, detail: 'Has no job number', is_skipped: true }]);
  });
});

describe('an undo', () => {
  test('withdraws a new job and archives its property', async ({ organization }) => {
    await undoImport(organization.manager, await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,'));
    expect(await organization.findRows('job_assignments')).toMatchObject([{ is_assigned: false }]);
    expect(await organization.findRows('properties', { label: 'Ana' })).toMatchObject([{ archived: true }]);
  });

  test('restores the earlier visits', async ({ organization }) => {
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,');
    await undoImport(organization.manager, await importJobs(organization, '7,Ana,8 Elm St,2027-03-05,Otto,'));
    expect((await listJobs(organization))[0].visits).toEqual([
      { date: '2027-03-02', member_ids: [organization.technician.id] },
    ]);
  });

  test('leaves a job that has parts', async ({ organization }) => {
    const importState = await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,', '8,Bo,9 Elm St,,,');
    await organization.technician.applyCommand({
      ...buildIssue(await organization.createBin(), 1),
      job_number: '7',
    });
    await undoImport(organization.manager, importState);
    expect((await listJobs(organization)).map(({ label }) => label)).toEqual(['Ana', undefined]);
  });

  test('can be followed by the same import', async ({ organization }) => {
    await undoImport(organization.manager, await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,'));
    await importJobs(organization, '7,Ana,8 Elm St,2027-03-02,Tess,');
    expect(await organization.findRows('properties', { label: 'Ana' })).toMatchObject([{ archived: false }]);
  });
});
