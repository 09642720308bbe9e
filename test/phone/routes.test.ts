import { beforeAll, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../support/test-member';
import { display } from './native/display';
import { documentPicker } from './native/document-picker';
import { linking } from './native/linking';
import { openRoute, signIn } from './support/actions';
import { launchApp, requireFromApp } from './support/app-process';
import { server } from './support/fixtures';
import { PLATFORM } from './support/native-registry';
import { assertTextPlacement, findButton, findHeading, listTexts, press, waitUntil } from './support/screen';

const IMPORT_ROUTE = '/imports/[id]';
/** It redirects a manager to Orders. */
const RESTOCK_ROUTE = '/restock';
const BROWSER_ONLY_ROUTE = '/get-app';
const FAILURE_TITLES = ['Something went wrong', 'Not available'];
/** Only the iPad turns to landscape, where the app has its sidebar and tables. */
const WINDOW_SIZES = [
  { width: 390, height: 844 },
  ...(PLATFORM === 'ios' ? [{ width: 1366, height: 1024 }] : []),
];

let demo;
let routes;

beforeAll(async () => {
  demo = await host.importSource('dev/demo/company.ts');
  routes = await host.importSource('test/acceptance/support/screen-addresses.ts');
  const { seedDemo } = await host.importSource('dev/demo/seed-demo.ts');
  await seedDemo(server.services, TEST_PASSWORD);
});

function getCurrentPath() {
  return requireFromApp('expo-router/build/global-state/store').store.getRouteInfo().pathname;
}

/** Waits until the screen at `href` has loaded, and returns whether it shows its content. */
async function waitForScreen(href) {
  await waitUntil(() => expect(getCurrentPath()).toBe(href.split('?')[0]));
  await findHeading(/./);
  await waitUntil(() => expect(screen.UNSAFE_root.findAllByType('ActivityIndicator').length).toBe(0));
  assertTextPlacement();
  return !listTexts().some((text) => FAILURE_TITLES.includes(text));
}

/** Opens each route from the first screen, and returns those that fail to show their content. */
async function listFailingRoutes(routePatterns) {
  const { router } = requireFromApp('expo-router');
  const failingRoutes = [];
  for (const route of routePatterns) {
    const href = await routes.resolveRoute(server, route);
    router.navigate(href);
    if (!(await waitForScreen(href))) failingRoutes.push(route);
    if (router.canDismiss()) router.dismissAll();
  }
  return failingRoutes;
}

test('every signed-out route renders', async () => {
  launchApp();
  await findButton('Sign in');

  const phoneRoutes = routes.SIGNED_OUT_ROUTES.filter((route) => route !== BROWSER_ONLY_ROUTE);
  expect(await listFailingRoutes(phoneRoutes)).toEqual([]);
});

test.each([BROWSER_ONLY_ROUTE, '/no-such-page'])(
  'a link to %s while signed out leads to Sign in',
  async (path) => {
    linking.initialUrl = `fieldinventory:/${path}`;

    launchApp();

    expect(await findHeading('Sign in')).toBeOnTheScreen();
  },
);

test("a technician's routes render", async () => {
  await signIn(demo.DEMO_TECHNICIAN);

  expect(await listFailingRoutes(routes.TECHNICIAN_ROUTES)).toEqual([]);
});

test.each(WINDOW_SIZES)('every signed-in route renders for a manager at $width × $height', async (size) => {
  Object.assign(display, size);
  documentPicker.selection = { name: 'parts.csv', bytes: Buffer.from('SKU,Name\nCU-1,Copper tee\n') };
  const managerRoutes = routes.SIGNED_IN_ROUTES.filter(
    (route) => ![IMPORT_ROUTE, RESTOCK_ROUTE].includes(route),
  );
  await signIn(demo.DEMO_MANAGER);

  expect(await listFailingRoutes(managerRoutes)).toEqual([]);
  openRoute('/import');
  await press('Choose a file');
  await findButton(/^Import \d/);
  expect(await waitForScreen(getCurrentPath())).toBe(true);
});

test('an unknown route offers the way home', async () => {
  await signIn(demo.DEMO_TECHNICIAN);

  openRoute('/no-such-page');
  await press('Go to Home');

  expect(await findButton('Scan Receipt')).toBeOnTheScreen();
});
