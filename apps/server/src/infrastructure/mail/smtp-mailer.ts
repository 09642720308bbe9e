import { isIPv4 } from 'node:net';
import Joi from 'joi';
import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { parseSettings } from '../runtime/config';
import type { Mailer } from './mailer';
import { toMailError, type SmtpError } from './smtp-error';

// With nodemailer's defaults, an unresponsive server would occupy a worker slot for up to 10 minutes.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 60_000 };

const settingsSchema = Joi.object<{ SMTP_URL: string; MAIL_FROM: string }>({
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string().pattern(/\S@\S/).message('{{#label}} must hold an email address').required(),
});

function isLoopback(host: string): boolean {
  return ['localhost', '::1'].includes(host.toLowerCase()) || (isIPv4(host) && host.startsWith('127.'));
}

/** Unless TLS is required, nodemailer logs in unencrypted to a server that does not offer STARTTLS. */
export function isTlsRequired(smtpUrl: string): boolean {
  const { auth, host = '' } = parseConnectionUrl(smtpUrl);
  return auth !== undefined && !isLoopback(host);
}

/** Sends through the server in `SMTP_URL`, from `MAIL_FROM`. `socketOptions` changes how it connects. */
export function createSmtpMailer(
  environment: NodeJS.ProcessEnv,
  socketOptions: Pick<SMTPTransportOptions, 'getSocket' | 'tls'> = {},
): Mailer {
  const settings = parseSettings(settingsSchema, environment);
  const options = {
    url: settings.SMTP_URL,
    requireTLS: isTlsRequired(settings.SMTP_URL),
    ...TIMEOUTS_MS,
    ...socketOptions,
  };
  return {
    async sendMail(mail) {
      const transport = createTransport(options, { from: settings.MAIL_FROM });
      // An error does not say at which step a connection was lost. The content is read only once DATA is accepted.
      let isContentSent = false;
      transport.use('stream', ({ message }, done) => {
        message.processFunc((content) => content.once('end', () => (isContentSent = true)));
        done();
      });
      try {
        await transport.sendMail(mail);
      } catch (error) {
        throw toMailError(error as SmtpError, isContentSent);
      } finally {
        transport.close();
      }
    },
  };
}
