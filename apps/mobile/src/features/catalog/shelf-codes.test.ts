import { expect, test } from 'vitest';
import { resolveShelfCode } from './shelf-codes';

test('a code that differs only in case resolves to the existing shelf', () => {
  expect(resolveShelfCode(' a1 ', [{ code: 'A1' }])).toBe('A1');
});

test('an exact match takes precedence over a match in another case', () => {
  expect(resolveShelfCode('a1', [{ code: 'A1' }, { code: 'a1' }])).toBe('a1');
});

test('a new code keeps its case', () => {
  expect(resolveShelfCode('Door', [{ code: 'A1' }])).toBe('Door');
});
