import { describe, expect, test } from 'vitest';
import { addDuration } from '../primitives/time';
import { RowStore } from '../rows/row-store';
import { listBinsToCount } from './count-today';
import { filterIdleBins } from './idle-stock';
import { suggestLevels } from './suggest-levels';

const NOW = '2027-03-10T18:00:00.000Z';
const getDaysAgo = (days) => addDuration(NOW, { days: -days });

describe('suggested levels', () => {
  test('cover the busiest week, plus two average weeks', () => {
    expect(suggestLevels({ min_level: 2 }, [6, 1, 3], 5)).toMatchObject({ min_level: 6, max_level: 10 });
  });

  test.for([
    ['under four weeks of history', 2, [6, 3], 3],
    ['usage in a single week', 2, [20], 8],
    ['a minimum that is nearly right', 10, [11, 4], 8],
  ])('are withheld for %s', ([, min_level, weeklyQuantities, weekCount]) => {
    expect(suggestLevels({ min_level }, weeklyQuantities, weekCount)).toBeUndefined();
  });
});

test('stock is idle from 90 days without a movement, unless the bin is empty', () => {
  const bins = [
    [1, 89],
    [1, 90],
    [0, 200],
  ].map(([quantity, days]) => ({ quantity, last_movement_at: getDaysAgo(days) }));

  expect(filterIdleBins(bins, NOW)).toEqual([bins[1]]);
});

describe('the bins to count today', () => {
  function listIds(bins) {
    const rows = new RowStore();
    rows.putRow('products', { id: 'product', unit_cost: 2 });
    const defaults = {
      location_id: 'van',
      product_id: 'product',
      quantity: 5,
      min_level: 0,
      last_movement_at: getDaysAgo(40),
      last_counted_at: getDaysAgo(20),
    };
    for (const bin of bins) rows.putRow('bins', { ...defaults, ...bin });
    return listBinsToCount(rows, 'van', new Date(NOW), 'America/Chicago').map((bin) => bin.id);
  }

  test.for([
    ['more value', { quantity: 50 }],
    ['a recent movement', { last_movement_at: getDaysAgo(1) }],
    ['an older count', { last_counted_at: getDaysAgo(60) }],
  ])('rank a bin with %s first', ([, fields]) => {
    expect(listIds([{ id: 'a' }, { id: 'b', ...fields }])).toEqual(['b', 'a']);
  });

  test('omit a bin that was counted under five days ago', () => {
    expect(listIds([{ id: 'a' }, { id: 'b', last_counted_at: getDaysAgo(4) }])).toEqual(['a']);
  });

  test('are five, less those already counted today', () => {
    const bins = Array.from('abcdefghij', (id, index) => ({
      id,
      last_counted_at: getDaysAgo(index < 2 ? 0 : 20),
    }));

    expect(listIds(bins)).toEqual(['c', 'd', 'e']);
  });
});
