import { expect, test } from 'vitest';
import { normalizeCode, validateEmail, validateNewPassword } from './credentials';

test.for([" Pat.O'Neil+van@Example.com ", 'josé@fontanería.es'])('%j is an email', (email) => {
  expect(validateEmail(email)).toBeUndefined();
});

test.for([
  '',
  'pat',
  'pat@example',
  'pat@example.com, sam@example.com',
  'Pat <pat@example.com>',
  'pat@example.com\r\nBcc: sam@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is not an email', (email) => {
  expect(validateEmail(email)).toBe('Enter an email like name@company.com');
});

test.for([
  ['twelve chars', undefined],
  ['eleven char', 'Use at least 12 characters'],
  ['🔧🚐🔩🚰🔥🧰', 'Use at least 12 characters'],
  ['abcde'.repeat(26), 'Use at most 128 characters'],
  ['123412341234', 'Use at least 5 different characters'],
  ['Pat@Example.com', "Don't use your email as your password"],
])('the password %j gives %j', ([password, expectedMessage]) => {
  expect(validateNewPassword(password, 'pat@example.com')).toBe(expectedMessage);
});

test('a typed code ignores case, separators and look-alike letters', () => {
  expect(normalizeCode(' ab3Ol – i7xyz ')).toBe('AB30117XYZ');
});
