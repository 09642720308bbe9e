export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`, and rejects otherwise. */
  sendMail(mail: Mail): Promise<void>;
}
