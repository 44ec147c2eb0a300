import { quoteIdentifier } from './quote-identifier';

it('doubles each backtick in the identifier', () => {
  expect(quoteIdentifier('order `details`')).toBe('`order ``details```');
});
