import {
  formatDecimalText,
  isDecimalText,
  sumDecimalTexts,
} from './decimal-text';

it.each([
  ['999', '999'],
  ['0001042', '1,042'],
  ['-1234', '-1,234'],
  ['88140.20', '88,140.20'],
  ['68137.00000000', '68,137.00'],
  ['0.00100', '0.001'],
  ['1000', '1,000'],
  ['0.123456789', '0.123456789'],
  ['18446744073709551615', '18,446,744,073,709,551,615'],
  ['1.55e100', '1.55e100'],
])('formats %s as %s', (text, expected) => {
  expect(formatDecimalText(text)).toBe(expected);
});

it.each([
  [['0.1', '0.2'], '0.3'],
  [['9007199254740993', '2'], '9007199254740995'],
  [['1.50', '2', '0.005'], '3.505'],
  [['1.5e16', '1e-16'], '15000000000000000.0000000000000001'],
])('adds %j exactly', (texts, expected) => {
  expect(sumDecimalTexts(texts)).toBe(expected);
});

it.each(['', ' ', '0x10', '1,234', '12 kg', 'Infinity', '1e999'])(
  'does not take %j for a number',
  text => {
    expect(isDecimalText(text)).toBe(false);
  },
);
