import '@fontsource-variable/inter';
import '@fontsource-variable/inter/wght-italic.css';
import '@fontsource-variable/jetbrains-mono';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { Appearance, BackHandler, TextInput } from 'react-native';
import { App } from '../../App';
import type { Connection } from '../../src/connections/connection';
import { saveConnection } from '../../src/connections/connection-repository';
import type { Services } from '../../src/services';
import { createBrowserServices } from './browser-services';

const INITIALIZED_KEY = 'preview:initialized';

// react-native-web lacks these two methods.
Appearance.setColorScheme = () => {};
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

async function saveInitialConnections(services: Services): Promise<void> {
  const response = await fetch('/initial-connections.json');
  for (const connection of (await response.json()) as Connection[]) {
    await saveConnection(services, connection);
  }
  window.localStorage.setItem(INITIALIZED_KEY, 'true');
}

async function main(): Promise<void> {
  const services = await createBrowserServices();
  if (!window.localStorage.getItem(INITIALIZED_KEY)) {
    await saveInitialConnections(services);
  }
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} />,
  );
}

void main();
