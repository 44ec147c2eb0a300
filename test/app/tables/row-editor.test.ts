import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { pressAndroidBack } from '../../device-events';
import { pressButton } from '../../render-app';
import {
  buildOrders,
  createOrderServices,
  listStatements,
  renderOrders,
  typeText,
} from './render-orders';

async function renderEditor(options) {
  const services = await renderOrders(options);
  await pressButton('id: 1');
  await pressButton('Edit');
  await screen.findByText('· No matching row');
  return services;
}

async function saveRow(dbDriver) {
  await pressButton('Save');
  await screen.findByText('1 row affected');
  await screen.findByRole('button', { name: 'Refresh rows', busy: false });
  return listStatements(dbDriver, /^(INSERT|UPDATE)/);
}

it('updates only the changed column', async () => {
  const { dbDriver } = await renderEditor();
  await typeText('total', '12.50');

  const [{ sql, parameters }] = await saveRow(dbDriver);

  expect(sql).toMatch(/SET `total` = [^`]+ WHERE/);
  expect(parameters).toEqual(['12.50', '1', '10.00']);
});

it('omits untouched fields from an insert', async () => {
  const { dbDriver } = await renderOrders();
  await pressButton('Add row');
  await typeText('note', 'Rush');

  expect(await saveRow(dbDriver)).toEqual([
    {
      sql: 'INSERT INTO `shop`.`orders` (`note`) VALUES (?)',
      parameters: ['Rush'],
    },
  ]);
});

it('explains an ambiguous number and sends nothing', async () => {
  const { dbDriver } = await renderEditor();
  await typeText('total', '1,5');

  await pressButton('Save');

  expect(await screen.findByText(/A comma could mean/)).toBeOnTheScreen();
  expect(listStatements(dbDriver, /^UPDATE/)).toEqual([]);
});

it('offers no input for a truncated value until it is loaded whole', async () => {
  const services = createOrderServices(buildOrders([1], 'x'.repeat(1001)));
  services.dbDriver.onQuery('`note` FROM', buildOrders([1], 'x'.repeat(3000)));
  await renderEditor({ services });
  expect(screen.queryByLabelText('note')).toBeNull();

  await pressButton('Load to edit');

  expect(await screen.findByLabelText('note')).toHaveDisplayValue(
    'x'.repeat(3000),
  );
});

describe('a value of 2 MB', () => {
  const largeText = 'x'.repeat(2_000_000);

  async function loadLargeValue() {
    const services = createOrderServices(buildOrders([1], 'x'.repeat(1001)));
    services.dbDriver.onQuery('`note` FROM', buildOrders([1], largeText));
    await renderEditor({ services });
    await pressButton('Load to edit');
    await screen.findByText('Too long to edit here.');
    return services;
  }

  it('never reaches a text input', async () => {
    await loadLargeValue();

    expect(screen.queryByLabelText('note')).toBeNull();
  });

  it('can be replaced', async () => {
    const { dbDriver } = await loadLargeValue();
    await pressButton('Replace');
    await typeText('note', 'Fragile');

    const [{ parameters }] = await saveRow(dbDriver);

    expect(parameters[0]).toBe('Fragile');
  });

  it('is saved whole after it is pasted', async () => {
    const { dbDriver } = await renderEditor();
    await typeText('note', largeText);

    const [{ parameters }] = await saveRow(dbDriver);

    expect(parameters[0]).toHaveLength(largeText.length);
  });
});

it('restores the text when NULL is turned off again', async () => {
  await renderEditor();
  await typeText('note', 'Fragile');

  fireEvent.press(screen.getByLabelText('note is NULL'));
  fireEvent.press(screen.getByLabelText('note is NULL'));

  expect(screen.getByLabelText('note')).toHaveDisplayValue('Fragile');
});

it('has nothing to save after the only change is undone', async () => {
  await renderEditor();
  await typeText('total', '12.50');

  await pressButton('Undo the change to total');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before Android back discards a change', async () => {
  await renderEditor();
  await typeText('total', '12.50');

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the input when saving fails offline', async () => {
  const { networkStatus } = await renderEditor();
  await typeText('total', '12.50');
  await act(async () => networkStatus.setOnline(false));

  await pressButton('Save');

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByLabelText('total')).toHaveDisplayValue('12.50');
});

it('reports a row that is gone', async () => {
  const { dbDriver } = await renderEditor();
  dbDriver.onQuery('`orders`', { rows: [], affectedRowCount: 0 });
  await typeText('total', '12.50');

  await pressButton('Save');

  expect(await screen.findByText('This row is gone')).toBeOnTheScreen();
});

it('offers a keyboard with a point and a minus sign for a decimal', async () => {
  await renderEditor();

  expect(screen.getByLabelText('total')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

it('moves past a picker to the next input on the return key', async () => {
  await renderEditor();

  fireEvent(screen.getByLabelText('customer_id'), 'submitEditing');

  expect(
    TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'],
  ).toBe('total');
});

it('does not show the previous write’s outcome over a new editor', async () => {
  const { dbDriver } = await renderEditor();
  await typeText('total', '12.50');
  await saveRow(dbDriver);

  await pressButton('Add row');

  expect(screen.queryByText('1 row affected')).toBeNull();
});
