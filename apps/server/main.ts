import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/time';
import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';
import { readConfig } from './src/config';
import { createSmtpMailer } from './src/mail/smtp-mailer';
import { startServer } from './src/server';
import { runEntryPoint } from './src/startup-error';

await runEntryPoint(async () => {
  const config = {
    ...readConfig(process.env),
    webDirectory: fileURLToPath(new URL('../mobile/dist', import.meta.url)),
  };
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
