import type { MailFailure } from '@fti/domain/rows/purchasing';
import type { MailProblem } from '@fti/domain/wire/server-status';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

/** `message` is logged and stored, so it holds no address and nothing of the mail's content. */
export class MailError extends Error {
  constructor(
    readonly failure: MailFailure,
    readonly problem: MailProblem,
    message: string,
  ) {
    super(message);
  }
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`, and rejects with a `MailError` otherwise. */
  sendMail(mail: Mail): Promise<void>;
}
