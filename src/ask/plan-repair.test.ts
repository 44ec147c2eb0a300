import { buildAskEntry } from '../../test/fakes/build-ask-entry';
import { DatabaseError } from '../database/database-error';
import { planRepair } from './plan-repair';

const ENTRY = buildAskEntry('total');
const ERROR = new DatabaseError(
  'serverError',
  'Server returned errorNumber=1054',
  {
    errorNumber: 1054,
    serverMessage: "Unknown column 'total' in 'field list'",
  },
);

it('returns the error number and offset without the message', () => {
  expect(planRepair(ENTRY, ERROR, {})).toEqual({
    entryId: 'total',
    errorNumber: 1054,
    offset: 7,
  });
});

it('plans no repair of edited SQL', () => {
  expect(
    planRepair({ ...ENTRY, sql: 'SELECT total, 1' }, ERROR, {}),
  ).toBeUndefined();
});

it('plans no repair of a cancelled statement', () => {
  const error = new DatabaseError('queryCancelled', 'Statement was killed', {
    errorNumber: 1317,
  });

  expect(planRepair(ENTRY, error, {})).toBeUndefined();
});

it('plans no repair of a lock timeout', () => {
  const error = new DatabaseError(
    'serverError',
    'Server returned errorNumber=1205',
    { errorNumber: 1205 },
  );

  expect(planRepair(ENTRY, error, {})).toBeUndefined();
});
