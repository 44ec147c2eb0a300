import { range } from 'es-toolkit';
import { buildAskEntry } from '../../test/fakes/build-ask-entry';
import { buildTable } from '../../test/fakes/sample-schema';
import { buildAskRequest } from './build-ask-request';

const NEW_ENTRY = buildAskEntry('new', {
  status: 'pending',
  modelSql: undefined,
  sql: '',
});
const CUSTOMERS = buildTable('customers');
const ORDERS = buildTable(
  'orders',
  { id: 'int', customer_id: { references: 'customers.id', default: '42' } },
  { rowEstimate: 900 },
);

function buildSchema(tables = []) {
  return { database: 'shop', fetchedAt: '2027-01-08T09:00:00.000Z', tables };
}

it('copies names, types and keys, and nothing else', () => {
  expect(
    buildAskRequest(NEW_ENTRY, [], buildSchema([CUSTOMERS, ORDERS])),
  ).toEqual({
    requestId: 'request-new',
    question: 'Question new',
    history: [],
    schema: {
      tables: [
        {
          name: 'customers',
          columns: [{ name: 'id', type: 'int' }],
          primaryKey: ['id'],
          foreignKeys: [],
        },
        {
          name: 'orders',
          columns: [
            { name: 'id', type: 'int' },
            { name: 'customer_id', type: 'int' },
          ],
          primaryKey: ['id'],
          foreignKeys: [
            {
              columns: ['customer_id'],
              refTable: 'customers',
              refColumns: ['id'],
            },
          ],
        },
      ],
    },
  });
});

it('omits a foreign key into another database', () => {
  const orders = {
    ...ORDERS,
    foreignKeys: [{ ...ORDERS.foreignKeys[0], refDatabase: 'crm' }],
  };

  const body = buildAskRequest(NEW_ENTRY, [], buildSchema([CUSTOMERS, orders]));

  expect(body.schema.tables[1].foreignKeys).toEqual([]);
});

it('sends fewer tables when 150 would exceed 1 MB in UTF-8', () => {
  const tables = range(150).map(index =>
    buildTable(`table_${index}`, { kind: `enum('${'語'.repeat(3000)}')` }),
  );

  const body = buildAskRequest(
    { ...NEW_ENTRY, question: 'Count table_149' },
    [],
    buildSchema(tables),
  );

  expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(1024 * 1024);
  expect(body.schema.tables.map(table => table.name)).toContain('table_149');
});

describe('history', () => {
  function listSentSql(conversation, entry = NEW_ENTRY) {
    return buildAskRequest(entry, conversation, buildSchema()).history.map(
      turn => turn.sql,
    );
  }

  it('holds the last five answers, oldest first', () => {
    const conversation = [...'1234567'].map(id => buildAskEntry(id));

    expect(listSentSql(conversation)).toEqual([
      'SELECT 3',
      'SELECT 4',
      'SELECT 5',
      'SELECT 6',
      'SELECT 7',
    ]);
  });

  it('holds the original of edited SQL', () => {
    expect(
      listSentSql([buildAskEntry('1', { sql: "SELECT 'secret'" })]),
    ).toEqual(['SELECT 1']);
  });

  it('omits hand-written SQL', () => {
    expect(
      listSentSql([buildAskEntry('1', { question: '', modelSql: undefined })]),
    ).toEqual([]);
  });

  it('omits the answers after a retried entry', () => {
    expect(
      listSentSql([buildAskEntry('1'), NEW_ENTRY, buildAskEntry('2')]),
    ).toEqual(['SELECT 1']);
  });

  it('omits SQL that the model has corrected', () => {
    const repair = { entryId: '1', errorNumber: 1054 };

    expect(
      listSentSql([buildAskEntry('1'), buildAskEntry('2', { repair })]),
    ).toEqual(['SELECT 2']);
  });
});

it('sends a repair with the history of the repaired question', () => {
  const entry = {
    ...NEW_ENTRY,
    repair: { entryId: '2', errorNumber: 1054, offset: 7 },
  };
  const conversation = [...'123'].map(id => buildAskEntry(id));

  const { history, repair } = buildAskRequest(
    entry,
    conversation,
    buildSchema(),
  );

  expect({ history, repair }).toEqual({
    history: [{ question: 'Question 1', sql: 'SELECT 1' }],
    repair: { sql: 'SELECT 2', errorNumber: 1054, offset: 7 },
  });
});
