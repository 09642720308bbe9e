import { expect, test } from 'vitest';
import { findPurchaseDate } from './purchase-date';

test.for([
  '03/14/27 02:31 PM',
  '0456 00012 34567 3/14/2027',
  'DATE:03-14-2714:31',
  '14.03.2027',
  '2027-03-14T14:31',
  'Mar 14, 2027',
  '14 March 2027',
])('"%s" is 2027-03-14', (text) => {
  expect(findPurchaseDate([text])).toBe('2027-03-14');
});

test.for(['1-1/2 PVC TEE', '3/4X1/2X3/4 TEE', '555-12-34-56', '45/67/89', 'POLICY EXPIRES ON 06/12/2027'])(
  '"%s" has no purchase date',
  (text) => {
    expect(findPurchaseDate([text])).toBeUndefined();
  },
);
