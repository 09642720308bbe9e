import { readdirSync } from 'node:fs';
import { DEMO_VANS } from '../../../dev/demo/company';

const ROUTES_DIRECTORY = new URL('../../../apps/mobile/src/app', import.meta.url);
const IN_FIRST_VAN = `location_id = '${DEMO_VANS[0].id}'`;

/** Where the demo has a record for the `[id]` that follows each path segment. */
const SAMPLE_SOURCES = {
  bins: `bins where ${IN_FIRST_VAN} and quantity > 0`,
  counts: `cycle_counts where ${IN_FIRST_VAN}`,
  issues: `issues where ${IN_FIRST_VAN} and undone_at is null order by version desc`,
  kits: 'kits',
  locations: `locations where id = '${DEMO_VANS[0].id}'`,
  members: `members where id = '${DEMO_VANS[0].member.id}'`,
  movements: `movements where ${IN_FIRST_VAN} and type = 'adjust' order by version desc`,
  orders: `orders where ${IN_FIRST_VAN} and status = 'proposed'`,
  products: 'products',
  properties: 'properties',
  receipts: `receipts where ${IN_FIRST_VAN} and status = 'review'`,
  returns: `supplier_returns where ${IN_FIRST_VAN} and settled_at is null and credits <> '[]'`,
  templates: 'van_templates',
};

/** Read from the route files, so that a new screen is included by itself. */
function listRoutes(isSignedIn) {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .map((path) => `/${path.replaceAll('\\', '/')}`)
    .filter((path) => /\/[^_+/][^/]*\.tsx$/.test(path) && path.startsWith('/(signed-in)/') === isSignedIn)
    .map((path) => path.replace(/\/\([^/]+\)/g, '').replace(/(\/index)?\.tsx$/, '') || '/')
    .sort();
}

/** The demo has no import, so `resolveRoute` cannot resolve this one. */
export const IMPORT_ROUTE = '/imports/[id]';
export const SIGNED_OUT_ROUTES = listRoutes(false);
export const SIGNED_IN_ROUTES = listRoutes(true);

export const TECHNICIAN_ROUTES = [
  '/',
  '/search',
  '/settings',
  '/issue',
  '/adjust',
  '/transfer',
  '/count',
  '/receive',
  '/orders/pick-list',
  '/return',
  '/returns',
  '/scan-receipt',
  '/receipts',
  '/requests',
  '/requests/new',
  '/handovers',
  '/serial-numbers',

  '/bins/[id]',
  '/issues/[id]',
  '/issues/correct',
  '/locations/[id]',
  '/locations/[id]/score',
  '/movements/[id]',
  '/orders/[id]',
  '/products/[id]',
  '/properties/[id]',
  '/receipts/[id]',
  '/returns/[id]',
];

/** Returns an address of `route` that shows a record of the demo company. */
export async function resolveRoute(server, route) {
  const getSampleId = async (segment) =>
    (await server.query(`select id from ${SAMPLE_SOURCES[segment]} limit 1`))[0].id;
  if (route === '/adjust') return `${route}?bin=${await getSampleId('bins')}`;
  if (route === '/issues/correct') return `${route}?issue=${await getSampleId('issues')}`;
  if (route === '/requests/new') return `${route}?product=${await getSampleId('products')}`;
  if (route === '/count-shelf') return `${route}?location=${DEMO_VANS[0].id}&shelf=A1`;
  const segment = route.match(/([^/]+)\/\[id\]/)?.[1];
  return segment ? route.replace('[id]', await getSampleId(segment)) : route;
}
