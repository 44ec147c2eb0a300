import { pressButton, renderApp } from './render-app';

export async function openAccount(services, options = {}) {
  await renderApp({ services, ...options });
  await pressButton(/^Account/);
}
