import { buildDashboard } from '../../test/fakes/build-dashboard';
import { buildNameSchema, suggestTitle } from './dashboard-forms';

const nameSchema = buildNameSchema([buildDashboard('Sales')]);

it('trims a name', () => {
  expect(nameSchema.parse('  Stock ')).toBe('Stock');
});

it.each([
  ['  ', 'Enter a name.'],
  [' SALES ', 'Another dashboard has this name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the name %j', (name, message) => {
  expect(nameSchema.safeParse(name).error.issues).toMatchObject([{ message }]);
});

it('joins the lines of a question into a title', () => {
  expect(suggestTitle(' Top customers\r\nby revenue ')).toBe(
    'Top customers by revenue',
  );
});

it('shortens a long question at a word', () => {
  expect(suggestTitle('customers '.repeat(20))).toBe(
    `${'customers '.repeat(10)}customers…`,
  );
});
