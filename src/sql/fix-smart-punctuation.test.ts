import { fixSmartPunctuation } from './fix-smart-punctuation';

it.each([
  ['a IN (‘x’, “y”, „z“)', `a IN ('x', "y", "z")`],
  ['a=’x’ OR b LIKE ’%y’', "a='x' OR b LIKE '%y'"],
  ['CASE a WHEN ‘x’ THEN ‘y’ END', "CASE a WHEN 'x' THEN 'y' END"],
  ['a = ‘’ OR b = ‘ ’', "a = '' OR b = ' '"],
  ['a = ‘O’Brien’', "a = 'O''Brien'"],
  ["a = ‘O'Brien’", "a = 'O''Brien'"],
  ['a = ‘O’’Brien’', "a = 'O''Brien'"],
  ['a = ‘O\\’Brien’', "a = 'O\\'Brien'"],
  ['a = ‘l’été’', "a = 'l''été'"],
  ['a = ‘kids’ menu’ OR b', "a = 'kids'' menu' OR b"],
  ['a = “it’s”', `a = "it's"`],
  ['a = ‘{“b”: 1}’', `a = '{"b": 1}'`],
  ["a = 'paid’", "a = 'paid'"],
  ["a = ‘paid'", "a = 'paid'"],
  ['a = ‘paid', "a = 'paid"],
  ['a = ‘x — y’', "a = 'x — y'"],
  ['a — note', 'a -- note'],
  ['a — it’s one\nOR b = ‘x’', "a -- it’s one\nOR b = 'x'"],
  ['a = a—1 WHERE b', 'a = a--1 WHERE b'],
  ['a – b − c', 'a - b - c'],
  ['a\u00a0b\u3000c\u200b\u00add', 'a b cd'],
  ['a -- note\u2028WHERE b = ‘x’', "a -- note\nWHERE b = 'x'"],
])('corrects %j to %j', (sql, expected) => {
  expect(fixSmartPunctuation(sql)).toBe(expected);
});

it.each(["a = 'it’s “x” —\u00a0y'", '`it’s`', 'a -- it’s\r\nb', '/* “x” */'])(
  'leaves %j unchanged',
  sql => {
    expect(fixSmartPunctuation(sql)).toBe(sql);
  },
);

it('reads a backslash as text with NO_BACKSLASH_ESCAPES', () => {
  const options = { sqlMode: 'NO_BACKSLASH_ESCAPES' };

  expect(fixSmartPunctuation("‘C:\\’, 'it’s'", options)).toBe("'C:\\', 'it’s'");
});
