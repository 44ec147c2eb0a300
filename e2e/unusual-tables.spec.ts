import { readFile } from 'node:fs/promises';
import {
  EDGE_CASE_SCRIPT,
  expect,
  SLOW_VIEW_SCRIPT,
  test,
  WIDE_TABLE_SCRIPT,
} from './support/tables-page';

let database;
test.beforeEach(async ({ app, createDatabase }) => {
  database = await createDatabase(
    EDGE_CASE_SCRIPT + WIDE_TABLE_SCRIPT + SLOW_VIEW_SCRIPT,
  );
  await app.openWorkspace('Tables', { database: database.name });
});

test('expands a 2 MB text', async ({ app, tables }) => {
  await tables.openTable('column_types');
  await tables.scrollGrid('horizontal', 10_000);

  await tables.getColumnCells('long_text').first().click();

  await expect(app.getText('2,000,000 characters')).toBeVisible();
});

test('changes the members of a SET', async ({ app, tables }) => {
  await tables.openTable('column_types');
  await tables.editRow('label: extremes');

  await app.page.getByRole('combobox', { name: 'tags' }).click();
  await app.page.getByRole('checkbox', { name: 'green' }).click();
  await app.page.getByRole('checkbox', { name: 'red' }).click();
  await app.getButton('Close').click();
  await tables.saveRow();

  const tags = await database.runSql(
    'SELECT tags FROM column_types WHERE id = 1',
  );
  expect(tags.trim()).toBe('green,blue');
});

test('keeps CRLF when text is edited', async ({ tables }) => {
  await tables.openTable('column_types');
  await tables.editRow('label: zeros');

  await tables.getField('long_text').fill('line 1\nline two');
  await tables.saveRow();

  const ids = await database.runSql(
    "SELECT id FROM column_types WHERE long_text = 'line 1\\r\\nline two'",
  );
  expect(ids.trim()).toBe('2');
});

test('keeps the header above its column in a table of 200 columns', async ({
  app,
  tables,
}) => {
  await tables.openTable('survey_answers');

  await tables.scrollGrid('horizontal', 100_000);

  await expect(app.getButton('Sort by answer_199')).toBeInViewport();
  const header = await app.getButton('Sort by answer_199').boundingBox();
  const cell = await tables.getCell('answer_199: 199').boundingBox();
  expect(header.x).toBeCloseTo(cell.x);
});

test('edits the last of 200 columns', async ({ tables }) => {
  await tables.openTable('survey_answers');
  await tables.editRow('id: 2');

  await tables.getField('answer_199').fill('-1');
  await tables.saveRow();

  expect(
    (
      await database.runSql(
        'SELECT id FROM survey_answers WHERE answer_199 = -1',
      )
    ).trim(),
  ).toBe('2');
});

test('shares a page as CSV in which a formula stays text', async ({
  app,
  tables,
}) => {
  await tables.openTable('order `details`.v2?');
  const download = app.page.waitForEvent('download');

  await app.getButton('Share page as CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    "2,1000,axb,'=1+1,?,鈴木",
  );
});

test('shows the database error of an invalid view', async ({ app, tables }) => {
  await tables.openTable('invalid_view');

  await expect(app.page.getByText('references invalid table')).toBeVisible();
});

test('stops a slow read on the server when its screen is left', async ({
  app,
  tables,
}) => {
  const countSlowReads = async () =>
    Number(
      await database.runSql(
        "SELECT COUNT(*) FROM information_schema.PROCESSLIST WHERE DB = DATABASE() AND STATE = 'User sleep'",
      ),
    );
  await tables.openTable('slow_report');
  await expect.poll(countSlowReads).toBe(1);

  await app.openTab('Ask');

  await expect.poll(countSlowReads).toBe(0);
});
