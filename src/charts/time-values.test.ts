import { formatTimeText, parseTime } from './time-values';

it.each([
  ['2026-10', Date.UTC(2026, 9, 1)],
  ['2026-10-25', Date.UTC(2026, 9, 25)],
  ['2026-10-25 14:30', Date.UTC(2026, 9, 25, 14, 30)],
  ['2026-10-25 14:30:05.250000', Date.UTC(2026, 9, 25, 14, 30, 5, 250)],
])('reads %s as UTC', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it('reads a time that daylight saving skips in the local zone', () => {
  expect(parseTime('2026-03-29 02:30:00')).toBe(Date.UTC(2026, 2, 29, 2, 30));
});

it.each(['0000-00-00', '2026-02-30', '2026-13', '2026', 'October'])(
  'rejects %s',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);

it.each([
  ['2026-10', 'Oct 2026'],
  ['2026-01-01', 'Jan 1, 2026'],
  ['2026-12-31 23:59:59.000001', 'Dec 31, 2026, 23:59:59.000001'],
])('formats %s as %s', (text, expected) => {
  expect(formatTimeText(text)).toBe(expected);
});
