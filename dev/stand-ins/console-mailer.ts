import type { Mailer } from '@fti/server/infrastructure/mail/mailer';

/** Prints each mail in the terminal instead of sending it. */
export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text, attachments = [] }) {
    const attachmentLines = attachments.map(({ filename }) => `Attachment: ${filename}\n`).join('');
    console.log(`\n--- Mail to ${to} ---\nSubject: ${subject}\n${attachmentLines}\n${text}\n---\n`);
  },
};
