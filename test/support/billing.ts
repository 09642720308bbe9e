import { buildIssue } from './commands';

export const JOB = { job_number: 'WO-7' };

export async function readBilling(member, path, query = {}) {
  const response = await member.request('GET', `/api/billing/${path}?${new URLSearchParams(query)}`);
  if (response.statusCode !== 200)
    throw new Error(`${path} returned ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Returns the quantity and unit price of each unbilled line. */
export async function readUnbilled(manager, query = JOB) {
  const { unbilled_lines } = await readBilling(manager, 'detail', query);
  return unbilled_lines.filter(({ qty }) => qty !== 0).map(({ qty, unit_price }) => [qty, unit_price]);
}

/** Returns the command that marks the unbilled lines of a billing `detail`. */
export function buildMark({ target, unbilled_lines }, invoice_number = 'INV-1') {
  return { kind: 'mark_billed', ...target, invoice_number, lines: unbilled_lines };
}

/** Marks what `query` names as billed, and returns the bill's id. */
export async function markBilled(manager, query, invoiceNumber) {
  return manager.applyCommand(buildMark(await readBilling(manager, 'detail', query), invoiceNumber));
}

/** Issues `qty` from the technician's `bin` to job WO-7, and returns the issue's movement. */
export async function issueToJob(organization, bin, qty, fields = {}) {
  const issue_id = await organization.technician.applyCommand(
    buildIssue(bin, qty, { ...JOB, property_id: organization.propertyId ?? null, ...fields }),
  );
  return (await organization.findRows('movements', { issue_id }))[0];
}
