import { expect, test } from 'vitest';
import { carryOverEntries, editLine, type DraftLine, type ReviewValues } from './review-values';

function buildLine(description: string, unit_cost: number, isRead = true): DraftLine {
  const printed_description = isRead ? description : undefined;
  return {
    line: {
      description,
      printed_description,
      qty: 1,
      unit_cost,
      pack_quantity: 1,
      product_id: 'washer',
      accepted: true,
      issued: true,
    },
    matchSource: isRead ? 'history' : null,
    suggestedProductIds: [],
  };
}

function listCarriedDescriptions(lines: DraftLine[], previousLines: DraftLine[]): string[] {
  const values = carryOverEntries({ lines } as ReviewValues, { lines: previousLines } as ReviewValues);
  return values.lines.map(({ line }) => line.description);
}

test('a retake keeps a line entered by hand that it has not read', () => {
  const previousLines = [buildLine('WASHER', 4), buildLine('Wax ring', 4, false)];

  expect(listCarriedDescriptions([buildLine('WASHER', 4)], previousLines)).toEqual(['WASHER', 'Wax ring']);
});

test('a retake that reads a line entered by hand lists it once', () => {
  const lines = [buildLine('WAX RING', 4), buildLine('WASHER', 1)];

  expect(listCarriedDescriptions(lines, [buildLine('Wax ring', 4, false)])).toEqual(['Wax ring', 'WASHER']);
});

test.for([{ description: 'Mixing valve' }, { unit_cost: 48 }])(
  'an edit to %o asks for the part again',
  (edit) => {
    const draftLine = buildLine('WASHER', 1.29);

    expect(editLine(draftLine, { ...draftLine.line, ...edit })).toMatchObject({
      line: { product_id: null },
      matchSource: null,
      suggestedProductIds: ['washer'],
    });
  },
);

test('correcting a misread digit keeps the match', () => {
  const draftLine = buildLine('WASHER', 1.29);

  expect(editLine(draftLine, { ...draftLine.line, qty: 3, unit_cost: 1.79 }).matchSource).toBe('history');
});
