import { convertToMinorUnits, formatAmount } from './money';

it.each([
  ['USD', 2_990_000, 299, '2.99'],
  ['JPY', 480_000_000, 480, '480'],
  ['KWD', 1_250_000, 1250, '1.250'],
  ['IDR', 49_000_000_000, 4_900_000, '49,000'],
])(
  'keeps a price in %s',
  (currency, priceMicros, expectedMinor, expectedText) => {
    expect(convertToMinorUnits(priceMicros, currency)).toBe(expectedMinor);
    expect(formatAmount(expectedMinor, currency)).toContain(expectedText);
  },
);
