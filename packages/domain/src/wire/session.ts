import type { Timestamp } from '../primitives/time';
import type { Member } from '../rows/organization';

export const NO_ORGANIZATION_MESSAGE = 'Your account is not linked to an organization';

/** How long a sign-in lasts after the last contact with the server. */
export const SIGN_IN_LIFETIME = { days: 14 } as const;

export const PASSWORD_RESET_LIFETIME = { minutes: 60 } as const;

export interface SignInRequest {
  email: string;
  password: string;
  /** `cookie`, the default, keeps the sign-in token out of reach of page scripts. Phones ask for `body`. */
  token_delivery?: 'cookie' | 'body';
}

/** Accepts an invitation or resets a password. Either sets `password` and signs the user in. */
export interface CodeSignInRequest extends SignInRequest {
  code: string;
}

export const CODE_SIGN_IN_PATHS = {
  invitation: '/api/invitations/accept',
  passwordReset: '/api/password-resets/confirm',
} as const;
export type CodeKind = keyof typeof CODE_SIGN_IN_PATHS;

export interface SessionResponse {
  /** The short-lived JWT for the Authorization header. */
  token: string;
  sign_in_token?: string;
  expires_at: Timestamp;
  email: string;
  member: Member;
}

/** The body of every 4xx and 5xx response. `message` is worded for the user. */
/** The `code` for a path or query string that fails its schema. The `message` then names the parameter. */
export const INVALID_LINK_CODE = 'invalid_link';

export interface ErrorResponse {
  code: string;
  message: string;
}
