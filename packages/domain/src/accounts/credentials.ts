// The rules of emails, passwords and codes, for the app's forms and the server. A validator returns a message
// for the user, or undefined.

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;
const MIN_DISTINCT_PASSWORD_CHARACTERS = 5;

/** Crockford's base 32, which has no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 10;

// Excludes commas, quotes, brackets and spaces, with which a mail header would name other recipients.
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function validateEmail(text: string): string | undefined {
  const email = normalizeEmail(text);
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? undefined : 'Enter an email like name@company.com';
}

export function validateNewPassword(password: string, email: string): string | undefined {
  const characters = Array.from(password);
  if (characters.length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  if (password.length > MAX_PASSWORD_LENGTH) return `Use at most ${MAX_PASSWORD_LENGTH} characters`;
  if (new Set(characters).size < MIN_DISTINCT_PASSWORD_CHARACTERS)
    return `Use at least ${MIN_DISTINCT_PASSWORD_CHARACTERS} different characters`;
  if (normalizeEmail(password) === normalizeEmail(email)) return "Don't use your email as your password";
  return undefined;
}

/** Ignores case, spaces and dashes, and reads the letters that resemble 0 and 1 as those digits. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function validateCode(text: string): string | undefined {
  const isComplete = normalizeCode(text).length === CODE_LENGTH;
  return isComplete ? undefined : `Enter the ${CODE_LENGTH}-character code from the email`;
}
