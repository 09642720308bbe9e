import { expect, test } from 'vitest';
import { deriveCodeAliasId, deriveNewProductId, deriveWordingAliasId } from './line-identity';

const VENDOR = 'The Home Depot, Inc. #0456';
const DESCRIPTION = '1/2" PEX Elbow';

test('the derived ids equal those that released versions have stored', () => {
  expect(deriveCodeAliasId(VENDOR, '1001-IO')).toBe('1feadda1-8047-5ca6-8cc0-26e7653634d8');
  expect(deriveWordingAliasId(VENDOR, DESCRIPTION)).toBe('b7cbc4e0-46c1-5d80-bc62-a3c1265c1ad3');
  expect(deriveNewProductId(VENDOR, { description: DESCRIPTION })).toBe(
    'f4106fdd-773c-56a3-bbc8-948c2aba3f50',
  );
});
