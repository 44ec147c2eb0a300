import { groupBy, isSubset, uniq, uniqBy } from 'es-toolkit';
import type { DatabaseSchema, ForeignKey, Table } from '../database/schema';
import { quoteIdentifier } from '../sql/quote-identifier';
import { parseColumnType } from '../tables/column-type';
import { formatTableName } from '../tables/qualified-table';
import { limitColumns, type Box } from './box';

/** One foreign key. The child is the table that declares it. */
export interface Relationship {
  childId: string;
  childColumns: string[];
  parentId: string;
  parentColumns: string[];
  /** A unique index allows at most one child row for a parent row. */
  isOneToOne: boolean;
  /** A nullable column allows a child row without a parent row. */
  isOptional: boolean;
  /** The key's index among the child's foreign keys. */
  keyIndex: number;
}

export interface Diagram {
  boxes: Box[];
  relationships: Relationship[];
}

function getParentTitle(key: ForeignKey, database: string): string {
  return formatTableName(
    { database: key.refDatabase, name: key.refTable },
    database,
  );
}

function getQualifiedName(database: string, tableName: string): string {
  return `${quoteIdentifier(database)}.${quoteIdentifier(tableName)}`;
}

function getQualifiedParentName(key: ForeignKey): string {
  return getQualifiedName(key.refDatabase, key.refTable);
}

function buildTableBox(
  table: Table,
  database: string,
  incomingKeys: ForeignKey[] = [],
): Box {
  const keyColumns = table.foreignKeys.flatMap(key => key.columns);
  const referencedColumns = new Set(
    incomingKeys.flatMap(key => key.refColumns).map(name => name.toLowerCase()),
  );
  return limitColumns({
    id: table.name,
    kind: table.isView ? 'view' : 'table',
    database,
    tableName: table.name,
    title: table.name,
    columns: table.columns.map(({ name, type, isPk }) => ({
      name,
      type: parseColumnType(type).name,
      isPrimaryKey: isPk,
      isForeignKey: keyColumns.includes(name),
      isReferenced: referencedColumns.has(name.toLowerCase()),
    })),
    hiddenColumnCount: 0,
    parentTitles: uniq(
      table.foreignKeys.map(key => getParentTitle(key, database)),
    ),
  });
}

/** Only the referenced columns of the parent of `key` are known. */
function buildExternalBox(
  key: ForeignKey,
  database: string,
  incomingKeys: ForeignKey[] = [],
): Box {
  const columnNames = incomingKeys.flatMap(({ refColumns }) => refColumns);
  return {
    id: getQualifiedParentName(key),
    kind: 'external',
    database: key.refDatabase,
    tableName: key.refTable,
    title: getParentTitle(key, database),
    columns: uniqBy(columnNames, name => name.toLowerCase()).map(name => ({
      name,
      type: '',
      isPrimaryKey: false,
      isForeignKey: false,
      isReferenced: true,
    })),
    hiddenColumnCount: 0,
    parentTitles: [],
  };
}

export function buildDiagram({ database, tables }: DatabaseSchema): Diagram {
  const tableNames = new Set(tables.map(table => table.name));
  const foreignKeys = tables.flatMap(table => table.foreignKeys);
  const keysByParent = groupBy(foreignKeys, getQualifiedParentName);

  function isExternal(key: ForeignKey): boolean {
    return key.refDatabase !== database || !tableNames.has(key.refTable);
  }

  const tableBoxes = tables.map(table =>
    buildTableBox(
      table,
      database,
      keysByParent[getQualifiedName(database, table.name)],
    ),
  );
  const externalBoxes = uniqBy(
    foreignKeys.filter(isExternal),
    getQualifiedParentName,
  ).map(key =>
    buildExternalBox(key, database, keysByParent[getQualifiedParentName(key)]),
  );
  const relationships = tables.flatMap(table =>
    table.foreignKeys.map((key, keyIndex) => ({
      childId: table.name,
      childColumns: key.columns,
      parentId: isExternal(key) ? getQualifiedParentName(key) : key.refTable,
      parentColumns: key.refColumns,
      isOneToOne: table.indexes.some(
        index => index.isUnique && isSubset(key.columns, index.columns),
      ),
      isOptional: table.columns.some(
        column => column.nullable && key.columns.includes(column.name),
      ),
      keyIndex,
    })),
  );
  return { boxes: [...tableBoxes, ...externalBoxes], relationships };
}
