import { matchesSearch } from './matches-search';

it.each([
  ['order_items', ' Order  items '],
  ['Café Lumière', 'cafe'],
  ["O'Neil", 'o’neil'],
  ['名前', '名'],
  ['orders', ''],
])('matches %j with the query %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('orders', 'order items')).toBe(false);
});
