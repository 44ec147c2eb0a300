import { listCascades } from '../../../src/tables/list-cascades';
import { lookUpRows } from '../../../src/tables/look-up-rows';
import { findTable } from '../../../src/tables/qualified-table';
import {
  findCellLink,
  getChildLink,
  listReferencingKeys,
  loadReferencingSchemas,
} from '../../../src/tables/relationships';
import { TEST_SERVERS } from '../support/test-databases';
import {
  createTables,
  EDGE_CASE_SCRIPT,
  listColumnValues,
  QUOTED_TABLE_NAME,
} from './open-tables';

describe.each(TEST_SERVERS)('relationships on $engine', server => {
  let tables;
  let otherTables;
  beforeAll(async () => {
    tables = await createTables(server, EDGE_CASE_SCRIPT);
    otherTables = await createTables(
      server,
      `CREATE TABLE audits (id INT PRIMARY KEY, key_id BIGINT,
         FOREIGN KEY (key_id) REFERENCES ${tables.database}.bigint_keys (ID) ON DELETE CASCADE);
       INSERT INTO audits VALUES (1, 9007199254740992), (2, 9007199254740993);`,
    );
  });

  async function findLink(source, tableName, rowIndex, columnName) {
    const { request, rows } = await source.readPage(tableName);
    return findCellLink(request.table, rows[rowIndex], columnName);
  }

  async function readLinkedValues(target, link, columnName) {
    expect(link.database).toBe(target.database);
    return listColumnValues(
      await target.readPage(link.tableName, { key: link.rowKey }),
      columnName,
    );
  }

  it('follows a binary key to its own table', async () => {
    const link = await findLink(tables, 'binary_keys', 1, 'parent_id');

    expect(await readLinkedValues(tables, link, 'label')).toEqual(['parent']);
  });

  it('matches both columns of a composite key', async () => {
    const link = await findLink(tables, 'composite_children', 0, 'code');

    expect(await readLinkedValues(tables, link, 'label')).toEqual(['us-1']);
  });

  it('has no link for a composite key with a NULL part', async () => {
    expect(await findLink(tables, 'composite_children', 1, 'code')).toBeNull();
  });

  it('follows a key into another database', async () => {
    const link = await findLink(otherTables, 'audits', 1, 'key_id');

    expect(await readLinkedValues(tables, link, 'label')).toEqual(['odd']);
  });

  it.each([
    [0, []],
    [1, ['1']],
  ])(
    'lists the children of composite parent %i',
    async (rowIndex, expected) => {
      const { request, rows } = await tables.readPage('composite_parents');
      const [key] = listReferencingKeys([tables.schema], request.table);

      const link = getChildLink(request.table, rows[rowIndex], key);

      expect(await readLinkedValues(tables, link, 'id')).toEqual(expected);
    },
  );

  it('lists children in another database', async () => {
    const { request, rows } = await tables.readPage('bigint_keys');
    const [key] = listReferencingKeys(
      await loadReferencingSchemas(tables.session, tables.database),
      request.table,
    );

    const link = getChildLink(request.table, rows[1], key);

    expect(await readLinkedValues(otherTables, link, 'id')).toEqual(['2']);
  });

  it('looks up a parent by its numeric key', async () => {
    const table = findTable(tables.schema, QUOTED_TABLE_NAME);

    const page = await lookUpRows(tables.session, {
      table,
      foreignKey: { refColumns: ['key'] },
      search: '2',
    });

    expect(listColumnValues(page, 'key')).toEqual(['2']);
  });

  it('names a cascade into another database', async () => {
    const otherSchemas = await loadReferencingSchemas(
      tables.session,
      tables.database,
    );

    const cascades = listCascades(
      tables.schema,
      { type: 'delete', tableName: 'bigint_keys' },
      otherSchemas,
    );

    expect(cascades).toEqual([
      { tableName: `${otherTables.database}.audits`, effect: 'delete' },
    ]);
  });
});
