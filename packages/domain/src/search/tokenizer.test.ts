import { expect, test } from 'vitest';
import { tokenizeQuery, tokenizeText } from './tokenizer';

test.for(['1/2', '½', '.5', '0.50', '1/2"', '1/2”', '1/2in', '1/2-in.', 'half inch', 'one-half inch'])(
  '%s is half an inch',
  (text) => {
    expect(tokenizeText(text)).toEqual(['0.5']);
  },
);

test.for(['1-1/2', '1 1/2', '1½', '1-½"', '1.5 in', 'one and a half inch', 'inch and a half'])(
  '%s is an inch and a half',
  (text) => {
    expect(tokenizeText(text)).toEqual(['1.5']);
  },
);

test.for([
  ['3/4x1/2', '0.75 0.5'],
  ['3/4 in. × 1/2 in.', '0.75 0.5'],
  ['.75x.5', '0.75 0.5'],
  ['three quarter', '0.75'],
  ['#8 1/2 in. screw', '8 0.5 screw'],
  ['sch 40 1/2 cap', 'schedule 40 0.5 cap'],
  ['1/4-20 nut', '0.25 20 nut'],
  ['14/2 cable', '14 2 cable'],
  ['60,000 BTU', '60000 btu'],
  ['type A 30A fuse', 'type a 30 amp fuse'],
])('%s has the terms %s', ([text, expected]) => {
  expect(tokenizeText(text).join(' ')).toBe(expected);
});

test.for([
  ['ells', 'Elbow'],
  ['CPLG', 'couplings'],
  ['MIP', 'MNPT'],
  ['45/5uF', '45+5 MFD'],
  ['7.5 µF', '7.5 microfarads'],
  ['boxes', 'box'],
  ['batteries', 'battery'],
  ['válvula', 'valvula'],
  ['O.D.', 'od'],
])('%s equals %s', ([left, right]) => {
  expect(tokenizeText(left)).toEqual(tokenizeText(right));
});

test('symbols alone have no terms', () => {
  expect(tokenizeText(`"' -- (*) \\ /`)).toEqual([]);
});

test.for([
  ['For inch no hub', '4 inch no hub'],
  ['thirty amp to pole', '30 amp 2 pole'],
  ['for by twelve', '4x12'],
  ['3/4 to inch and a quarter', '3/4 x 1-1/4'],
  ['cap for inch and a half pipe', 'cap 1-1/2 pipe'],
])('the dictated "%s" has the terms of "%s"', ([query, expectedText]) => {
  expect(tokenizeQuery(query)).toEqual(tokenizeQuery(expectedText));
});
