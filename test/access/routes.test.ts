import { expect } from 'vitest';
import { checkRow } from './support/check-row';
import { test } from './support/company';
import { ROUTE_ROWS } from './support/table';

test('every route has one row in test/access/rows', async ({ server }) => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(ROUTE_ROWS.map(([route]) => route).toSorted()).toEqual(routes.toSorted());
});

test.for(ROUTE_ROWS)('%s serves only its allowed callers', ([route, row], { server }) =>
  checkRow(server, route, row),
);
