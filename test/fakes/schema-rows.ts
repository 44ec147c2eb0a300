import type { Table } from '../../src/database/schema';

function listColumnRows({ name, columns }) {
  return columns.map((column, index) => [
    'columns',
    name,
    column.name,
    String(index + 1),
    column.type,
    column.nullable ? 'YES' : 'NO',
    column.default,
    [
      column.autoIncrement && 'auto_increment',
      column.isGenerated && 'VIRTUAL GENERATED',
      column.isInvisible && 'INVISIBLE',
    ]
      .filter(Boolean)
      .join(', '),
  ]);
}

function listIndexRows({ name, primaryKey, indexes }) {
  return [
    { name: 'PRIMARY', columns: primaryKey, isUnique: true },
    ...indexes.filter(key => key.name !== 'PRIMARY'),
  ].flatMap(key =>
    key.columns.map((column, index) => [
      'indexes',
      name,
      key.name,
      String(index + 1),
      column,
      key.isUnique ? '0' : '1',
    ]),
  );
}

function listForeignKeyRows({ name, foreignKeys }) {
  return foreignKeys.flatMap(key => [
    ...key.columns.map((column, index) => [
      'foreignKeys',
      name,
      key.name,
      String(index + 1),
      column,
      key.refDatabase,
      key.refTable,
      key.refColumns[index],
    ]),
    ['actions', name, key.name, key.onDelete, key.onUpdate],
  ]);
}

/** Returns what MariaDB answers to `buildSchemaSql` for `tables`. */
export function listSchemaRows(tables: Table[]) {
  return tables.flatMap(table => [
    [
      'tables',
      table.name,
      table.isView ? 'VIEW' : 'BASE TABLE',
      table.rowEstimate?.toString() ?? null,
    ],
    ...listColumnRows(table),
    ...listIndexRows(table),
    ...listForeignKeyRows(table),
  ]);
}
