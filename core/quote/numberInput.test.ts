import fc from 'fast-check';

import {
  formatFactor,
  formatMoney,
  formatPriceInput,
  MAX_AMOUNT_MINOR,
  parseFactor,
  parsePrice,
  searchCurrencies,
} from '.';
import { MAX_PRICE_MINOR } from '../project';

describe('parsePrice', () => {
  describe.each(['.', ','])('with decimalSeparator "%s"', (decimalSeparator) => {
    it.each([
      ['0', 'EUR', 0],
      ['12', 'EUR', 1200],
      ['12,50', 'EUR', 1250],
      ['12.5', 'EUR', 1250],
      [',5', 'EUR', 50],
      ['12.', 'EUR', 1200],
      ['12,-', 'EUR', 1200],
      ['19.99', 'EUR', 1999],
      ['0,500', 'EUR', 50],
      ['1,200.50', 'EUR', 120_050],
      ['1.200,50', 'EUR', 120_050],
      ['1\u202F200,50\u00A0€', 'EUR', 120_050],
      ["CHF 1'200.50", 'CHF', 120_050],
      ['1.200.000', 'EUR', 120_000_000],
      ['₹1,20,000.50', 'INR', 12_000_050],
      [' €12.50 ', 'EUR', 1250],
      ['12 eur', 'EUR', 1200],
      ['$.50', 'USD', 50],
      ['US$ 12', 'USD', 1200],
      ['kr. 12', 'DKK', 1200],
      ['R$ 12,50', 'BRL', 1250],
      ['￥１，２００', 'JPY', 1200],
      ['45.000', 'CLP', 45_000],
      ['0.125', 'KWD', 125],
      ['1,200.125', 'KWD', 1_200_125],
    ])('reads "%s" in %s as %d minor units', (text, currencyCode, expected) => {
      expect(parsePrice(text, currencyCode, decimalSeparator)).toEqual({
        ok: true,
        value: expected,
      });
    });

    it('reads back every formatPriceInput result', () => {
      fc.assert(
        fc.property(
          fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_PRICE_MINOR })),
          fc.constantFrom('JPY', 'EUR', 'KWD'),
          (value, currencyCode) => {
            const text = formatPriceInput(value, currencyCode, decimalSeparator);
            expect(parsePrice(text, currencyCode, decimalSeparator)).toEqual({ ok: true, value });
          },
        ),
        { seed: 1, numRuns: 500 },
      );
    });
  });

  it('returns null for blank text', () => {
    expect(parsePrice('  ', 'EUR', '.')).toEqual({ ok: true, value: null });
  });

  it.each([
    ['1,200', 'EUR', '“1,200” could mean 1200 or 1.2. Type the one you mean.'],
    ['1.250', 'EUR', '“1.250” could mean 1250 or 1.25. Type the one you mean.'],
    ['1,255', 'KWD', '“1,255” could mean 1255 or 1.255. Type the one you mean.'],
    ['0.125', 'EUR', 'Use 2 decimals at most.'],
    ['12.5', 'JPY', 'Enter a whole amount.'],
    ['-5', 'EUR', "This can't be negative."],
    ['$12', 'EUR', "Enter the price in EUR, or change the quote's currency."],
    ['CA$12', 'USD', "Enter the price in USD, or change the quote's currency."],
    ['12 GBP', 'EUR', "Enter the price in EUR, or change the quote's currency."],
    ['10000000000', 'EUR', 'Enter 9999999999.99 or less.'],
    ...['€', '.', '12 50', '1,20,0', '1.2.3', '1e3', '5k'].map((text) => [
      text,
      'EUR',
      'Enter a number, such as 12.5.',
    ]),
  ])('refuses "%s" in %s', (text, currencyCode, message) => {
    expect(parsePrice(text, currencyCode, '.')).toEqual({ ok: false, message });
  });
});

describe('parseFactor', () => {
  const taxRule = { max: 100, suffix: '%' };

  it.each([
    ['8.875', '.', 8.875],
    ['8,875', ',', 8.875],
    ['7,7 %', '.', 7.7],
  ])('reads "%s" with decimalSeparator "%s"', (text, decimalSeparator, value) => {
    expect(parseFactor(text, taxRule, decimalSeparator)).toEqual({ ok: true, value });
  });

  it('refuses a value above max', () => {
    expect(parseFactor('100.5', taxRule, '.')).toEqual({
      ok: false,
      message: 'Enter 100 or less.',
    });
  });
});

test('formatFactor omits trailing zeros', () => {
  expect([20, 7.5].map((factor) => formatFactor(factor, ','))).toEqual(['20', '7,5']);
});

test.each([
  [120_050, 'EUR', 'en-GB', '€1,200.50'],
  [120_050, 'EUR', 'de-DE', '1.200,50\u00A0€'],
  [120_050, 'JPY', 'en-US', '¥120,050'],
  [120_050, 'KWD', 'en-US', 'KWD\u00A0120.050'],
  [120_050, 'IQD', 'en-US', 'IQD\u00A0120.050'],
  [MAX_AMOUNT_MINOR, 'USD', 'en-US', '$9,999,999,999,999.99'],
])('formatMoney formats %d %s in %s', (amountMinor, currencyCode, languageTag, expected) => {
  expect(formatMoney({ amountMinor, currencyCode }, languageTag)).toBe(expected);
});

describe('searchCurrencies', () => {
  const searchCodes = (...args) => searchCurrencies(...args).map(({ code }) => code);

  it('lists preferredCodes first', () => {
    expect(searchCodes('', ['GEL', 'EUR']).slice(0, 3)).toEqual(['GEL', 'EUR', 'AED']);
  });

  it('matches names', () => {
    expect(searchCodes('pound', [])).toEqual(['EGP', 'GBP']);
  });

  it('offers an unlisted code', () => {
    expect(searchCodes('gel', [])).toEqual(['GEL']);
  });
});
