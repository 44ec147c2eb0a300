import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DatabaseError } from '../../../src/database/database-error';
import { buildResult } from '../../fakes/fake-db-driver';
import { pressButton } from '../../render-app';
import { askQuestion, renderAsk, writeSql } from './ask-steps';

const INSERT_SQL = "INSERT INTO categories (name) VALUES ('Tea')";
const DELETE_SQL = 'DELETE FROM orders WHERE total = 0';

/** Makes the statements that match `pattern` wait until the returned function gives them a result. */
function delayQuery(dbDriver, pattern) {
  let finishQuery;
  const result = new Promise(resolve => (finishQuery = resolve));
  dbDriver.onQuery(pattern, () => result);
  return value => act(async () => finishQuery(value));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe.each([DELETE_SQL, 'DROP TABLE request_log'])(
  'if the database rejects %s',
  sql => {
    async function writeRejectedSql() {
      const { dbDriver } = await renderAsk();
      const prepareStatement = jest
        .spyOn(dbDriver, 'prepareStatement')
        .mockRejectedValue(
          new DatabaseError('serverError', 'Server returned errorNumber=1142', {
            errorNumber: 1142,
            serverMessage: 'Command denied',
          }),
        );
      await writeSql(sql);
      await screen.findByText('Command denied');
      return prepareStatement;
    }

    it('Run is disabled', async () => {
      await writeRejectedSql();

      expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
    });

    it('Run is enabled once "Recheck" passes', async () => {
      const prepareStatement = await writeRejectedSql();
      prepareStatement.mockRestore();

      await pressButton('Recheck');

      expect(
        await screen.findByRole('button', { name: 'Run', disabled: false }),
      ).toBeOnTheScreen();
    });
  },
);

describe('a read', () => {
  it('runs once if it finishes between the taps of a double tap', async () => {
    const { dbDriver } = await renderAsk();
    await askQuestion();
    await screen.findByText('Tables and columns exist');
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());

    await pressButton('Run');
    await screen.findByText('The query returned no rows.');
    await pressButton('Run');
    await screen.findByText('The query returned no rows.');

    expect(dbDriver.queries).toMatchObject([
      { sql: 'SELECT id FROM orders LIMIT 500' },
    ]);
  });

  it('names the time zone of TIMESTAMP values', async () => {
    const { dbDriver } = await renderAsk();
    dbDriver.onQuery(
      'FROM orders',
      buildResult({ paid_at: 'timestamp' }, [['2027-01-08 10:00:00']]),
    );
    await askQuestion();

    await pressButton('Run');

    expect(await screen.findByText('Timestamps are in UTC.')).toBeOnTheScreen();
  });

  it('is cancelled on leaving the tab', async () => {
    const { dbDriver } = await renderAsk();
    delayQuery(dbDriver, 'FROM orders');
    await askQuestion();
    await pressButton('Run');
    await waitFor(() => expect(dbDriver.queries).toHaveLength(1));

    fireEvent.press(screen.getByRole('tab', { name: 'Dashboards' }));

    await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
  });

  it('loses its result when its SQL is edited', async () => {
    const { dbDriver } = await renderAsk();
    dbDriver.onQuery('FROM orders', buildResult(['id'], [['7']]));
    await askQuestion();
    await pressButton('Run');
    await screen.findByText('1 row · 12 ms');

    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('SQL'), 'SELECT 1');
    await pressButton('Done');

    await screen.findByText('Edited by you');
    expect(screen.queryByText('1 row · 12 ms')).toBeNull();
  });
});

describe('a write', () => {
  it('cannot be confirmed by a double tap on Run', async () => {
    await renderAsk();
    await writeSql(INSERT_SQL);

    fireEvent.press(
      await screen.findByRole('button', { name: 'Run', disabled: false }),
    );

    expect(screen.getByRole('button', { name: 'Insert rows' })).toBeDisabled();
  });

  it('continues after its conversation is closed, and reports its outcome', async () => {
    const { dbDriver } = await renderAsk();
    const finishQuery = delayQuery(dbDriver, 'INSERT');
    await writeSql(INSERT_SQL);
    await pressButton('Run');
    await pressButton('Insert rows');

    await pressButton('New question');
    await finishQuery({ affectedRowCount: 1 });

    expect(await screen.findByText('1 row affected')).toBeOnTheScreen();
    expect(dbDriver.cancelCount).toBe(0);
  });

  it('is not repeated after the connection drops', async () => {
    const { dbDriver } = await renderAsk();
    delayQuery(dbDriver, 'INSERT');
    await writeSql(INSERT_SQL);
    await pressButton('Run');
    await pressButton('Insert rows');
    await waitFor(() => expect(dbDriver.queries).toHaveLength(1));

    await act(async () => dbDriver.dropConnections());

    await screen.findByText('Outcome unknown');
    await screen.findByRole('button', { name: 'Run', disabled: false });
    expect(dbDriver.queries).toEqual([{ sql: INSERT_SQL }]);
  });

  it('loses its open confirmation when the session ends', async () => {
    const { networkStatus } = await renderAsk();
    await writeSql(INSERT_SQL);
    await pressButton('Run');
    await screen.findByText('Insert rows into categories?');

    await act(async () => networkStatus.setOnline(false));
    await act(async () => networkStatus.setOnline(true));

    await screen.findByRole('button', { name: 'Run', disabled: false });
    expect(screen.queryByText('Insert rows into categories?')).toBeNull();
  });

  it('shows no number if its count fails', async () => {
    const { dbDriver } = await renderAsk();
    dbDriver.onQuery(
      'COUNT(*)',
      new DatabaseError('queryTimeout', 'Server returned errorNumber=1969'),
    );
    await writeSql(DELETE_SQL);

    await pressButton('Run');

    await screen.findByText('The matching rows weren’t counted');
    expect(screen.getByText('Delete rows from orders?')).toBeOnTheScreen();
  });

  it('can be confirmed after its slow count is cancelled', async () => {
    const { dbDriver } = await renderAsk();
    delayQuery(dbDriver, 'COUNT(*)');
    await writeSql(DELETE_SQL);
    await pressButton('Run');

    await pressButton('Cancel query');

    await screen.findByRole('button', { name: 'Delete rows', disabled: false });
    await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
  });
});

it('keeps the second confirmation of DDL disabled until it is acknowledged', async () => {
  await renderAsk();
  await writeSql('DROP TABLE request_log');
  await pressButton('Run');

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Run DROP' })).toBeDisabled();
});
