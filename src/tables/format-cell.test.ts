import { formatCell } from './format-cell';

it('shows 1,000 characters whole', () => {
  expect(formatCell('😀'.repeat(1000))).toBe('😀'.repeat(1000));
});

it('cuts longer text between characters', () => {
  expect(formatCell(`a${'😀'.repeat(1000)}`)).toBe(`a${'😀'.repeat(999)}…`);
});

it.each([
  [null, 'NULL'],
  ['', '(empty)'],
  [new Uint8Array(16), '(binary, 16 bytes)'],
])('describes %p', (cell, expected) => {
  expect(formatCell(cell)).toBe(expected);
});
