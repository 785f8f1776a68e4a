import { parseNumber } from './parseNumber';

describe('whole numbers', () => {
  test.each([
    ['10000', 10_000],
    ['10,000', 10_000],
    ['1.000', 1000],
    ['10 000', 10_000],
    ['10\u202F000', 10_000],
    ["10'000", 10_000],
    ['1,00,000', 100_000],
    [' 25 ', 25],
    ['025', 25],
    ['30.0', 30],
    ['1,000.00', 1000],
    ['２５', 25],
    ['٢٥', 25],
    ['২৫', 25],
    ['၂၅', 25],
  ])('%j is %d', (input, value) => {
    expect(parseNumber(input, { allowsDecimals: false })).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['7.5', 'notWhole'],
    ['-5', 'negative'],
    ['1e3', 'invalid'],
    ['ten', 'invalid'],
    ['1,2,3', 'invalid'],
    ['1 5', 'invalid'],
    ['.', 'invalid'],
  ])('%j gives the error %s', (input, error) => {
    expect(parseNumber(input, { allowsDecimals: false }).error).toBe(error);
  });
});

describe('decimals', () => {
  test.each([
    ['7.5', 7.5],
    ['7,5', 7.5],
    [',5', 0.5],
    ['7.', 7],
    ['0,125', 0.125],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 500', 1500],
    ['٧٫٥', 7.5],
  ])('%j is %d', (input, value) => {
    expect(parseNumber(input, { allowsDecimals: true })).toEqual({ value });
  });

  test.each(['1,500', '5.250'])('%j is ambiguous', input => {
    expect(parseNumber(input, { allowsDecimals: true }).error).toBe(
      'ambiguous',
    );
  });
});
