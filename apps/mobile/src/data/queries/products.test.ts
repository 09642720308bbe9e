import { RowStore } from '@fti/domain/rows/row-store';
import { expect, test } from 'vitest';
import { listSuggestedProducts } from './products';

test('a group keeps its heading when its first product is on two shelves', () => {
  const snapshot = Object.assign(new RowStore(), { actor: { memberId: 'member' } });
  const product = { id: 'elbow', name: 'Elbow' };
  snapshot.putRow('products', product);
  snapshot.putRow('locations', { id: 'van', name: 'Van 1' });
  snapshot.putRow('bins', { id: 'first', location_id: 'van', product_id: product.id });
  snapshot.putRow('bins', { id: 'second', location_id: 'van', product_id: product.id });

  expect(listSuggestedProducts(snapshot, 'van')).toEqual([{ product, heading: 'Stocked in Van 1' }]);
});
