import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { PHONE } from '../../device-events';
import { createFakeServices } from '../../fakes/fake-services';
import { pressButton, renderWorkspace } from '../../render-app';

/** Matches the statements that read rows of `orders`. */
export const ORDER_ROWS_PATTERN = /^SELECT `id`, `customer_id`, `status`/;

/** Each row ends with the note's size, as the page's statement selects it. */
export function buildOrders(ids, note = 'Gift wrap') {
  return {
    rows: ids.map(id => [
      String(id),
      '311',
      'paid',
      '10.00',
      '2027-01-06 14:02:11',
      note,
      String(note.length),
    ]),
  };
}

export const FULL_PAGE = buildOrders(range(1, 52));

/** Leaves statements that match `pattern` running. Returns a function that answers them. */
export function deferQuery(dbDriver, pattern) {
  let resolveResult;
  const result = new Promise(resolve => (resolveResult = resolve));
  dbDriver.onQuery(pattern, () => result);
  return response => act(async () => resolveResult(response));
}

export function createOrderServices(response = buildOrders([1])) {
  const services = createFakeServices();
  services.dbDriver.onQuery(ORDER_ROWS_PATTERN, response);
  services.dbDriver.onQuery(/^(INSERT|UPDATE|DELETE)/, { affectedRowCount: 1 });
  return services;
}

/** Opens `orders` on a phone. */
export async function renderOrders({
  services = createOrderServices(),
  ...options
} = {}) {
  await renderWorkspace('Tables', { services, size: PHONE, ...options });
  await pressButton(/^orders/);
  return services;
}

export function listStatements(dbDriver, pattern) {
  return dbDriver.queries.filter(({ sql }) => pattern.test(sql));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pullToRefresh(testId) {
  const { refreshControl } = (await screen.findByTestId(testId)).props;
  await act(async () => refreshControl.props.onRefresh());
}
