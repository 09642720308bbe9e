import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/primitives/time';
import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';
import { createSmtpMailer } from './src/infrastructure/mail/smtp-mailer';
import { readConfig } from './src/infrastructure/runtime/config';
import { runEntryPoint, StartupError } from './src/infrastructure/runtime/startup-error';
import { startServer } from './src/server';

/** Browsers give the camera, service workers and Web Locks only to secure origins. */
function requireSecureOrigin(publicUrl: string): void {
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol !== 'https:' && !['localhost', '127.0.0.1', '[::1]'].includes(hostname)) {
    throw new StartupError(
      'Invalid settings: "PUBLIC_URL" must be an https address, unless its host is localhost.',
    );
  }
}

await runEntryPoint(async () => {
  const config = {
    ...readConfig(process.env),
    // scripts/build-server.ts copies both directories beside the compiled entry point.
    migrationsDirectory: fileURLToPath(new URL('migrations', import.meta.url)),
    webDirectory: fileURLToPath(new URL('web', import.meta.url)),
  };
  requireSecureOrigin(config.publicUrl);
  const receiptReader = createOcrReader();
  const server = await startServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(process.env),
    receiptReader,
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.stop().finally(() => receiptReader.close()));
});
