import { runSqlScript } from '../../../dev/database/database-server';
import { loadSchema } from '../../../src/database/load-schema';
import { loadPage } from '../../../src/tables/load-page';
import { FIRST_PAGE } from '../../../src/tables/page-position';
import { findTable, getColumn } from '../../../src/tables/qualified-table';
import { parseDraft } from '../../../src/tables/row-draft';
import { parseFilter } from '../../../src/tables/row-filter';
import { insertRow, updateRow } from '../../../src/tables/write-row';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, readFixture } from '../support/test-databases';

export const EDGE_CASE_SCRIPT = readFixture('edge-case-tables.sql');
export const QUOTED_TABLE_NAME = 'order `details`.v2?';

/** `inputs` pairs column names with typed text, null or a `FieldValue`. */
function parseInputs(table, row, inputs) {
  const draft = new Map(
    inputs.map(([name, input]) => [
      name,
      typeof input === 'string'
        ? { type: 'text', text: input }
        : input ?? { type: 'null' },
    ]),
  );
  const { changes, errors } = parseDraft(table, row, draft);
  expect([...errors]).toEqual([]);
  return changes;
}

export function listColumnValues(page, columnName) {
  const index = page.request.table.columns.findIndex(
    ({ name }) => name === columnName,
  );
  return page.rows.map(row => row.cells[index]);
}

/** Returns the table explorer's operations on an existing database. `overrides` are `Connection` fields. */
export async function openTables(server, database, overrides) {
  const session = await openTestSession(server, database, overrides);
  const schema = await loadSchema(session, database);

  function readPage(
    tableName,
    { sort, position = FIRST_PAGE, ...criteria } = {},
  ) {
    return loadPage(session, {
      table: findTable(schema, tableName),
      criteria: { filters: [], search: '', ...criteria },
      sort,
      position,
    });
  }

  return {
    database,
    session,
    schema,
    readPage,
    runSql: script => runSqlScript(server, script, database),
    readFilteredPage(tableName, columnName, operator, input) {
      const column = getColumn(findTable(schema, tableName), columnName);
      return readPage(tableName, {
        filters: [parseFilter(column, operator, input)],
      });
    },
    /** Follows `direction`, "next" or "previous", until no page is left. */
    async readAllPages(tableName, options = {}, direction = 'next') {
      const pages = [await readPage(tableName, options)];
      while (pages.at(-1)[direction]) {
        pages.push(
          await readPage(tableName, {
            ...options,
            position: pages.at(-1)[direction],
          }),
        );
      }
      return pages;
    },
    insertRow(tableName, inputs) {
      const table = findTable(schema, tableName);
      return insertRow(session, {
        table,
        changes: parseInputs(table, null, inputs),
      });
    },
    updateRow(tableName, row, inputs) {
      const table = findTable(schema, tableName);
      return updateRow(session, {
        table,
        row,
        changes: parseInputs(table, row, inputs),
      });
    },
  };
}

export async function createTables(server, script) {
  return openTables(server, await createTestDatabase(server, script));
}
