import { expect, test } from 'vitest';
import { normalizeShelfCode, parseOptionalShelfCode } from './shelf-code';

test.for([
  ['a1', 'A1'],
  [' top   rack ', 'TOP RACK'],
  ['tür', 'TÜR'],
  ['MAIN', 'Main'],
])('%j is stored as %j', ([text, expectedCode]) => {
  expect(normalizeShelfCode(text)).toBe(expectedCode);
});

test.for([undefined, null, ' '])('%j names no shelf', (text) => {
  expect(parseOptionalShelfCode(text)).toBeNull();
});
