import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { compareText, sortByText } from './text';

const COLLATOR = new Intl.Collator('en', { numeric: true });
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_value, index) => String.fromCharCode(32 + index));
const buildTextArbitrary = (characters) => fc.string({ unit: fc.constantFrom(...characters), maxLength: 6 });

test.for([
  ['printable characters', [...PRINTABLE_ASCII, '°']],
  ['numbers and separators', Array.from('0019aA-/. ')],
  ['accents and other scripts', Array.from('eéEf½1ßж\t')],
])('texts of %s are ordered as the collator orders them', ([, characters]) => {
  const text = buildTextArbitrary(characters);
  fc.assert(
    fc.property(text, text, (left, right) => {
      expect(compareText(left, right)).toBe(COLLATOR.compare(left, right));
    }),
    { numRuns: 5000, seed: 1 },
  );
});

test('sorting a catalog does not call the collator', ({ onTestFinished }) => {
  const getCompare = vi.spyOn(Intl.Collator.prototype, 'compare', 'get');
  onTestFinished(() => getCompare.mockRestore());

  const names = ['PEX-10 90° elbow', 'pex-2 tee', '1/2" Cap'].sort(compareText);

  expect(names).toEqual(['1/2" Cap', 'pex-2 tee', 'PEX-10 90° elbow']);
  expect(getCompare).not.toHaveBeenCalled();
});

test.for([1, -1])('sortByText with the sign %i is a stable sort in the order of compareText', (sign) => {
  const item = fc.record({ text: buildTextArbitrary(Array.from('019aAé- ')), id: fc.nat() });
  fc.assert(
    fc.property(fc.array(item, { size: 'medium' }), (items) => {
      const expectedItems = items.slice().sort((left, right) => sign * compareText(left.text, right.text));
      expect(sortByText(items, ({ text }) => text, sign)).toEqual(expectedItems);
    }),
    { seed: 1 },
  );
});
