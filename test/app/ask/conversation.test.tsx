import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { DatabaseError } from '../../../src/database/database-error';
import { createSignedInServices } from '../../api-services';
import { PHONE, pressAndroidBack } from '../../device-events';
import { pressButton, renderWorkspace } from '../../render-app';
import { askQuestion, renderAsk } from './ask-steps';

it('verifies an answer and runs nothing unprompted', async () => {
  const { dbDriver } = await renderAsk();

  await askQuestion();
  await screen.findByText('Tables and columns exist');

  expect(dbDriver.preparedStatements).toEqual([
    'SELECT id FROM orders LIMIT 500',
  ]);
  expect(dbDriver.queries).toEqual([]);
});

it('keeps a question of 2,001 characters whole and does not send it', async () => {
  await renderAsk();

  fireEvent.changeText(screen.getByLabelText('Question'), 'a'.repeat(2001));
  fireEvent(screen.getByLabelText('Question'), 'submitEditing');

  expect(
    screen.getByText(/up to 2,000 characters\. This one has 2,001/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'a'.repeat(2001),
  );
  expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
});

it('counts an emoji as one character and ignores outer white space', async () => {
  await renderAsk();

  fireEvent.changeText(
    screen.getByLabelText('Question'),
    ` ${'🧾'.repeat(2000)}\n`,
  );

  expect(screen.getByRole('button', { name: 'Ask' })).toBeEnabled();
});

it('shows the links, images, quotes and dashes of an explanation as plain text', async () => {
  const explanation =
    '![a](https://example.com/a.png) [b](https://example.com) "c" -- d';
  await renderAsk({ explanation });

  await askQuestion();
  await screen.findByText('Tables and columns exist');

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

it('keeps an answer readable offline and disables Run', async () => {
  const { networkStatus } = await renderAsk();
  await askQuestion();
  await screen.findByText('Tables and columns exist');

  await act(async () => networkStatus.setOnline(false));

  expect(
    await screen.findByRole('button', { name: 'Run', disabled: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('SELECT id FROM orders LIMIT 500')).toBeOnTheScreen();
});

it('disables Ask and shows the error if the schema cannot be loaded', async () => {
  const { services } = await createSignedInServices();
  services.dbDriver.onQuery(
    'information_schema',
    new DatabaseError('serverError', 'Server returned errorNumber=1021', {
      errorNumber: 1021,
      serverMessage: 'Disk full',
    }),
  );
  await renderWorkspace('Ask', { services });
  await screen.findByText('Disk full');

  fireEvent.changeText(screen.getByLabelText('Question'), 'List orders');

  expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
});

it('clears the whole history after confirmation', async () => {
  const { keyValueStorage } = await renderAsk();
  await askQuestion('First question');
  await pressButton('New question');
  await askQuestion('Second question');

  await pressButton('Clear history');
  await pressButton('Delete');

  await screen.findByText('No history yet');
  expect(await keyValueStorage.listKeys()).not.toContainEqual(
    expect.stringContaining('/ask/'),
  );
});

describe('on a phone', () => {
  it('opens a conversation from History', async () => {
    await renderAsk({ size: PHONE });
    await askQuestion('List orders');
    await pressButton('New question');

    await pressButton('History');
    await pressButton('List orders');

    expect(
      await screen.findByText('Tables and columns exist'),
    ).toBeOnTheScreen();
  });

  it('leaves History with Android back', async () => {
    await renderAsk({ size: PHONE });
    await pressButton('History');
    await screen.findByText('No history yet');

    await pressAndroidBack();

    expect(screen.getByText('Ask about shop')).toBeOnTheScreen();
  });
});
