import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's own, so it repeats the features that call out or disturb tests.
const DISABLED_FEATURES = [
  ...[
    'AimEnabled',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
  ...[
    'AvoidCorsURLLoaderRestartOnRedirect',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
  ],
  ...['HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'PaintHolding'],
  // Each of these starts a renderer that no test uses, for every new browser context.
  ...[
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxPopup',
    'InitialWebUI',
    'PreloadTopChromeWebUI',
    'WebUIReloadButton',
  ],
  'SpareRendererForSitePerProcess',
];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** With `cameraFile`, the browser's camera plays that MJPEG file. */
export function buildLaunchOptions(cameraFile) {
  const cameraArguments = cameraFile
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`]
    : [];
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // Blocks every other host, by name or by address. Playwright's routing would also disable the cache.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...cameraArguments,
    ],
  };
}
