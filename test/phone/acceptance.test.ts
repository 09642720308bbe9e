import { expect, test } from '@jest/globals';
import { issuePart, signIn } from './support/actions';
import { organization } from './support/fixtures';
import { findButton, press, waitUntil } from './support/screen';

test('acceptance 2: an issue lowers the bin and records its property', async () => {
  await organization.createBin({ quantity: 5 });
  await signIn(organization.technician);

  await issuePart('PEX elbow', 2);
  await press(/^Van 1/);

  expect(await findButton(/PEX elbow/)).toHaveTextContent(/3\s*each/);
  await waitUntil(async () =>
    expect(await organization.findRows('movements', { type: 'issue' })).toMatchObject([
      { qty_delta: -2, property_id: organization.propertyId },
    ]),
  );
});
