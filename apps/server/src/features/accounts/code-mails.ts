import { buildCodeLink, type CodePagePath, type MailedCode } from '@fti/domain/accounts/code-link';
import { toSingleLine } from '@fti/domain/accounts/members';
import { INVITATION_LIFETIME } from '@fti/domain/wire/members';
import { PASSWORD_RESET_LIFETIME } from '@fti/domain/wire/session';
import type { Mail } from '../../infrastructure/mail/mailer';
import type { ServerConfig } from '../../infrastructure/runtime/config';

type ServerUrls = Pick<ServerConfig, 'publicUrl' | 'apiUrl'>;

/** `buttonLabels` is the path through the phone app to the screen at `path`. */
function buildInstructions(
  urls: ServerUrls,
  path: CodePagePath,
  buttonLabels: string[],
  mailedCode: MailedCode,
): string {
  return `Open this link to choose your password. On a phone, it leads on to the app:

${buildCodeLink(urls.publicUrl, path, mailedCode)}

Or, in the phone app, tap ${buttonLabels.map((label) => `"${label}"`).join(', then ')}, and enter:

  Server address: ${urls.apiUrl}
  Email: ${mailedCode.email}
  Code: ${mailedCode.code}`;
}

export function buildInvitationMail(
  urls: ServerUrls,
  mailedCode: MailedCode,
  names: { display_name: string; organization_name: string },
): Mail {
  const organizationName = toSingleLine(names.organization_name);
  return {
    to: mailedCode.email,
    subject: `Join ${organizationName} on Field Technician Inventory`,
    text: `Hello ${names.display_name},

You are invited to join ${organizationName} on Field Technician Inventory.
${buildInstructions(urls, '/accept-invitation', ['I have an invitation'], mailedCode)}

The code works once, within ${INVITATION_LIFETIME.days} days. Don't share it with anyone.
If you did not expect this invitation, ignore it and nothing changes.
`,
  };
}

export function buildPasswordResetMail(urls: ServerUrls, mailedCode: MailedCode): Mail {
  return {
    to: mailedCode.email,
    subject: 'Reset your Field Technician Inventory password',
    text: `Someone asked to reset your Field Technician Inventory password.
${buildInstructions(urls, '/reset-password', ['Forgot password?', 'I already have a code'], mailedCode)}

The code works once, within ${PASSWORD_RESET_LIFETIME.minutes} minutes, and replaces any earlier one. Don't share it with anyone.
If it wasn't you, ignore this email and your password stays the same.
`,
  };
}
