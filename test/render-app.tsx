import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../App';
import { saveConnection } from '../src/connections/connection-repository';
import { setWindowSize, TABLET } from './device-events';
import { buildConnection } from './fakes/build-connection';
import { createFakeServices } from './fakes/fake-services';

/** Renders the whole app on the Connections screen and returns its services. */
export async function renderApp({
  services = createFakeServices(),
  connections = [],
  size = TABLET,
} = {}) {
  for (const connection of connections) {
    await saveConnection(services, connection);
  }
  setWindowSize(size);
  await renderAsync(<App services={services} />);
  return services;
}

/** Renders the app, opens a saved connection and selects the tab named `tabName`. */
export async function renderWorkspace(
  tabName,
  { connection = buildConnection(), ...options } = {},
) {
  const services = await renderApp({ ...options, connections: [connection] });
  await pressButton(new RegExp(`^Open ${connection.name}`));
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  return services;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(label, optionLabel) {
  fireEvent.press(await screen.findByTestId(label));
  fireEvent.press(await screen.findByRole('menuitem', { name: optionLabel }));
}
