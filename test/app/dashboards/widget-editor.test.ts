import { screen, waitFor } from '@testing-library/react-native';
import { PHONE, pressAndroidBack, setWindowSize } from '../../device-events';
import { buildDashboard, buildWidget } from '../../fakes/build-dashboard';
import { buildResult } from '../../fakes/fake-db-driver';
import { pressButton, selectOption } from '../../render-app';
import {
  createPendingResponse,
  fillField,
  renderDashboards,
  saveWidget,
} from './render-dashboards';

jest.useFakeTimers();

const SQL = 'SELECT month, total FROM sales';
const MONTHLY_TOTALS = buildResult({ month: 'text', total: 'number' }, [
  ['2026-01', '5'],
  ['2026-02', '7'],
]);

async function openEditor(sql = SQL, response = MONTHLY_TOTALS) {
  const services = await renderDashboards([buildDashboard('Sales')], {
    responses: { sales: response },
  });
  await pressButton('Add widget');
  await fillField('Title', 'Totals');
  await fillField('SQL', sql);
  return services;
}

it('chooses the type and columns from the first preview', async () => {
  const services = await openEditor();

  await pressButton('Run preview');
  await screen.findByLabelText(/^Line chart/);

  expect(await saveWidget(services)).toMatchObject([
    {
      title: 'Totals',
      sql: SQL,
      chartType: 'line',
      xColumn: 'month',
      yColumns: ['total'],
    },
  ]);
});

it('keeps a type that the user chose before the preview', async () => {
  await openEditor();

  await selectOption('Chart type', 'Pie');
  await pressButton('Run preview');

  expect(await screen.findByLabelText(/^Pie chart/)).toBeOnTheScreen();
});

it('draws a widget that was saved without a preview', async () => {
  await saveWidget(await openEditor());

  expect(
    await screen.findByLabelText('Bar chart. total. Jan 2026: 5; Feb 2026: 7.'),
  ).toBeOnTheScreen();
});

it.each(['Run preview', 'Save'])('refuses a write on %s', async button => {
  const { dbDriver } = await openEditor('DELETE FROM sales');

  await pressButton(button);

  await screen.findByText('Widgets only read data');
  expect(screen.getByLabelText('SQL')).toHaveDisplayValue('DELETE FROM sales');
  expect(dbDriver.queries).toEqual([]);
});

it('corrects smart quotes on request', async () => {
  const services = await openEditor(`${SQL} WHERE month = ‘2026-01’`);

  await pressButton('Save');
  await pressButton('Correct');

  expect(await saveWidget(services)).toMatchObject([
    { sql: `${SQL} WHERE month = '2026-01'` },
  ]);
});

it.each([
  ['Title', 'Enter a title.'],
  ['SQL', 'Enter a query.'],
])('requires the %s field', async (label, message) => {
  await openEditor();

  await fillField(label, ' ');
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('does not save a Y column that is not numeric', async () => {
  await openEditor();
  await selectOption('Chart type', 'Pie');
  await pressButton('Run preview');

  await selectOption('Y column', 'month');
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getAllByText('Y column isn’t numeric')).toHaveLength(2),
  );
  expect(screen.getByLabelText('SQL')).toBeOnTheScreen();
});

it('repairs a widget whose column no longer exists', async () => {
  const widget = buildWidget('Totals', 'pie', SQL, { yColumns: ['amount'] });
  const services = await renderDashboards([buildDashboard('Sales', [widget])], {
    responses: { sales: MONTHLY_TOTALS },
  });
  await screen.findByText(/no longer returns “amount”/);

  await pressButton('Edit widget');
  await selectOption('Y column', 'total');

  expect(await saveWidget(services)).toEqual([
    { ...widget, yColumns: ['total'] },
  ]);
});

it('keeps the input after a failed save, and saves it on the next attempt', async () => {
  const services = await openEditor();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk is full'));

  await pressButton('Save');
  await screen.findByText('Couldn’t save');

  expect(await saveWidget(services)).toMatchObject([
    { title: 'Totals', sql: SQL },
  ]);
});

it('keeps the input when the window narrows to a phone’s width', async () => {
  await openEditor();

  setWindowSize(PHONE);

  expect(await screen.findByLabelText('SQL')).toHaveDisplayValue(SQL);
});

it('cancels a running preview when the editor is discarded', async () => {
  const { dbDriver } = await openEditor(SQL, createPendingResponse);
  await pressButton('Run preview');
  await screen.findByText(/^Running/);

  await pressAndroidBack();
  await pressButton('Discard');

  await waitFor(() => expect(dbDriver.cancelCount).toBe(1));
});
