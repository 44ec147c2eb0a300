import { buildCopyName } from './connection-name';

it('numbers a second copy', () => {
  expect(buildCopyName('Shop', ['Shop', 'Shop copy'])).toBe('Shop copy 2');
});

it('shortens a long name to fit the suffix', () => {
  expect(buildCopyName('🐬'.repeat(60), [])).toBe(`${'🐬'.repeat(55)} copy`);
});
