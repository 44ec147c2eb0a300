import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressAndroidBack } from '../../device-events';
import { pressButton } from '../../render-app';
import { askQuestion, renderAsk, writeSql } from './ask-steps';

const LONG_SQL = `SELECT (${'1234567890 + '.repeat(500)}`;

function getTextColor(element) {
  return StyleSheet.flatten(element.props.style).color;
}

it('highlights SQL as it is typed', async () => {
  await renderAsk();
  await pressButton('Write SQL');

  fireEvent.changeText(screen.getByLabelText('SQL'), "SELECT ('paid'");

  const colors = ['SELECT', '(', "'paid'"].map(text =>
    getTextColor(screen.getByText(text, { includeHiddenElements: true })),
  );
  expect(new Set(colors).size).toBe(3);
});

it('hides the text of the input beneath the highlighting', async () => {
  await renderAsk();

  await pressButton('Write SQL');

  expect(getTextColor(screen.getByLabelText('SQL'))).toBe('#ffffff00');
});

it('keeps the text of the input visible if it is too long to highlight', async () => {
  await renderAsk();
  const visibleColor = getTextColor(screen.getByLabelText('Question'));
  await pressButton('Write SQL');

  fireEvent.changeText(screen.getByLabelText('SQL'), LONG_SQL);

  expect(getTextColor(screen.getByLabelText('SQL'))).toBe(visibleColor);
});

it('shows all of a saved statement that is too long to highlight', async () => {
  await renderAsk();

  await writeSql(LONG_SQL);

  const blocks = screen.getAllByText(/^.{200}/);
  expect(blocks.map(block => block.props.children).join('')).toBe(
    LONG_SQL.trim(),
  );
});

it('types a straight quote where the keyboard inserts a curly one', async () => {
  await renderAsk();
  await pressButton('Write SQL');

  fireEvent.changeText(screen.getByLabelText('SQL'), "SELECT ('山田");
  fireEvent.changeText(screen.getByLabelText('SQL'), "SELECT ('山田’");

  expect(screen.getByLabelText('SQL')).toHaveDisplayValue("SELECT ('山田'");
});

it('does not show a late verification for newer text', async () => {
  const { dbDriver } = await renderAsk();
  const finishCallbacks = [];
  dbDriver.prepareStatement = () =>
    new Promise(resolve => finishCallbacks.push(resolve));
  await pressButton('Write SQL');
  fireEvent.changeText(screen.getByLabelText('SQL'), 'SELECT id FROM orders');
  await waitFor(() => expect(finishCallbacks).toHaveLength(1));

  fireEvent.changeText(
    screen.getByLabelText('SQL'),
    'SELECT missing FROM orders',
  );
  finishCallbacks[0]();
  await waitFor(() => expect(finishCallbacks).toHaveLength(2));

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  expect(screen.queryByText('Tables and columns exist')).toBeNull();
});

it('prepares only the text at which typing pauses', async () => {
  const { dbDriver } = await renderAsk();
  await pressButton('Write SQL');
  const editor = screen.getByLabelText('SQL');

  fireEvent.changeText(editor, 'SELECT 1');
  fireEvent.changeText(editor, 'SELECT 12');
  await screen.findByText('Tables and columns exist');

  expect(dbDriver.preparedStatements).toEqual(['SELECT 12 LIMIT 500']);
});

it('asks before Android back discards typed SQL', async () => {
  await renderAsk();
  await pressButton('Write SQL');
  fireEvent.changeText(screen.getByLabelText('SQL'), 'SELECT (');

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('refuses a statement of more than 100,000 characters', async () => {
  await renderAsk();
  await pressButton('Write SQL');

  fireEvent.changeText(
    screen.getByLabelText('SQL'),
    `SELECT '${'a'.repeat(100_000)}'`,
  );

  expect(
    screen.getByText('It can have up to 100,000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('restores the generated SQL with its explanation', async () => {
  await renderAsk();
  await askQuestion();
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('SQL'), 'SELECT 1');
  await pressButton('Done');
  await screen.findByText('Edited by you');

  await pressButton('Edit');
  await pressButton('Restore the AI’s SQL');
  await pressButton('Done');

  expect(await screen.findByText('Lists orders.')).toBeOnTheScreen();
});
