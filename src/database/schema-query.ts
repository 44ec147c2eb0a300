import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { mapValues } from 'es-toolkit';
import type { CellValue } from './query';

/** One SELECT per information_schema view. `filter` is completed with the database name. */
const SOURCES = {
  tables: {
    view: 'TABLES',
    filter: 'TABLE_SCHEMA',
    fields: {
      table: 'TABLE_NAME',
      type: 'TABLE_TYPE',
      rowEstimate: 'TABLE_ROWS',
    },
  },
  columns: {
    view: 'COLUMNS',
    filter: 'TABLE_SCHEMA',
    fields: {
      table: 'TABLE_NAME',
      name: 'COLUMN_NAME',
      position: 'ORDINAL_POSITION',
      type: 'COLUMN_TYPE',
      isNullable: 'IS_NULLABLE',
      default: 'COLUMN_DEFAULT',
      extra: 'EXTRA',
    },
  },
  indexes: {
    view: 'STATISTICS',
    filter: 'TABLE_SCHEMA',
    fields: {
      table: 'TABLE_NAME',
      name: 'INDEX_NAME',
      position: 'SEQ_IN_INDEX',
      // A functional key part, which only MySQL 8.0.13 and later have, names no column.
      column:
        "COALESCE(COLUMN_NAME /*!80013 , CONCAT('(', EXPRESSION, ')') */)",
      isNonUnique: 'NON_UNIQUE',
    },
  },
  foreignKeys: {
    view: 'KEY_COLUMN_USAGE',
    filter: 'REFERENCED_TABLE_NAME IS NOT NULL AND TABLE_SCHEMA',
    fields: {
      table: 'TABLE_NAME',
      name: 'CONSTRAINT_NAME',
      position: 'ORDINAL_POSITION',
      column: 'COLUMN_NAME',
      refDatabase: 'REFERENCED_TABLE_SCHEMA',
      refTable: 'REFERENCED_TABLE_NAME',
      refColumn: 'REFERENCED_COLUMN_NAME',
    },
  },
  actions: {
    view: 'REFERENTIAL_CONSTRAINTS',
    filter: 'CONSTRAINT_SCHEMA',
    fields: {
      table: 'TABLE_NAME',
      name: 'CONSTRAINT_NAME',
      onDelete: 'DELETE_RULE',
      onUpdate: 'UPDATE_RULE',
    },
  },
} as const;

type Source = keyof typeof SOURCES;
type NullableField = 'rowEstimate' | 'default' | 'extra';

export type SchemaRow<Name extends Source> = {
  [Field in keyof (typeof SOURCES)[Name]['fields']]: Field extends NullableField
    ? string | null
    : string;
};
export type SchemaRows = { [Name in Source]: SchemaRow<Name>[] };

const FIELD_NAMES = mapValues(SOURCES, source => Object.keys(source.fields));
const FIELD_COUNT = Math.max(
  ...Object.values(FIELD_NAMES).map(names => names.length),
);

/**
 * Builds one text query, which takes one round trip. The views are concatenated, not joined:
 * MariaDB joins them in quadratic time and compares their names without regard to case.
 */
export function buildSchemaSql(database: string): string {
  // A hexadecimal literal means the same under every sql_mode.
  const literal = `_utf8mb4 X'${bytesToHex(utf8ToBytes(database))}'`;
  return Object.entries(SOURCES)
    .map(([name, { view, filter, fields }]) => {
      // The views' collations differ, which UNION refuses.
      const values = Object.values(fields).map(
        expression => `CONVERT(${expression} USING utf8mb4)`,
      );
      const padding = Array(FIELD_COUNT - values.length).fill('NULL');
      const selectList = [`'${name}'`, ...values, ...padding].join(', ');
      return `SELECT ${selectList} FROM information_schema.${view} WHERE ${filter} = ${literal}`;
    })
    .join('\nUNION ALL\n');
}

/** Splits the result of `buildSchemaSql` by source and names its values. */
export function parseSchemaRows(rows: CellValue[][]): SchemaRows {
  const records = mapValues(SOURCES, (): unknown[] => []);
  for (const row of rows) {
    const source = row[0] as Source;
    const record: Record<string, unknown> = {};
    FIELD_NAMES[source].forEach((name, index) => {
      record[name] = row[index + 1];
    });
    records[source].push(record);
  }
  return records as SchemaRows;
}
