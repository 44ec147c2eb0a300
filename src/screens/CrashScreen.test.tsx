import { screen } from '@testing-library/react-native';
import { buildConnection } from '../../test/fakes/build-connection';
import { pressButton, renderApp } from '../../test/render-app';

jest.mock('./ask/AskScreen', () => ({
  AskScreen() {
    throw new Error('Render failed');
  },
}));

it('returns to the connections after a screen throws', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ connections: [buildConnection()] });
  await pressButton(/^Open /);

  await pressButton('Back to connections');

  expect(await screen.findByRole('button', { name: /^Open / })).toBeVisible();
});
