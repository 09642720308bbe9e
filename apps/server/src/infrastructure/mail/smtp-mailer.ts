import Joi from 'joi';
import { createTransport } from 'nodemailer';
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

/** Sends through the server in `SMTP_URL`, from `MAIL_FROM`. */
export function createSmtpMailer(environment: NodeJS.ProcessEnv): Mailer {
  const settings = parseSettings(settingsSchema, environment);
  const transport = createTransport({ url: settings.SMTP_URL, ...TIMEOUTS_MS }, { from: settings.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail).catch((error: SmtpError) => {
        throw toMailError(error);
      });
    },
  };
}
