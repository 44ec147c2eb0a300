import { utf8ToBytes } from '@noble/hashes/utils.js';
import { takeWhile } from 'es-toolkit';
import type { ApiSchemas } from '../api/types';
import type { DatabaseSchema, Table } from '../database/schema';
import type { AskEntry } from './ask-entry';
import { selectTables } from './select-tables';

export const MAX_TABLE_COUNT = 150;
const MAX_HISTORY_LENGTH = 5;
const MAX_BODY_BYTE_COUNT = 1024 * 1024;

export type AskRequest = ApiSchemas['AskRequest'];

/**
 * Builds the body of `POST /ask` for `entry`, given the entries of its `conversation`, oldest first.
 * No other function puts data from the user's database into a request, and each field is copied by name.
 */
export function buildAskRequest(
  entry: AskEntry,
  conversation: AskEntry[],
  schema: DatabaseSchema,
): AskRequest {
  const history = buildHistory(entry, conversation);
  const earlierSql = history.map(turn => turn.sql);
  const repair = buildRepair(entry, conversation);

  function buildBody(maxTableCount: number): AskRequest {
    const tables = selectTables(
      schema.tables,
      entry.question,
      maxTableCount,
      repair ? [...earlierSql, repair.sql] : earlierSql,
    );
    const body = {
      requestId: entry.requestId,
      question: entry.question,
      history,
      repair,
      schema: { tables: copyTables(tables, schema.database) },
    };
    const byteCount = utf8ToBytes(JSON.stringify(body)).length;
    return byteCount > MAX_BODY_BYTE_COUNT && tables.length > 1
      ? buildBody(Math.floor(tables.length / 2))
      : body;
  }

  return buildBody(MAX_TABLE_COUNT);
}

/** Lists the answered questions before `entry`, without those whose SQL the model has since corrected. */
function buildHistory(
  entry: AskEntry,
  conversation: AskEntry[],
): ApiSchemas['AskHistoryEntry'][] {
  const questionId = entry.repair?.entryId ?? entry.id;
  const repairedIds = conversation
    .filter(({ modelSql }) => modelSql !== undefined)
    .map(({ repair }) => repair?.entryId);
  return takeWhile(conversation, ({ id }) => id !== questionId)
    .filter(({ id }) => !repairedIds.includes(id))
    .flatMap(({ question, modelSql }) =>
      modelSql === undefined ? [] : { question, sql: modelSql },
    )
    .slice(-MAX_HISTORY_LENGTH);
}

function buildRepair(
  { repair }: AskEntry,
  conversation: AskEntry[],
): ApiSchemas['AskRepair'] | undefined {
  const sql = conversation.find(({ id }) => id === repair?.entryId)?.modelSql;
  return repair && sql !== undefined
    ? { sql, errorNumber: repair.errorNumber, offset: repair.offset }
    : undefined;
}

/** Omits a foreign key whose target is not among `tables`, which includes every key into another database. */
function copyTables(
  tables: Table[],
  database: string,
): ApiSchemas['AskTable'][] {
  const tableNames = new Set(tables.map(table => table.name));
  return tables.map(table => ({
    name: table.name,
    columns: table.columns.map(({ name, type }) => ({ name, type })),
    primaryKey: table.primaryKey,
    foreignKeys: table.foreignKeys
      .filter(
        key => key.refDatabase === database && tableNames.has(key.refTable),
      )
      .map(({ columns, refTable, refColumns }) => ({
        columns,
        refTable,
        refColumns,
      })),
  }));
}
