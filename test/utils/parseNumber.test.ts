import { assert, nat, property } from 'fast-check';
import { parseNumber } from '@/utils/parseNumber';

it.each([
  [' 42 ', 42],
  ['४२', 42],
  ['1,000', 1000],
  ['1,00,000', 100000],
  ['1 000', 1000],
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['1,234.5', 1234.5],
  ['-3', -3],
  ['', undefined],
  ['12kg', NaN],
  ['1e3', NaN],
  ['1.2.3', NaN],
  ['1,2,3', NaN],
  ['1.000,50', NaN],
  ['1,00,00', NaN],
])('parses %j as %p', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

it.each(['en-IN', 'en-US'])('parses any integer as %s groups it', (locale) => {
  assert(
    property(nat(), (value) => parseNumber(value.toLocaleString(locale)) === value),
    { seed: 1 },
  );
});
