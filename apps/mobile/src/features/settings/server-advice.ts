import { createLookup } from '@fti/domain/primitives/lookup';
import type { JobKind, MailProblem } from '@fti/domain/wire/server-status';

const RETRY_NOTE = 'Waiting emails then go out by themselves.';

export const getMailAdvice = createLookup<MailProblem, string>(
  {
    connection: `The mail server is down or busy. Ask whoever runs your server to check it, and the SMTP_URL setting. ${RETRY_NOTE}`,
    tls: `The mail server offers no trusted, encrypted connection. Ask whoever runs your server to check its certificate, and the SMTP_URL setting. ${RETRY_NOTE}`,
    login: `The mail server refuses the sign-in. Ask whoever runs your server to check the user and password in the SMTP_URL setting. ${RETRY_NOTE}`,
    sender: `The mail server refuses to send for you. Ask whoever runs your server to check the MAIL_FROM setting and the account's sending limit. ${RETRY_NOTE}`,
    recipient:
      'The mail server refused an address. Check the invitations in Members, and any purchase order marked "Email refused".',
    content:
      'The mail server refused an email, perhaps as spam or as too large. Ask whoever runs your server to check its log.',
  },
  'Ask whoever runs your server to check its log.',
);

export const getJobLabel = createLookup<JobKind, string>(
  {
    scores: 'scores',
    receipts: 'reading receipts',
    mail: 'email',
    imports: 'imports',
    restock: 'restock proposals',
  },
  'other work',
);
