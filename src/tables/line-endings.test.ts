import { restoreLineEndings } from './line-endings';

it.each([
  ['an edited line', 'a\r\nb', 'a\nc', 'a\r\nc'],
  ['an appended line', 'a\r\nb', 'a\nb\nc', 'a\r\nb\r\nc'],
  ['mixed endings', 'a\r\nb\nc\rd', 'x\nb\nc\nd', 'x\r\nb\nc\rd'],
  ['an inserted line', 'a\r\nb\nc', 'x\na\nb\nc', 'x\r\na\r\nb\nc'],
  ['a removed line', 'a\nb\nc\r\nd', 'a\nc\nd', 'a\nc\r\nd'],
  ['pasted CRLF', 'a', 'a\r\nb', 'a\r\nb'],
])('keeps line endings with %s', (_case, original, edited, expected) => {
  expect(restoreLineEndings(edited, original)).toBe(expected);
});
