import { buildTable } from '../../test/fakes/sample-schema';
import { isChangedValue, parseDraft } from './row-draft';

function parseInput(type, input) {
  const table = buildTable('samples', { value: type });
  const draft = new Map([['value', { type: 'text', text: input }]]);
  const { changes, errors } = parseDraft(table, null, draft);
  return { text: changes.get('value')?.text, error: errors.get('value') };
}

it.each([
  ['int', ' +007 ', '7'],
  ['int', '−5', '-5'],
  ['bigint', '-9223372036854775808', '-9223372036854775808'],
  ['decimal(4,2)', '.5', '0.5'],
  ['decimal(4,2)', '99.500', '99.500'],
  ['float', '1.1', '1.1'],
  ['float', '16777216', '16777216'],
  ['double', '1E-300', '1E-300'],
  ['double', '0.0', '0.0'],
  ['date', '2027/3/4', '2027-03-04'],
  ['datetime', '2027-03-28T2:30', '2027-03-28 02:30:00'],
  ['datetime', '2027-03-04 10:00:00.000', '2027-03-04 10:00:00'],
  ['time(2)', '-1:05:00.25', '-01:05:00.25'],
  ['varchar(3)', '😀😀😀', '😀😀😀'],
  ['varchar(5)', ' 1,5 ', ' 1,5 '],
  [
    'binary(16)',
    '123e4567-e89b-12d3-a456-426614174000',
    '0x123E4567E89B12D3A456426614174000',
  ],
  ['json', '{“a”: 1}', '{"a": 1}'],
  ['json', '{"a": "“1:2”", "b": 0.1}', '{"a": "“1:2”", "b": 0.1}'],
])('reads the %s "%s" as "%s"', (type, input, expected) => {
  expect(parseInput(type, input)).toEqual({ text: expected });
});

it.each([
  ['decimal(10,2)', '1,5', 'comma'],
  ['int', '1,500', 'comma'],
  ['int', '1.000', 'whole number'],
  ['int', '12abc', 'number in digits'],
  ['int', '', 'Enter a value'],
  ['date', '03/04/2027', 'year first'],
  ['date', '27-03-04', 'year first'],
  ['date', '2027-02-29', 'calendar'],
  ['datetime', '2027-03-04 2:30 PM', '24-hour'],
  ['timestamp', '2027-03-04T10:00:00Z', 'time zone'],
  ['time', '1230', 'HH:MM:SS'],
  ['year', '27', 'four digits'],
  ['varbinary(4)', '0xABC', 'hexadecimal'],
  ['json', '{a: 1}', 'valid JSON'],
])('refuses the ambiguous or malformed %s "%s"', (type, input, expected) => {
  expect(parseInput(type, input).error).toContain(expected);
});

it.each([
  ['tinyint', '128', '-128 to 127'],
  ['bigint unsigned', '18446744073709551616', '0 to 18446744073709551615'],
  ['bit(3)', '8', '0 to 7'],
  ['decimal(4,2)', '1.005', 'after the point'],
  ['decimal(4,2)', '100', 'before the point'],
  ['decimal(4,2) unsigned', '-1', 'negative'],
  ['float', '16777217', 'exactly'],
  ['float(5,2)', '1e-3', 'after the point'],
  ['double', '9007199254740993', 'exactly'],
  ['double', '1e-400', 'exactly'],
  ['date', '2027-03-04 10:00', 'only a date'],
  ['datetime', '2027-03-04 10:00:00.5', 'whole seconds'],
  ['timestamp(3)', '2027-03-04 10:00:00.0005', 'after the point'],
  ['time', '10:00:00.5', 'whole seconds'],
  ['varchar(3)', 'abc ', 'Too many characters'],
  ['tinytext', `${'é'.repeat(127)}  `, 'Too many bytes'],
  ['binary(4)', '0xAB', 'exactly 4'],
  ['json', '{"a": 1, "a": 2}', 'appears twice'],
  ['json', '[18446744073709551617]', 'exactly'],
])('refuses to let a %s round, pad or cut "%s"', (type, input, expected) => {
  expect(parseInput(type, input).error).toContain(expected);
});

it.each([
  ['\r\n\r\n', { type: 'text', text: '\n\n' }, false],
  [Uint8Array.of(31), { type: 'text', text: '0x1F' }, false],
  [new Uint8Array(), { type: 'text', text: '' }, false],
  [null, { type: 'null' }, false],
  [null, { type: 'text', text: '' }, true],
  ['', { type: 'null' }, true],
  ['Gift wrap', { type: 'text', text: 'G' }, true],
])('compares the stored %j with %j: isChanged=%s', (cell, value, expected) => {
  const [column] = buildTable('samples', { value: 'text' }).columns;

  expect(isChangedValue(column, cell, value)).toBe(expected);
});
