import fc from 'fast-check';
import { expect } from 'vitest';
import { createHeaders } from '../access/support/callers';
import { createCompany, listIdentifiers, readAllRows, test } from '../access/support/company';
import { sendRequest } from '../access/support/requests';
import { ROUTE_ROWS } from '../access/support/table';
import { anyJson, anyText, createMutation, createObjectMutation, SEED } from './arbitraries';

/** Keeps the throttle that bad sign-ins trigger away from the address that sets companies up. */
const CLIENT_IP = '192.0.2.1';

function toFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) formData.append(name, value);
  return formData;
}

function createBodyMutation(body, knownIds) {
  const anyFile = fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (Buffer.isBuffer(body)) return anyFile;
  if (body instanceof FormData) {
    const anyPart = fc.oneof(
      anyText,
      fc.constantFrom(...knownIds),
      anyFile.map((bytes) => new Blob([bytes])),
    );
    return createObjectMutation(Object.fromEntries(body), () => anyPart).map(toFormData);
  }
  return (body ? createMutation(body, knownIds) : anyJson).map((value) => JSON.stringify(value));
}

function createRequestMutation(request, queryNames, knownIds) {
  const anyUrlText = fc.oneof(
    anyText.map((text) => text.toWellFormed()),
    fc.constantFrom(...knownIds),
  );
  const mutateFields = (part, names) =>
    names.map((name) =>
      anyUrlText.map((text) => ({ ...request, [part]: { ...request[part], [name]: text } })),
    );
  return fc.oneof(
    ...mutateFields('params', Object.keys(request.params ?? {})),
    ...mutateFields('query', queryNames),
    createBodyMutation(request.body, knownIds).map((body) => ({ ...request, body })),
  );
}

async function listQueryNames(server, route) {
  const [method, path] = route.split(' ');
  const { parameters = [] } = (await server.app.inject('/openapi.json')).json().paths[path][
    method.toLowerCase()
  ];
  return parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
}

test.for(ROUTE_ROWS)('no mutation of a valid %s gives a server error', async ([route, row], { server }) => {
  const company = await createCompany(server);
  const headers = { ...(await createHeaders(company, 'admin')), 'x-forwarded-for': CLIENT_IP };
  const validRequest = await row.build(company, company.admin);
  const knownIds = listIdentifiers(await readAllRows(company));
  const mutation = createRequestMutation(validRequest, await listQueryNames(server, route), knownIds);
  // Each uploaded file starts a process, so parsers.test.ts feeds those in bulk instead.
  const numRuns = Buffer.isBuffer(validRequest.body) ? 6 : 30;

  for (const request of fc.sample(mutation, { seed: SEED, numRuns })) {
    const contentType = typeof request.body === 'string' && { 'content-type': 'application/json' };
    const response = await sendRequest(server, route, request, { ...headers, ...contentType });

    expect(response.statusCode, JSON.stringify(request)).toBeLessThan(500);
  }
});
