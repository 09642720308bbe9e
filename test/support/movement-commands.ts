import { buildIssue } from './commands';

export function buildTransfer(bin, qty, to_location_id, fields = {}) {
  return { kind: 'transfer', to_location_id, lines: [{ bin_id: bin.id, qty }], ...fields };
}

/** `qty` is the quantity that stays issued. */
export function buildCorrection(movement, qty, fields = {}) {
  return {
    kind: 'correct_issue',
    issue_id: movement.issue_id,
    lines: [{ movement_id: movement.id, qty }],
    ...fields,
  };
}

export function buildReversal(movement, qty, fields = {}) {
  return { kind: 'reverse_movement', movement_id: movement.id, qty, reason: 'mistake', ...fields };
}

/** Applies `command` as `member`, and returns the movement that it posted to `bin`. */
export async function applyMovement(organization, bin, command, member = organization.technician) {
  const client_id = await member.applyCommand(command);
  return (await organization.findRows('movements', { client_id, bin_id: bin.id }))[0];
}

/** Issues 3 from a new bin of 5 as the technician. */
export async function createIssuedBin(organization, issueFields) {
  const bin = await organization.createBin({ quantity: 5 });
  return { bin, movement: await applyMovement(organization, bin, buildIssue(bin, 3, issueFields)) };
}
