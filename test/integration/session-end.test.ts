import { signIn } from '@fti/mobile/data/api/session';
import { buildStoreName, readUnsentCount, retryPendingErasures } from '@fti/mobile/data/member-store';
import { describe, expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test as baseTest } from '../support/counts';
import { createSyncedDevice } from '../support/test-device';
import { TEST_PASSWORD } from '../support/test-member';

/** The technician's `device` holds two unsent issues. */
const test = baseTest.extend({
  async device({ technician, bin }, provide) {
    const device = await createSyncedDevice(technician);
    await device.queueCommand(buildIssue(bin, 1));
    await device.queueCommand(buildIssue(bin, 2));
    await provide(device);
  },
});

function setActive({ admin, technician }, active) {
  return admin.request('POST', `/api/members/${technician.id}`, { active });
}

describe('deactivation', () => {
  test('is reported to the phone at its next sync', async ({ organization, device }) => {
    await setActive(organization, false);

    await device.synchronize();

    await expect.poll(() => device.sessionEndReason).toBe('deactivated');
  });

  test('is reported at sign-in, with the store that holds the unsent work', async ({
    organization,
    technician,
    device,
  }) => {
    await device.client.signOut();
    await setActive(organization, false);

    const { body } = await signIn(device.platform, device.serverUrl, {
      email: technician.email,
      password: TEST_PASSWORD,
    }).catch((error) => error);

    expect(body.code).toBe('deactivated');
    expect(await readUnsentCount(device.platform, buildStoreName(device.serverUrl, body.member_ids[0]))).toBe(
      2,
    );
  });

  test('is not revealed without the password', async ({ organization, technician, device }) => {
    await setActive(organization, false);

    const attempt = signIn(device.platform, device.serverUrl, {
      email: technician.email,
      password: 'not the password',
    });

    await expect(attempt).rejects.toThrow('Wrong email or password');
  });

  test('keeps the unsent work for a new sign-in after reactivation', async ({
    organization,
    technician,
    bin,
    device,
  }) => {
    await setActive(organization, false);
    await setActive(organization, true);
    await device.synchronize();
    await expect.poll(() => device.sessionEndReason).toBe('refused');

    await device.signIn(technician);
    await device.synchronize();

    expect(await organization.getQuantity(bin)).toBe(9);
  });
});

test("an admin reads when each of a member's devices last synced", async ({
  organization,
  technician,
  clock,
  device: _device,
}) => {
  const firstSyncAt = clock.now().toISOString();
  clock.advanceTime({ days: 3 });
  await createSyncedDevice(technician);

  const directory = (await organization.admin.request('GET', '/api/members')).json();

  expect(directory.last_syncs_by_member_id[technician.id]).toEqual([clock.now().toISOString(), firstSyncAt]);
});

describe('an erasure that failed at sign-out', () => {
  function hasPulledRows(device, member) {
    return device.savedDatabases.get(buildStoreName(device.serverUrl, member.id)).includes('210 Alder Court');
  }

  test.beforeEach(async ({ device, technician }) => {
    device.isStorageFull = true;
    await device.client.signOut();
    await retryPendingErasures(device.platform);
    device.isStorageFull = false;
    expect(hasPulledRows(device, technician)).toBe(true);
  });

  test('is repeated when somebody else signs in', async ({ organization, technician, device }) => {
    await device.signIn(organization.otherTechnician);

    expect(hasPulledRows(device, technician)).toBe(false);
  });

  test('keeps the unsent work when it is repeated', async ({ technician, device }) => {
    await retryPendingErasures(device.platform);

    expect(await readUnsentCount(device.platform, buildStoreName(device.serverUrl, technician.id))).toBe(2);
  });

  test('is cancelled when the same member signs in again', async ({ technician, device }) => {
    await device.signIn(technician);

    await device.restart();

    expect(hasPulledRows(device, technician)).toBe(true);
  });
});
