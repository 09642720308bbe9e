import { summarizeInheritedRecords } from '@fti/domain/score/change-of-hands';
import { expect } from 'vitest';
import { acceptInvitation, inviteMember, updateMember } from '../support/accounts';
import { test } from '../support/fixtures';
import { readAttentionItems } from '../support/fleet';

function assignVan({ admin, vanId }, members) {
  return admin.applyCommand({
    kind: 'update_location',
    location_id: vanId,
    assigned_member_ids: members.map(({ id }) => id),
  });
}

async function readChangeTime(organization) {
  return (await organization.getRow('locations', organization.vanId)).changed_hands_at;
}

test.for([
  ['replaced', [['otherTechnician']], true],
  ['unassigned, and another is assigned', [[], ['otherTechnician']], true],
  ['joined by another, and then leaves', [['technician', 'otherTechnician'], ['otherTechnician']], true],
  ['unassigned, and assigned again', [[], ['technician']], false],
  ['joined by another who then leaves', [['technician', 'otherTechnician'], ['technician']], false],
])("a van's technician is %s", async ([, steps, hasChangedHands], { organization, clock }) => {
  for (const names of steps)
    await assignVan(
      organization,
      names.map((name) => organization[name]),
    );

  expect(await readChangeTime(organization)).toBe(hasChangedHands ? clock.now().toISOString() : null);
});

test("a van's first technician does not change its hands", async ({ organization }) => {
  const van = { ...organization, vanId: await organization.createLocation('Van 3') };

  await assignVan(van, [organization.technician]);

  expect(await readChangeTime(van)).toBeNull();
});

test('a van changes hands when its technician is deactivated after another has joined', async ({
  organization,
  clock,
}) => {
  const { admin, technician, otherTechnician, vanId } = organization;
  await updateMember(admin, otherTechnician, { add_location_ids: [vanId] });

  await updateMember(admin, technician, { active: false });

  expect(await readChangeTime(organization)).toBe(clock.now().toISOString());
});

test('a van changes hands when an invited technician replaces a deactivated one', async ({
  server,
  organization,
  clock,
}) => {
  const { admin, technician, vanId } = organization;
  await updateMember(admin, technician, { active: false });

  await acceptInvitation(server, await inviteMember(admin, { location_ids: [vanId] }));

  expect(await readChangeTime(organization)).toBe(clock.now().toISOString());
});

test('managers are offered a count until the van has had one', async ({ organization, clock }) => {
  const bin = await organization.createBin();
  await assignVan(organization, [organization.otherTechnician]);
  expect(await readAttentionItems(organization, 'changed_hands_van')).toHaveLength(1);
  clock.advanceTime({ minutes: 1 });

  const lines = [{ bin_id: bin.id, counted: 5, system: 5, counted_at: clock.now().toISOString() }];
  await organization.otherTechnician.applyCommand({ kind: 'count', location_id: organization.vanId, lines });

  expect(await readAttentionItems(organization, 'changed_hands_van')).toEqual([]);
});

test('the score keeps the records from before, and says what it would be without them', async ({
  organization,
  clock,
}) => {
  const { technician, otherTechnician, vanId } = organization;
  const bin = await organization.createBin({ quantity: 125 });
  await technician.applyCommand({ kind: 'adjust', bin_id: bin.id, qty_delta: -20, reason: 'lost' });
  clock.advanceTime({ minutes: 1 });
  await assignVan(organization, [otherTechnician]);
  await otherTechnician.applyCommand({ kind: 'adjust', bin_id: bin.id, qty_delta: -5, reason: 'lost' });

  const explanation = (await otherTechnician.request('GET', `/api/locations/${vanId}/score`)).json();

  expect(explanation.score).toBe(75);
  expect(summarizeInheritedRecords(explanation, await organization.getRow('locations', vanId))).toEqual({
    recordCount: 1,
    scoreWithout: 95,
  });
});
