import type { Column, Table } from '../../src/database/schema';

export const SAMPLE_DATABASE = 'shop';

/** A column's type, or its fields plus `references: 'table.column'`. */
type ColumnDefinition = string | (Partial<Column> & { references?: string });

/**
 * Builds a table with its keys and indexes. Columns are NOT NULL ints unless defined otherwise,
 * and a column named `id` is the auto-increment primary key.
 */
export function buildTable(
  name: string,
  definitions: Record<string, ColumnDefinition> = { id: 'int' },
  overrides: Partial<Table> = {},
): Table {
  const columns = [];
  const foreignKeys = [];
  for (const [columnName, definition] of Object.entries(definitions)) {
    const { references, ...fields } =
      typeof definition === 'string' ? { type: definition } : definition;
    columns.push({
      name: columnName,
      type: 'int',
      nullable: false,
      default: null,
      isPk: columnName === 'id',
      autoIncrement: columnName === 'id',
      isGenerated: false,
      isInvisible: false,
      ...fields,
    });
    if (references) {
      const [refTable, refColumn] = references.split('.');
      foreignKeys.push({
        name: `fk_${name}_${columnName}`,
        columns: [columnName],
        refDatabase: SAMPLE_DATABASE,
        refTable,
        refColumns: [refColumn],
        onDelete: 'RESTRICT',
        onUpdate: 'RESTRICT',
      });
    }
  }
  const primaryKey = columns
    .filter(column => column.isPk)
    .map(column => column.name);
  const indexes = foreignKeys.map(key => ({
    name: key.name,
    columns: key.columns,
    isUnique: false,
  }));
  if (primaryKey.length > 0) {
    indexes.unshift({ name: 'PRIMARY', columns: primaryKey, isUnique: true });
  }
  return {
    name,
    isView: false,
    rowEstimate: 0,
    columns,
    primaryKey,
    indexes,
    foreignKeys,
    ...overrides,
  };
}

export const SAMPLE_TABLES: Table[] = [
  buildTable(
    'addresses',
    {
      id: 'int',
      customer_id: { references: 'customers.id' },
      city: 'varchar(80)',
      country: 'char(2)',
    },
    { rowEstimate: 2_900 },
  ),
  buildTable(
    'categories',
    { id: 'int', name: 'varchar(60)' },
    { rowEstimate: 8 },
  ),
  buildTable(
    'customers',
    {
      id: 'int',
      name: 'varchar(120)',
      email: 'varchar(190)',
      created_at: { type: 'datetime', default: 'current_timestamp()' },
    },
    { rowEstimate: 2_400 },
  ),
  buildTable(
    'inventory',
    { id: 'int', product_id: { references: 'products.id' }, quantity: 'int' },
    { rowEstimate: 64 },
  ),
  buildTable(
    'order_items',
    {
      id: 'bigint',
      order_id: { type: 'bigint', references: 'orders.id' },
      product_id: { references: 'products.id' },
      quantity: 'int',
      unit_price: 'decimal(10,2)',
    },
    { rowEstimate: 41_000 },
  ),
  buildTable(
    'orders',
    {
      id: 'bigint',
      customer_id: { references: 'customers.id' },
      status: {
        type: "enum('pending','paid','shipped','refunded')",
        default: "'pending'",
      },
      total: 'decimal(10,2)',
      created_at: { type: 'datetime', default: 'current_timestamp()' },
      note: { type: 'text', nullable: true },
    },
    { rowEstimate: 18_000 },
  ),
  buildTable(
    'payments',
    {
      id: 'bigint',
      order_id: { type: 'bigint', references: 'orders.id' },
      method: "enum('card','cash','transfer')",
      amount: 'decimal(10,2)',
    },
    { rowEstimate: 17_000 },
  ),
  buildTable(
    'products',
    {
      id: 'int',
      category_id: { references: 'categories.id' },
      name: 'varchar(120)',
      price: 'decimal(10,2)',
    },
    { rowEstimate: 64 },
  ),
  buildTable(
    'request_log',
    { path: 'varchar(255)', logged_at: 'datetime' },
    { rowEstimate: 1_200_000 },
  ),
];
