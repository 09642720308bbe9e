import { expect } from 'vitest';
import { buildIssue } from '../support/commands';
import { test } from '../support/fixtures';

async function pushShortIssue(organization) {
  const bin = await organization.createBin({ quantity: 5 });
  const { client_id } = await organization.technician.pushCommand(buildIssue(bin, 6));
  return { bin, rejectedId: client_id };
}

async function pushIssueAfterReassignment(organization) {
  const bin = await organization.createBin({ quantity: 5 });
  await organization.admin.applyCommand({
    kind: 'update_location',
    location_id: organization.vanId,
    assigned_member_ids: [],
  });
  const { client_id } = await organization.technician.pushCommand(buildIssue(bin, 2));
  return { bin, applyCommand: { kind: 'apply_rejection', rejected_client_id: client_id } };
}

test('a rejection can be replaced only once', async ({ organization }) => {
  const { bin, rejectedId } = await pushShortIssue(organization);
  const replacement = buildIssue(bin, 2, { replaces_client_id: rejectedId });

  const results = await organization.technician.pushCommands([replacement, replacement]);

  expect(results).toMatchObject([
    { status: 'applied' },
    { reason: 'That change has already been dealt with' },
  ]);
});

test('a rejected replacement takes over the flag', async ({ organization }) => {
  const { bin, rejectedId } = await pushShortIssue(organization);

  const { client_id } = await organization.technician.pushCommand(
    buildIssue(bin, 7, { replaces_client_id: rejectedId }),
  );

  const rejections = await organization.findRows('command_results', { status: 'rejected' });
  expect(rejections.filter((result) => result.resolved_at === null)).toMatchObject([{ id: client_id }]);
});

test('a manager pulls a rejection that its author discarded', async ({ organization }) => {
  const { rejectedId } = await pushShortIssue(organization);

  await organization.technician.applyCommand({ kind: 'discard_rejection', rejected_client_id: rejectedId });

  expect((await organization.manager.pullPage()).changes.command_results).toMatchObject([
    { id: rejectedId, resolution: 'discarded' },
  ]);
});

test("a manager applies an issue from a reassigned van once, under its author's name", async ({
  organization,
}) => {
  const { applyCommand } = await pushIssueAfterReassignment(organization);

  const results = await organization.manager.pushCommands([applyCommand, applyCommand]);

  expect(results).toMatchObject([{ status: 'applied' }, { status: 'rejected' }]);
  expect(await organization.findRows('movements', { type: 'issue' })).toMatchObject([
    { qty_delta: -2, member_id: organization.technician.id },
  ]);
});

test('a technician cannot apply their own rejection', async ({ organization }) => {
  const { applyCommand } = await pushIssueAfterReassignment(organization);

  expect(await organization.technician.pushCommand(applyCommand)).toMatchObject({ code: 'forbidden' });
});

test('a manager cannot apply a rejection that has another cause', async ({ organization }) => {
  const { rejectedId } = await pushShortIssue(organization);

  const result = await organization.manager.pushCommand({
    kind: 'apply_rejection',
    rejected_client_id: rejectedId,
  });

  expect(result.reason).toBe('That change can no longer be applied');
});

/** The technician resends an issue without having pulled that a manager applied it. */
async function resendAppliedIssue(organization) {
  const { admin, manager, technician, vanId } = organization;
  const { bin, applyCommand } = await pushIssueAfterReassignment(organization);
  await manager.applyCommand(applyCommand);
  await admin.applyCommand({ kind: 'update_location', location_id: vanId, add_member_ids: [technician.id] });
  const { client_id } = await technician.pushCommand(
    buildIssue(bin, 2, { replaces_client_id: applyCommand.rejected_client_id }),
  );
  return { bin, resentId: client_id };
}

test('work that a manager applied is not doubled by a second resend', async ({ organization }) => {
  const { bin, resentId } = await resendAppliedIssue(organization);

  await organization.technician.pushCommand(buildIssue(bin, 2, { replaces_client_id: resentId }));

  expect(await organization.getQuantity(bin)).toBe(3);
});

test('a resend of work that a manager applied can be discarded', async ({ organization }) => {
  const { resentId } = await resendAppliedIssue(organization);

  const result = await organization.technician.pushCommand({
    kind: 'discard_rejection',
    rejected_client_id: resentId,
  });

  expect(result.status).toBe('applied');
});
