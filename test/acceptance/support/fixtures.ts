import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test as baseTest } from '@playwright/test';
import { buildLaunchOptions } from '../../support/chromium';
import { createTestOrganization } from '../../support/test-organization';
import { startTestServer } from '../../support/test-server';
import { FakeCamera } from './fake-camera';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
export const PHONE_VIEWPORTS = [SMALL_PHONE_VIEWPORT, { width: 390, height: 844 }];
export const DESK_VIEWPORT = { width: 1440, height: 900 };

/** Fails the test on a page error, a policy violation or a request that leaves loopback. */
async function provideGuardedContext(context, provide) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && problems.push(message.text()),
  );
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') problems.push(`Request to ${request.url()}`);
  });
  await provide(context);
  expect(problems).toEqual([]);
}

async function provideDeskPage(browser, provide) {
  const context = await browser.newContext({ viewport: DESK_VIEWPORT });
  await provideGuardedContext(context, async () => provide(await context.newPage()));
  await context.close();
}

/** Each worker has a real server that serves the web build. Each test has an organization of its own. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ config: { webDirectory: WEB_DIRECTORY } });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  camera: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'inventory-camera-'));
      const camera = new FakeCamera(join(directory, 'camera.mjpeg'));
      await camera.showImage({ create: { width: 16, height: 16, channels: 3, background: 'grey' } });
      await provide(camera);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ camera }, provide) => provide(buildLaunchOptions(camera.file)), { scope: 'worker' }],
  permissions: ({}, provide) => provide(['camera']),
  baseURL: ({ server }, provide) => provide(server.url),
  context: ({ context }, provide) => provideGuardedContext(context, provide),
  organization: async ({ server }, provide) => provide(await createTestOrganization(server)),

  /** Further browsers, at desk size. */
  deskPage: ({ browser }, provide) => provideDeskPage(browser, provide),
  secondDeskPage: ({ browser }, provide) => provideDeskPage(browser, provide),
});
