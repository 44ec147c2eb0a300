import { buildTable } from '../../test/fakes/sample-schema';
import { getCellAction } from './cell-action';

const ROW = { cells: ['1', '2'], exactTexts: [] };
const FILM_KEY = { references: 'films.id' };

it('follows a foreign key', () => {
  const table = buildTable('reviews', { film_id: FILM_KEY, rating: 'int' });

  expect(getCellAction(table, ROW, 0)).toMatchObject({
    type: 'follow',
    link: { tableName: 'films' },
  });
});

it('selects a row that consists of foreign keys', () => {
  const table = buildTable('film_actors', {
    film_id: FILM_KEY,
    actor_id: { references: 'actors.id' },
  });

  expect(getCellAction(table, ROW, 0)).toEqual({ type: 'select' });
});
