import { buildResult } from '../../test/fakes/fake-db-driver';
import { buildCsv, buildCsvFileName } from './build-csv';

it.each([
  ['text', '=1+1', "'=1+1"],
  ['text', ' @SUM(A1)', "' @SUM(A1)"],
  ['text', '-5', "'-5"],
  ['number', '-5.10', '-5.10'],
  ['text', 'a;=1+1', '"a;=1+1"'],
  ['text', 'say "hi",\r\nbye', '"say ""hi"",\r\nbye"'],
  ['text', '', '""'],
  ['text', null, ''],
  ['binary', Uint8Array.of(0, 255), '0x00FF'],
])('writes the %s value %j as %s', (kind, value, expected) => {
  const csv = buildCsv(
    buildResult({ id: 'number', value: kind }, [['1', value]]),
  );

  expect(csv).toBe(`\uFEFFid,value\r\n1,${expected}\r\n`);
});

it('keeps a formula-like header as text', () => {
  expect(buildCsv(buildResult(['=A1'], []))).toBe("\uFEFF'=A1\r\n");
});

it.each([
  ['../Top 5: who?', 'Top-5-who.csv'],
  ['?', 'result.csv'],
])('names the file for "%s" %s', (title, expected) => {
  expect(buildCsvFileName(title)).toBe(expected);
});
