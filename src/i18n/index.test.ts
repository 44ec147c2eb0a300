import { t } from '.';

it('selects the plural form and groups digits', () => {
  expect(t('common.rows', { count: 12904 })).toBe('12,904 rows');
});

it.each(["<b>O'Neil</b>", '$t(common.save)', '{{query}}', '$& $1'])(
  'interpolates %s as plain text',
  query => {
    expect(t('common.noMatches', { query })).toBe(`No matches for “${query}”`);
  },
);
