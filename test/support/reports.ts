/** A period that includes every movement of a test. */
export const ALL_DAYS = { from: '2020-01-01', to: '2099-12-31' };

async function readJson(member, path, query) {
  const parameters = Object.entries(query).filter(([, value]) => value !== undefined);
  const response = await member.request('GET', `${path}?${new URLSearchParams(parameters)}`);
  if (response.statusCode !== 200)
    throw new Error(`${path} returned ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Returns fastify's injected response. */
export function requestReport(member, name, query = {}) {
  return member.request('GET', `/reports/${name}?${new URLSearchParams({ ...ALL_DAYS, ...query })}`);
}

export async function readReportRows({ manager }, name, query = {}) {
  return (await readJson(manager, `/reports/${name}`, { ...ALL_DAYS, ...query })).rows;
}

export function readReportPreview({ manager }, name, query = {}) {
  return readJson(manager, `/api/report-previews/${name}`, { ...ALL_DAYS, ...query });
}

export function readMovementTotals({ manager }, filter = {}) {
  return readJson(manager, '/api/report-previews/movements', filter);
}

export function readProductChanges({ manager }, productId, before) {
  return readJson(manager, `/api/products/${productId}/changes`, { before });
}

export function readInvestigationPage({ manager }, query = {}) {
  return readJson(manager, '/api/investigation', query);
}

/** Follows `next_before` to the last page. Each movement gets its `balance`, if the filter selects bins. */
export async function readInvestigation(organization, filter = {}) {
  const movements = [];
  let cursor = {};
  for (;;) {
    const page = await readInvestigationPage(organization, { ...filter, ...cursor });
    movements.push(
      ...page.movements.map((movement) => ({ ...movement, balance: page.balances[movement.id] })),
    );
    if (page.next_before === null) return movements;
    cursor = { before: page.next_before };
  }
}
