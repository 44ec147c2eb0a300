import { formatColumnDefault } from './column-default';
import { compareNames } from './compare-names';
import type { DatabaseSession } from './database-session';
import type { ServerVersion } from './db-driver';
import type { DatabaseSchema, ForeignKey, Index, Table } from './schema';
import {
  buildSchemaSql,
  parseSchemaRows,
  type SchemaRow,
  type SchemaRows,
} from './schema-query';

type Group<Row> = [Row, ...Row[]];

/** Uses a Map because a table or key can be named `constructor` or `__proto__`. */
function groupRows<Field extends string, Row extends Record<Field, string>>(
  rows: Row[],
  field: Field,
): Map<string, Group<Row>> {
  const groups = new Map<string, Group<Row>>();
  for (const row of rows) {
    const group = groups.get(row[field]);
    if (group) {
      group.push(row);
    } else {
      groups.set(row[field], [row]);
    }
  }
  return groups;
}

function sortByPosition<Row extends { position: string }>(rows: Row[]): Row[] {
  return rows.sort(
    (left, right) => Number(left.position) - Number(right.position),
  );
}

/** Returns each key's parts in key order, and the keys in name order. */
function groupKeyParts<Row extends { name: string; position: string }>(
  rows: Row[],
): Group<Row>[] {
  return [...groupRows(sortByPosition(rows), 'name').values()].sort(
    ([left], [right]) => compareNames(left.name, right.name),
  );
}

function buildIndexes(rows: SchemaRows['indexes']): Index[] {
  return groupKeyParts(rows)
    .map(parts => ({
      name: parts[0].name,
      columns: parts.map(part => part.column),
      isUnique: parts[0].isNonUnique === '0',
    }))
    .sort(
      (left, right) =>
        Number(right.name === 'PRIMARY') - Number(left.name === 'PRIMARY'),
    );
}

function buildForeignKeys(
  rows: SchemaRows['foreignKeys'],
  actionRows: SchemaRows['actions'],
): ForeignKey[] {
  return groupKeyParts(rows).map(parts => {
    const { name, refDatabase, refTable } = parts[0];
    const actions = actionRows.find(row => row.name === name);
    return {
      name,
      columns: parts.map(part => part.column),
      refDatabase,
      refTable,
      refColumns: parts.map(part => part.refColumn),
      onDelete: actions?.onDelete ?? null,
      onUpdate: actions?.onUpdate ?? null,
    };
  });
}

/**
 * MySQL lists a composite foreign key without the columns that the account cannot read, which
 * would link to the wrong rows. Its index is listed whole, and shows whether columns are missing.
 */
function isTruncated(
  key: ForeignKey,
  indexes: Index[],
  isHidden: (column: string) => boolean,
): boolean {
  const isConfirmedBy = ({ columns }: Index): boolean =>
    key.columns.every((column, index) => columns[index] === column) &&
    !columns.slice(0, key.columns.length + 1).some(isHidden);
  return (
    indexes.some(index => index.columns.some(isHidden)) &&
    !indexes.some(isConfirmedBy)
  );
}

function buildTable(
  { table: name, type, rowEstimate }: SchemaRow<'tables'>,
  rows: Omit<SchemaRows, 'tables'>,
  engine: ServerVersion['engine'],
): Table {
  const columnNames = new Set(rows.columns.map(column => column.name));
  const isHidden = (column: string): boolean =>
    !columnNames.has(column) && !column.startsWith('(');
  const indexes = buildIndexes(rows.indexes);
  // A key with a column that the account cannot read identifies no row.
  const primaryKey =
    indexes.find(
      index => index.name === 'PRIMARY' && !index.columns.some(isHidden),
    )?.columns ?? [];
  const isView = type.endsWith('VIEW');

  return {
    name,
    isView,
    rowEstimate: isView || rowEstimate === null ? null : Number(rowEstimate),
    columns: sortByPosition(rows.columns).map(column => {
      const extra = column.extra ?? '';
      return {
        name: column.name,
        type: column.type,
        nullable: column.isNullable === 'YES',
        default: formatColumnDefault(column, engine),
        isPk: primaryKey.includes(column.name),
        autoIncrement: extra.includes('auto_increment'),
        isGenerated: /VIRTUAL|STORED|PERSISTENT/.test(extra),
        isInvisible: extra.includes('INVISIBLE'),
      };
    }),
    primaryKey,
    indexes,
    foreignKeys: buildForeignKeys(rows.foreignKeys, rows.actions).filter(
      key =>
        !key.columns.some(isHidden) && !isTruncated(key, indexes, isHidden),
    ),
  };
}

/** Reads, in one round trip, the structure of `database`, which need not be the session's own. */
export async function loadSchema(
  session: DatabaseSession,
  database: string,
  signal?: AbortSignal,
): Promise<DatabaseSchema> {
  const result = await session.runRead(
    { sql: buildSchemaSql(database) },
    signal,
  );
  const rows = parseSchemaRows(result.rows);
  const columns = groupRows(rows.columns, 'table');
  const indexes = groupRows(rows.indexes, 'table');
  const foreignKeys = groupRows(rows.foreignKeys, 'table');
  const actions = groupRows(rows.actions, 'table');

  const tables = rows.tables
    .map(row =>
      buildTable(
        row,
        {
          columns: columns.get(row.table) ?? [],
          indexes: indexes.get(row.table) ?? [],
          foreignKeys: foreignKeys.get(row.table) ?? [],
          actions: actions.get(row.table) ?? [],
        },
        session.server.engine,
      ),
    )
    .sort((left, right) => compareNames(left.name, right.name));
  return { database, fetchedAt: new Date().toISOString(), tables };
}
