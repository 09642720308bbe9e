import type { MailFailure } from '@fti/domain/rows/purchasing';
import type { MailProblem } from '@fti/domain/wire/server-status';
import { MailError } from './mailer';

/** What nodemailer adds to an error. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** The reply code, and the enhanced status code if one follows, such as "550 5.1.1". */
const STATUS_PATTERN = /^\d{3}([ -]\d\.\d+\.\d+)?/;
/** The enhanced status codes for a bad sender address and an exceeded quota. They can follow any command. */
const SENDER_STATUS_PATTERN = /^\d{3}[ -]5\.(1\.[78]|4\.5)\b/;
/** After RCPT TO, a policy status means that the server does not relay for this sender. */
const POLICY_STATUS_PATTERN = /^\d{3}[ -]5\.7\./;
/** nodemailer reports a failed handshake as a socket error, with Node's message. */
const HANDSHAKE_MESSAGE_PATTERN = /certificate|SSL routines/i;
const AUTHENTICATION_REQUIRED_CODE = 530;

const TLS_ADVICE =
  'Check that the host in SMTP_URL offers STARTTLS (or use smtps://), with a certificate that Node trusts';

function identifyProblem({
  code,
  command,
  message,
  response = '',
  responseCode = 0,
}: SmtpError): MailProblem {
  if (code === 'ETLS' || (code === 'ESOCKET' && HANDSHAKE_MESSAGE_PATTERN.test(message))) return 'tls';
  if (code === 'EAUTH' || responseCode === AUTHENTICATION_REQUIRED_CODE) return 'login';
  if (responseCode < 500) return 'connection';
  if (command === 'MAIL FROM' || SENDER_STATUS_PATTERN.test(response)) return 'sender';
  if (command === 'RCPT TO') return POLICY_STATUS_PATTERN.test(response) ? 'sender' : 'recipient';
  return code === 'EMESSAGE' ? 'content' : 'connection';
}

/** Whatever only the operator can correct counts as an outage, and is retried. */
function classifyFailure(error: SmtpError, isContentSent: boolean): MailFailure {
  // The server may have accepted the mail, so a retry could deliver it twice.
  if (isContentSent && (error.responseCode ?? 0) < 400) return 'unconfirmed';
  return ['recipient', 'content'].includes(identifyProblem(error)) ? 'refused' : 'unreachable';
}

/** Keeps only the codes of an error whose text can quote an address or the mail's content. */
function describeFailure({ code, command, response, message }: SmtpError): string {
  if (response === undefined && code !== 'EENVELOPE' && code !== 'EMESSAGE') return message;
  return `SMTP ${command} failed with ${code}, status ${response?.match(STATUS_PATTERN)?.[0] ?? 'unknown'}`;
}

/** The result has no `cause`, because the logger prints that too. */
export function toMailError(error: SmtpError, isContentSent: boolean): MailError {
  const problem = identifyProblem(error);
  const message = problem === 'tls' ? `${describeFailure(error)}. ${TLS_ADVICE}` : describeFailure(error);
  return new MailError(classifyFailure(error, isContentSent), problem, message);
}
