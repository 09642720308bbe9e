import { describe, expect, it } from 'vitest';
import { getHouseNumber } from '../search/addresses';
import { buildSiteProperty, PropertyMatcher } from './match-property';

function findLabel(properties, label, address_text) {
  const rows = properties.map(([label, address_text], index) => ({
    id: String(index),
    label,
    address_text,
    replaced_by: null,
  }));
  return new PropertyMatcher(rows).findProperty({ label, address_text })?.label;
}

describe('PropertyMatcher', () => {
  it.each([
    ['another spelling', '12 Alder Court', '12 alder ct.'],
    ['an added town', '12 Alder Ct', '12 Alder Court, Dayton, OH 45402'],
    ['an added town without commas', '12 Alder Ct', '12 Alder Ct Dayton OH'],
    ['another spelling of the state', '12 Alder Ct, Dayton, Ohio', '12 Alder Ct, Dayton, OH 45402'],
    ['another name of the town', '12 Alder Ct, Kettering, OH 45429', '12 Alder Ct, Dayton, OH 45429-1200'],
    ['a unit in another position', 'Apt 4B, 12 Alder Ct', '12 Alder Ct #4b, Dayton'],
  ])('matches an address with %s', (_difference, storedAddress, address) => {
    expect(findLabel([['Stored', storedAddress]], 'Ruiz', address)).toBe('Stored');
  });

  it.each([
    ['house number', '12 Alder Ct', '121 Alder Ct'],
    ['street', '12 Alder Ct', '12 Alder St'],
    ['town', '12 Alder Ct, Dayton', '12 Alder Ct, Xenia'],
    ['ZIP code', '12 Alder Ct, San Jose, CA 95112', '12 Alder Ct, San Diego, CA 92101'],
    ['unit', '12 Alder Ct Apt 4B', '12 Alder Ct Apt 4C'],
    ['unit, which one lacks', '12 Alder Ct', '12 Alder Ct, Suite 200'],
  ])('tells apart addresses with another %s', (_difference, storedAddress, address) => {
    expect(findLabel([['Stored', storedAddress]], 'Ruiz', address)).toBeUndefined();
  });

  it('takes a unit from the label', () => {
    const units = [
      ['Unit 4A', '12 Alder Ct'],
      ['Unit 4B', '12 Alder Ct'],
    ];
    expect(findLabel(units, 'Ruiz', '12 Alder Court Apt 4B, Dayton')).toBe('Unit 4B');
  });

  it('matches an address that was typed as a label', () => {
    expect(findLabel([['12 Alder Ct', '']], 'Ruiz', '12 Alder Court, Dayton')).toBe('12 Alder Ct');
  });

  it('chooses among the properties of one address by the customer', () => {
    const shops = [
      ['Bakery', '12 Alder Ct'],
      ['Florist', '12 Alder Ct'],
    ];
    expect(findLabel(shops, 'FLORIST', '12 Alder Ct')).toBe('Florist');
  });

  it('does not match the start of a name', () => {
    expect(findLabel([['Ana Ruiz', '']], 'Ana Ruiz Catering', '')).toBeUndefined();
  });
});

it('builds one property for two spellings of an address', () => {
  const [first, second] = ['12 Alder Ct', '12 alder court'].map((address_text) =>
    buildSiteProperty({ label: 'Ruiz', address_text }),
  );
  expect(first.id).toBe(second.id);
});

it('finds the house number after a unit', () => {
  expect(getHouseNumber({ label: 'Ruiz', address_text: 'Apt 4, 12B Alder Ct' })).toBe('12');
});
