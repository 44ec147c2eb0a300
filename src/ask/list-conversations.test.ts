import { buildAskEntry } from '../../test/fakes/build-ask-entry';
import { listConversations } from './list-conversations';

const ENTRIES = [
  buildAskEntry('1', {
    conversationId: 'a',
    createdAt: '2027-01-01T10:00:00.000Z',
  }),
  buildAskEntry('2', {
    conversationId: 'b',
    createdAt: '2027-01-02T10:00:00.000Z',
    question: '',
    sql: '\nSELECT *\r\n  FROM orders',
  }),
  buildAskEntry('3', {
    conversationId: 'a',
    createdAt: '2027-01-03T10:00:00.000Z',
    question: 'Only cafés',
  }),
];

it('orders by the last entry and takes a one-line title from the first', () => {
  expect(listConversations(ENTRIES, '')).toEqual([
    { id: 'a', title: 'Question 1', updatedAt: '2027-01-03T10:00:00.000Z' },
    {
      id: 'b',
      title: 'SELECT * FROM orders',
      updatedAt: '2027-01-02T10:00:00.000Z',
    },
  ]);
});

it.each([
  [' CAFES ', 'a'],
  ['orders', 'b'],
])('finds %j in conversation %s', (query, id) => {
  expect(listConversations(ENTRIES, query)).toMatchObject([{ id }]);
});
