import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/time';
import { createOcrReader, type OcrReader } from '@fti/receipt-ocr/ocr-reader';
import { readConfig } from '@fti/server/config';
import { migrateDatabase } from '@fti/server/db/migrate';
import { startServer } from '@fti/server/server';
import type { ServerOptions } from '@fti/server/services';
import { runEntryPoint } from '@fti/server/startup-error';
import { spawnExpo } from '../scripts/expo-cli';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { DEMO_MANAGER, DEMO_TECHNICIAN, NEW_ADMIN, UNLINKED_EMAIL } from './demo/company';
import { seedDemo } from './demo/seed-demo';
import { consoleMailer } from './stand-ins/console-mailer';

const POLL_INTERVAL_MS = 300;

const host = process.env.HOST ?? 'localhost';
const serverPort = Number(process.env.PORT ?? 3000);
const appPort = serverPort + 1;
const appUrl = `http://${host}:${appPort}`;
const demoPassword = process.env.DEMO_PASSWORD ?? 'demo-password';

function buildServerOptions(receiptReader: OcrReader): ServerOptions {
  const config = readConfig({
    // Sign-ins outlive a restart without a fixed secret: the app renews its JWT from the sign-in token.
    JWT_SECRET: randomBytes(32).toString('hex'),
    DATA_DIR: fileURLToPath(new URL('../.data', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    PUBLIC_URL: appUrl,
    HOST: host,
  });
  return { config, clock: systemClock, mailer: consoleMailer, receiptReader };
}

function printInstructions(hasDemo: boolean): void {
  console.log(`\nApp: ${appUrl}\n`);
  if (!hasDemo) {
    console.log('This database holds a real organization, so the demo was not added.');
    return;
  }
  console.log(`Accounts (password: ${demoPassword})
  ${DEMO_TECHNICIAN.email}       technician
  ${DEMO_MANAGER.email}    manager and admin
  ${NEW_ADMIN.email}  admin of an empty organization
  ${UNLINKED_EMAIL}   not in any organization
`);
}

function isAppResponding(): Promise<boolean> {
  return fetch(appUrl).then(
    (response) => response.ok,
    () => false,
  );
}

await runEntryPoint(async () => {
  const receiptReader = createOcrReader();
  const options = buildServerOptions(receiptReader);
  await createDatabaseIfMissing(options.config.databaseUrl);
  await migrateDatabase(options.config.databaseUrl);
  console.log('Preparing the demo company and the app...');
  const hasDemo = await seedDemo(options, demoPassword);
  const server = await startServer(options);

  const isLoopback = ['localhost', '127.0.0.1'].includes(host);
  const expo = spawnExpo(
    ['start', '--dev-client', isLoopback ? '--localhost' : '--lan', '--port', String(appPort)],
    { EXPO_PUBLIC_SERVER_URL: `http://${host}:${serverPort}` },
    ['ignore', 'ignore', 'inherit'],
  );
  const expoExit = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

  const isExpoRunning = (): boolean => expo.exitCode === null && !expo.killed;
  while (isExpoRunning() && !(await isAppResponding())) await sleep(POLL_INTERVAL_MS);
  if (isExpoRunning()) printInstructions(hasDemo);
  else if (!expo.killed)
    console.error(`The app did not start on port ${appPort}. Set PORT to use another pair of ports.`);

  await expoExit;
  await server.stop();
  await receiptReader.close();
  process.exitCode = expo.killed ? 0 : 1;
});
