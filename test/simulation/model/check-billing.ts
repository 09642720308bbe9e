import assert from 'node:assert/strict';
import { readBilling } from '../../support/billing';
import { addExactly } from './quantities';
import { getCurrentId } from './stock-changes';
import { toCurrentUnit } from './units';

/** Returns the server's detail of every job and property, in an order that a seed reproduces. */
export async function readBillingDetails(organization) {
  const jobs = await organization.findRows('jobs');
  const properties = (await organization.findRows('properties')).filter((row) => !row.replaced_by);
  const queries = [
    ...jobs
      .map(({ number }) => number)
      .toSorted()
      .map((job_number) => ({ job_number })),
    ...properties
      .map(({ id }) => id)
      .toSorted()
      .map((property_id) => ({ property_id })),
  ];
  const details = [];
  for (const query of queries) details.push(await readBilling(organization.admin, 'detail', query));
  return details;
}

/** Sums `lines` by target and current product, and omits the sums that are 0. */
function sumByTarget(rows, lines) {
  const totals = {};
  for (const { job_number, property_id, product_id, qty } of lines) {
    const target = job_number ?? getCurrentId(rows, 'properties', property_id);
    if (target === null) continue;
    const key = `${target} ${getCurrentId(rows, 'products', product_id)}`;
    totals[key] = addExactly(totals[key] ?? 0, toCurrentUnit(rows, product_id, qty));
  }
  return Object.fromEntries(Object.entries(totals).filter(([, qty]) => qty !== 0));
}

function attachTarget({ job_number, property_id }, lines) {
  return lines.map(({ product_id, qty }) => ({ job_number, property_id, product_id, qty }));
}

/** Returns the lines that managers saw when they marked them, unless they undid that. It reads no bill or charge. */
function listBilledLines(appliedCommands) {
  const undoneIds = appliedCommands.filter(({ kind }) => kind === 'undo_bill').map(({ bill_id }) => bill_id);
  return appliedCommands
    .filter(({ kind, client_id }) => kind === 'mark_billed' && !undoneIds.includes(client_id))
    .flatMap((command) => attachTarget(command, command.lines));
}

function listIssuedLines(rows) {
  return rows
    .listRows('movements')
    .filter(({ issue_id }) => issue_id !== null)
    .flatMap(({ issue_id, product_id, qty_delta }) =>
      attachTarget(rows.getRow('issues', issue_id), [{ product_id, qty: -qty_delta }]),
    );
}

/** Checks that what was marked billed, plus what To bill shows, is what the ledger has issued to each job. */
export async function checkBilling(organization, rows, appliedCommands) {
  const details = await readBillingDetails(organization);
  const sumDetails = (listLines) =>
    sumByTarget(
      rows,
      details.flatMap((detail) => attachTarget(detail.target, listLines(detail))),
    );
  const billedLines = listBilledLines(appliedCommands);
  const unbilledLines = details.flatMap((detail) => attachTarget(detail.target, detail.unbilled_lines));
  const issuedTotals = sumByTarget(rows, listIssuedLines(rows));
  assert.deepEqual(
    sumByTarget(rows, [...billedLines, ...unbilledLines]),
    issuedTotals,
    'Billed plus unbilled quantities differ from the issued ones',
  );
  assert.deepEqual(
    sumDetails(({ bills }) => bills.filter((bill) => !bill.undone_at).flatMap((bill) => bill.lines)),
    sumByTarget(rows, billedLines),
    'The bills differ from what their managers saw',
  );
  assert.deepEqual(
    sumDetails(({ parts }) => parts),
    issuedTotals,
    "The jobs' parts differ from the issued ones",
  );
  const { total } = await readBilling(organization.admin, 'unbilled');
  const unbilledCount = details.filter((detail) => detail.unbilled_lines.some(({ qty }) => qty !== 0)).length;
  assert.ok(
    total.job_count === unbilledCount,
    `To bill lists ${total.job_count} jobs, expected ${unbilledCount}`,
  );
}
