import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/time';
import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';
import { readConfig } from './src/config';
import { createSmtpMailer } from './src/mail/smtp-mailer';
import { startServer } from './src/server';
import { runEntryPoint, StartupError } from './src/startup-error';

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
    webDirectory: fileURLToPath(new URL('../mobile/dist', import.meta.url)),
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
