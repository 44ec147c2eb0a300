import { z } from 'zod';

const columnSchema = z.object({
  name: z.string(),
  /** The declared type, such as "decimal(10,2) unsigned" or "enum('a','b')". */
  type: z.string(),
  nullable: z.boolean(),
  /** SQL text of the default, with string literals quoted. Null if there is none or it is NULL. */
  default: z.string().nullable(),
  isPk: z.boolean(),
  autoIncrement: z.boolean(),
  isGenerated: z.boolean(),
  isInvisible: z.boolean(),
});

const indexSchema = z.object({
  /** "PRIMARY" for the primary key. */
  name: z.string(),
  columns: z.array(z.string()),
  isUnique: z.boolean(),
});

const foreignKeySchema = z.object({
  name: z.string(),
  columns: z.array(z.string()),
  refDatabase: z.string(),
  refTable: z.string(),
  refColumns: z.array(z.string()),
  /** Referential actions, such as "CASCADE". Null if the account may not read them. */
  onDelete: z.string().nullable(),
  onUpdate: z.string().nullable(),
});

export const tableSchema = z.object({
  name: z.string(),
  isView: z.boolean(),
  rowEstimate: z.number().nullable(),
  columns: z.array(columnSchema),
  /** Column names in key order. Empty if the table has no primary key. */
  primaryKey: z.array(z.string()),
  indexes: z.array(indexSchema),
  foreignKeys: z.array(foreignKeySchema),
});

export type Column = z.infer<typeof columnSchema>;
export type Index = z.infer<typeof indexSchema>;
export type ForeignKey = z.infer<typeof foreignKeySchema>;
export type Table = z.infer<typeof tableSchema>;

export interface DatabaseSchema {
  database: string;
  /** ISO 8601. */
  fetchedAt: string;
  /** Sorted by name. */
  tables: Table[];
}
