import { expect, test } from 'vitest';
import { selectPostedCounts } from './select-posted-counts';

/** `books` is what the bin would hold at the count if no count were posted. */
function buildCount(index, { books, counted }, previousCounts = []) {
  return {
    lineId: `line ${index}`,
    index,
    counted,
    cumulativeVariance: counted - books,
    isOpeningStock: false,
    previousCounts,
  };
}

test('books 12, count 10, issue 3: the count is posted', () => {
  expect(selectPostedCounts([buildCount(0, { books: 12, counted: 10 })], 9)).toEqual(new Set(['line 0']));
});

test('books 12, count 2, issue 3: the count would leave -1, so it is not posted', () => {
  expect(selectPostedCounts([buildCount(0, { books: 12, counted: 2 })], 9)).toEqual(new Set());
});

test('books 12, count 2, issue 3, recount 9: only the recount is posted', () => {
  const recount = buildCount(1, { books: 9, counted: 9 }, [buildCount(0, { books: 12, counted: 2 })]);

  expect(selectPostedCounts([recount], 9)).toEqual(new Set(['line 1']));
});

test('two bins of 5, counted 1 and 3, merged, issue 6: the later shortage is left out', () => {
  const counts = [buildCount(0, { books: 5, counted: 1 }), buildCount(1, { books: 5, counted: 3 })];

  expect(selectPostedCounts(counts, 4)).toEqual(new Set(['line 0']));
});

test('two bins of 5, counted 0 and 7, merged, issue 11: the surplus stays posted', () => {
  const counts = [buildCount(0, { books: 5, counted: 0 }), buildCount(1, { books: 5, counted: 7 })];

  expect(selectPostedCounts(counts, -1)).toEqual(new Set(['line 1']));
});
