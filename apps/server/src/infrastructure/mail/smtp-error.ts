import type { MailFailure } from '@fti/domain/rows/purchasing';
import { MailError } from './mailer';

/** What nodemailer adds to an error. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  syscall?: string;
  timeoutType?: string;
}

/** The reply code, and the enhanced status code if one follows, such as "550 5.1.1". */
const STATUS_PATTERN = /^\d{3}([ -]\d\.\d+\.\d+)?/;

/** Whether an open connection timed out, closed or was reset with no reply. nodemailer omits at which step. */
function isReplyLost({ code, responseCode, syscall, timeoutType }: SmtpError): boolean {
  if (timeoutType === 'SOCKET_TIMEOUT' || syscall === 'read') return true;
  return code === 'ECONNECTION' && responseCode === undefined;
}

function isEnvelopeOrMessageError({ code }: SmtpError): boolean {
  return code === 'EENVELOPE' || code === 'EMESSAGE';
}

/** A refused login counts as an outage, since no manager can correct it. */
function classifyFailure(error: SmtpError): MailFailure {
  // The server may have accepted the mail, so a retry could deliver it twice.
  if (isReplyLost(error)) return 'unconfirmed';
  const isPermanent = (error.responseCode ?? 0) >= 500;
  return isEnvelopeOrMessageError(error) && isPermanent ? 'refused' : 'unreachable';
}

/** Keeps only the codes of an error whose text can quote an address or the mail's content. */
function describeFailure(error: SmtpError): string {
  const { code, command, response, message } = error;
  if (response === undefined && !isEnvelopeOrMessageError(error)) return message;
  return `SMTP ${command} failed with ${code}, status ${response?.match(STATUS_PATTERN)?.[0] ?? 'unknown'}`;
}

/** The result has no `cause`, because the logger prints that too. */
export function toMailError(error: SmtpError): MailError {
  return new MailError(classifyFailure(error), describeFailure(error));
}
