import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { MOBILE_DIRECTORY, runExpo } from './expo-cli';

const outputDirectory = join(MOBILE_DIRECTORY, 'dist');

await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);

// The service worker caches the whole build, so the app opens with no network.
const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  // The default skips node_modules, under which Expo exports the fonts and the barcode decoder.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: join(outputDirectory, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
