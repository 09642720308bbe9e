import { createHash, randomInt } from 'node:crypto';
import type { MailedCode } from '@fti/domain/accounts/code-link';
import { CODE_ALPHABET, CODE_LENGTH, normalizeCode, normalizeEmail } from '@fti/domain/accounts/credentials';
import argon2 from 'argon2';
import { HttpError } from '../../infrastructure/http/http-error';
import { HASH_OPTIONS } from './passwords';

export type CodeTable = 'invitations' | 'password_resets';

/** Returns 50 random bits, formatted like "7K2QD-M9XWA". */
export function generateCode(): string {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

/** A code is too short for a fast hash. The salt derives from the email, so that the hash can be looked up. */
export async function hashCode({ email, code }: MailedCode): Promise<string> {
  const salt = createHash('sha256').update(normalizeEmail(email)).digest();
  const hash = await argon2.hash(normalizeCode(code), { ...HASH_OPTIONS, salt, raw: true });
  return hash.toString('hex');
}

export function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'That code is wrong, used or expired');
}
