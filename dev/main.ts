import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '@fti/domain/primitives/time';
import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';
import { migrateDatabase } from '@fti/server/infrastructure/db/migrate';
import { runEntryPoint } from '@fti/server/infrastructure/runtime/startup-error';
import { startServer } from '@fti/server/server';
import { spawnExpo } from '../scripts/expo-cli';
import { readDevConfig } from './config';
import { createDatabaseIfMissing } from './databases';
import { DEMO_CLERK, DEMO_MANAGER, DEMO_TECHNICIAN, NEW_ADMIN, UNLINKED_EMAIL } from './demo/company';
import { scheduleDemoJobs } from './demo/schedule-jobs';
import { seedDemo } from './demo/seed-demo';
import { consoleMailer } from './stand-ins/console-mailer';

const POLL_INTERVAL_MS = 300;
const SCHEDULE_INTERVAL_MS = 60 * 60_000;

const demoPassword = process.env.DEMO_PASSWORD ?? 'demo-password';

function printInstructions(appUrl: string, hasDemo: boolean): void {
  console.log(`\nApp: ${appUrl}\n`);
  if (!hasDemo) {
    console.log('This database holds a real organization, so the demo was not added.');
    return;
  }
  console.log(`Accounts (password: ${demoPassword})
  ${DEMO_TECHNICIAN.email}       technician
  ${DEMO_CLERK.email}      technician of the warehouse
  ${DEMO_MANAGER.email}    manager and admin
  ${NEW_ADMIN.email}  admin of an empty organization
  ${UNLINKED_EMAIL}   not in any organization
`);
}

function isAppResponding(appUrl: string): Promise<boolean> {
  return fetch(appUrl).then(
    (response) => response.ok,
    () => false,
  );
}

await runEntryPoint(async () => {
  const config = readDevConfig(process.env);
  const receiptReader = createOcrReader();
  const options = { config, clock: systemClock, mailer: consoleMailer, receiptReader };
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  console.log('Preparing the demo company and the app...');
  const hasDemo = await seedDemo(options, demoPassword);
  const server = await startServer(options);
  const scheduleJobs = (): void => void scheduleDemoJobs(server.services.database).catch(console.error);
  if (hasDemo) setInterval(scheduleJobs, SCHEDULE_INTERVAL_MS).unref();

  const isLoopback = ['localhost', '127.0.0.1'].includes(config.host);
  const expo = spawnExpo(
    ['start', '--dev-client', isLoopback ? '--localhost' : '--lan', '--port', String(config.appPort)],
    { EXPO_PUBLIC_SERVER_URL: config.apiUrl },
    ['ignore', 'ignore', 'inherit'],
  );
  const expoExit = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

  const isExpoRunning = (): boolean => expo.exitCode === null && !expo.killed;
  while (isExpoRunning() && !(await isAppResponding(config.publicUrl))) await sleep(POLL_INTERVAL_MS);
  if (isExpoRunning()) printInstructions(config.publicUrl, hasDemo);
  else if (!expo.killed)
    console.error(`The app did not start on port ${config.appPort}. Set PORT to use another pair of ports.`);

  await expoExit;
  await server.stop();
  await receiptReader.close();
  process.exitCode = expo.killed ? 0 : 1;
});
