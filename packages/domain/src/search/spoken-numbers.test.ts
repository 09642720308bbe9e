import { expect, test } from 'vitest';
import { tokenizeQuery } from './tokenizer';

test.for([
  ['forty five five', '45 5'],
  ['forty-five over five', '45 5'],
  ['thirty five five four forty', '35 5 440'],
  ['sixteen by twenty five by one', '16 25 1'],
  ['twenty twenty five four', '20 25 4'],
  ['fourteen twenty', '14 20'],
  ['twelve two', '12 2'],
  ['ten seventy five rpm', '1075 rpm'],
  ['two oh eight volt', '208 volt'],
  ['forty five hundred watt', '4500 watt'],
  ['two thousand five hundred and ten', '2510'],
  ['seven point five', '7.5'],
  ['point four zero', '0.4'],
  ['one point two', '1.2'],
  ['three quarters of an inch', '0.75'],
  ['3 quarter', '0.75'],
  ['three fourths', '0.75'],
  ['seven eighths', '0.875'],
  ['5/8ths', '0.625'],
  ['five sixteenths', '0.3125'],
  ['third horse', '0.333333 hp'],
  ['half a horse power', '0.5 hp'],
  ['one sixth hp', '0.166667 hp'],
  ['an inch and a quarter', '1.25'],
  ['inch and an eighth', '1.125'],
  ['2 an a half', '2.5'],
  ['inch and 1/2', '1.5'],
  ['two and three quarters', '2.75'],
  ['two inch and a half', '2.5'],
  ['ton and a half', '1.5 ton'],
  ['seven and a half mike', '7.5 microfarad'],
  ['three quarter by half', '0.75 0.5'],
  ['ninety three quarter', '90 0.75'],
  ['ninety two inch', '90 2 inch'],
  ['schedule forty two inch', 'schedule 40 2 inch'],
  ['three half inch tees', '3 0.5 tee'],
  ['1/2 inch and 3/4 inch', '0.5 0.75'],
  ['1 inch and 3/4 inch', '1 inch 0.75'],
  ['I need a number twelve', '12'],
])('the English "%s" is %s', ([query, expected]) => {
  expect(tokenizeQuery(query).join(' ')).toBe(expected);
});

test.for([
  ['tres cuartos', '0.75'],
  ['tres cuartos de pulgada', '0.75'],
  ['media pulgada', '0.5'],
  ['codo de media', 'codo 0.5'],
  ['pulgada y media', '1.5'],
  ['una pulgada y cuarto', '1.25'],
  ['dos y medio', '2.5'],
  ['una pulgada', '1 inch'],
  ['cinco octavos', '0.625'],
  ['un tercio de caballo', '0.333333 hp'],
  ['cuarenta y cinco más cinco', '45 5'],
  ['dieciséis por veinticinco por uno', '16 25 1'],
  ['ciento veinte voltios', '120 volt'],
  ['cuatro mil quinientos', '4500'],
  ['siete punto cinco', '7.5'],
])('the Spanish "%s" is %s', ([query, expected]) => {
  expect(tokenizeQuery(query).join(' ')).toBe(expected);
});

test.for([
  ['third street', 'third street'],
  ['5 fifth avenue', '5 fifth avenue'],
  ['filter media', 'filter media'],
  ['drill point 1 in.', 'drill point 1 inch'],
  ['tension', 'tension'],
  ['con', 'con'],
])('"%s" has no spoken number or filler', ([query, expected]) => {
  expect(tokenizeQuery(query).join(' ')).toBe(expected);
});
