import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import {
  ALL_CALLERS,
  createHeaders,
  DENIED_KEY_CALLERS,
  INTEGRATIONS,
  UNAUTHENTICATED_CALLERS,
} from './callers';
import { createCompany, listIdentifiers, readAllRows } from './company';
import { sendRequest } from './requests';

function classifyResponse(route, response) {
  if (response.statusCode === 401) return 'unauthenticated';
  if (response.statusCode >= 500) return 'server error';
  if (response.statusCode >= 400) return 'refused';
  return route === 'POST /sync/push' && response.json().results[0].status === 'rejected'
    ? 'refused'
    : 'success';
}

function getExpectedOutcome({ isolated = [] }, deniedCaller) {
  if ([...UNAUTHENTICATED_CALLERS, 'revokedKey'].includes(deniedCaller)) return 'unauthenticated';
  return isolated.includes(deniedCaller) ? 'success' : 'refused';
}

/** A technician of another van may see the catalog and the members, but no row of this van. */
function listHiddenRows(rows, { vanId }, caller) {
  return caller === 'otherTechnician'
    ? rows.filter((row) => [row.id, row.location_id].includes(vanId)).map(({ id, name }) => ({ id, name }))
    : rows;
}

async function checkDeniedCallers(server, route, row) {
  const company = await createCompany(server);
  const request = await row.build(company, company[row.allowed.at(-1)] ?? company.admin);
  const sentIdentifiers = listIdentifiers(request.body instanceof FormData ? [...request.body] : request);

  const callers = row.allowed === INTEGRATIONS ? [...DENIED_KEY_CALLERS, ...ALL_CALLERS] : ALL_CALLERS;
  for (const caller of callers.filter((name) => !row.allowed.includes(name))) {
    const headers = await createHeaders(company, caller);
    const rowsBefore = await readAllRows(company);
    const response = await sendRequest(server, route, row.wrapRequest?.(request) ?? request, headers);
    const leakedIdentifiers = listIdentifiers(listHiddenRows(rowsBefore, company, caller)).filter(
      (identifier) => response.body.includes(identifier) && !sentIdentifiers.includes(identifier),
    );
    const hasChangedData = !isDeepStrictEqual(await readAllRows(company), rowsBefore);

    expect
      .soft({ outcome: classifyResponse(route, response), leakedIdentifiers, hasChangedData }, caller)
      .toEqual({ outcome: getExpectedOutcome(row, caller), leakedIdentifiers: [], hasChangedData: false });
  }
}

async function checkAllowedCaller(server, route, row, caller) {
  const company = await createCompany(server);
  const request = await row.build(company, company[caller] ?? company.admin);
  const headers = await createHeaders(company, caller);

  const response = await sendRequest(server, route, row.wrapRequest?.(request) ?? request, headers);

  expect.soft(classifyResponse(route, response), `${caller}: ${response.body.slice(0, 300)}`).toBe('success');
}

/** Sends the row's request as every kind of caller. `row.wrapRequest` converts what `build` returns, on each send. */
export async function checkRow(server, route, row) {
  await Promise.all([
    checkDeniedCallers(server, route, row),
    ...row.allowed.map((caller) => checkAllowedCaller(server, route, row, caller)),
  ]);
}
